import '@formatjs/intl-listformat/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';

import dates from './dates.json';
import { italianKinship } from '../../kinship/italian';
import type { Locale } from '../../Locale';
import { catalog } from '../en/catalog';

export const locale: Locale = {
  catalog: { ...catalog, dates },
  kinship: italianKinship,
  pluralAliases: ['_many'],
};

import '@formatjs/intl-listformat/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';

import catalog from './catalog.json';
import { italianKinship } from '../../kinship/italian';
import type { Locale } from '../../Locale';

export const locale: Locale = {
  catalog,
  kinship: italianKinship,
  pluralAliases: ['_many'],
};

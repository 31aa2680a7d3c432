import '@formatjs/intl-listformat/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';

import dates from './dates.json';
import { spanishKinship } from '../../kinship/spanish';
import type { Locale } from '../../Locale';
import { catalog } from '../en/catalog';

export const locale: Locale = {
  catalog: { ...catalog, dates },
  kinship: spanishKinship,
  pluralAliases: ['_many'],
};

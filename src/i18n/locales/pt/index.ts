import '@formatjs/intl-listformat/locale-data/pt.js';
import '@formatjs/intl-pluralrules/locale-data/pt.js';

import catalog from './catalog.json';
import { hyphenatePortuguese } from './hyphenation';
import { portugueseKinship } from '../../kinship/portuguese';
import type { Locale } from '../../Locale';

export const locale: Locale = {
  catalog,
  kinship: portugueseKinship,
  hyphenate: hyphenatePortuguese,
  // CLDR selects `_one` for 0, but "0 pessoas" is the usual form in Brazil and in Portugal.
  pluralAliases: ['_many', '_zero'],
};

import '@formatjs/intl-listformat/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';

import catalog from './catalog.json';
import { hyphenateGerman } from './hyphenation';
import { germanKinship } from '../../kinship/german';
import type { Locale } from '../../Locale';

export const locale: Locale = {
  catalog,
  kinship: germanKinship,
  hyphenate: hyphenateGerman,
  pluralAliases: [],
};

import '@formatjs/intl-listformat/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';

import catalog from './catalog.json';
import { hyphenateItalian } from './hyphenation';
import { italianKinship } from '../../kinship/italian';
import type { Locale } from '../../Locale';

export const locale: Locale = {
  catalog,
  kinship: italianKinship,
  hyphenate: hyphenateItalian,
  pluralAliases: ['_many'],
};

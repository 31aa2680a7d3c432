import '@formatjs/intl-listformat/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';

import catalog from './catalog.json';
import { hyphenateSpanish } from './hyphenation';
import { spanishKinship } from '../../kinship/spanish';
import { prependY } from '../../kinship/spanishConjunction';
import type { Locale } from '../../Locale';

export const locale: Locale = {
  catalog,
  kinship: spanishKinship,
  hyphenate: hyphenateSpanish,
  formats: { withY: prependY },
  pluralAliases: ['_many'],
};

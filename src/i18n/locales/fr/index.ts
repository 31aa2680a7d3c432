import '@formatjs/intl-listformat/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import catalog from './catalog.json';
import { hyphenateFrench } from './hyphenation';
import { frenchKinship } from '../../kinship/french';
import { prependDe } from '../../kinship/frenchElision';
import type { Locale } from '../../Locale';

export const locale: Locale = {
  catalog,
  kinship: frenchKinship,
  hyphenate: hyphenateFrench,
  formats: { withDe: prependDe },
  pluralAliases: ['_many'],
};

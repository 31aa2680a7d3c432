import '@formatjs/intl-listformat/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import dates from './dates.json';
import { frenchKinship } from '../../kinship/french';
import { prependDe } from '../../kinship/frenchElision';
import type { Locale } from '../../Locale';
import { catalog } from '../en/catalog';

export const locale: Locale = {
  catalog: { ...catalog, dates },
  kinship: frenchKinship,
  formats: { withDe: prependDe },
  pluralAliases: ['_many'],
};

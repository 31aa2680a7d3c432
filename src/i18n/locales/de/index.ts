import '@formatjs/intl-listformat/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';

import dates from './dates.json';
import { germanKinship } from '../../kinship/german';
import type { Locale } from '../../Locale';
import { catalog } from '../en/catalog';

export const locale: Locale = {
  catalog: { ...catalog, dates },
  kinship: germanKinship,
  pluralAliases: [],
};

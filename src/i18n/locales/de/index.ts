import '@formatjs/intl-listformat/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';

import { germanKinship } from '../../kinship/german';
import type { Locale } from '../../Locale';
import { catalog } from '../en/catalog';

export const locale: Locale = {
  catalog,
  kinship: germanKinship,
  pluralAliases: [],
};

import '@formatjs/intl-listformat/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { catalog } from './catalog';
import { englishKinship } from '../../kinship/english';
import type { Locale } from '../../Locale';

export const locale: Locale = {
  catalog,
  kinship: englishKinship,
  pluralAliases: [],
};

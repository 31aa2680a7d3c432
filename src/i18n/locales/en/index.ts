import '@formatjs/intl-listformat/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';

import { catalog } from './catalog';
import type { Locale } from '../../Locale';

export const locale: Locale = {
  catalog,
  pluralAliases: [],
};

import '@formatjs/intl-listformat/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';

import type { Locale } from '../../Locale';
import { catalog } from '../en/catalog';

export const locale: Locale = {
  catalog,
  pluralAliases: [],
};

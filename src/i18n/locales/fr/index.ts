import '@formatjs/intl-listformat/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';

import type { Locale } from '../../Locale';
import { catalog } from '../en/catalog';

export const locale: Locale = {
  catalog,
  pluralAliases: ['_many'],
};

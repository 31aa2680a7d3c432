import { createHyphenator, type Hyphenator } from '../../createHyphenator';

/** The leading parts of the long words in the catalog and in the kinship terms. */
const WORD_PARTS = `
  almacena amonesta capitula centro codifica comple comproba configura consan contra descen descom
  exporta identifi incorpora investiga matrimo naturali predeter pronun reciente seleccio tatara
  testamen trans
`;

export const hyphenateSpanish: Hyphenator = createHyphenator(WORD_PARTS.trim().split(/\s+/));

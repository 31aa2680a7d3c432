import { createHyphenator, type Hyphenator } from '../../createHyphenator';

/** The leading parts of the long words in the catalog and in the kinship terms. */
const WORD_PARTS = `
  aposenta armazena comparti comple configura consan corres descen desco digitali identifi naciona
  naturali sepulta
`;

export const hyphenatePortuguese: Hyphenator = createHyphenator(WORD_PARTS.trim().split(/\s+/));

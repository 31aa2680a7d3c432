import { createHyphenator, type Hyphenator } from '../../createHyphenator';

/** The leading parts of the long words in the catalog and in the kinship terms. */
const WORD_PARTS = `
  appros archivia circon completa conferma consan contras corri genito identifi imposta inatten
  irrever natura pensiona posiziona probabil profes pubbli registra rico sincro suggella visualiz
`;

export const hyphenateItalian: Hyphenator = createHyphenator(WORD_PARTS.trim().split(/\s+/));

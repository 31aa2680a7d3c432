import { createHyphenator, type Hyphenator } from '../../createHyphenator';

/** The leading parts of the long words in the catalog. */
const WORD_PARTS = `
  accom anniver approxi biblio confiden confir contradic corres enregis excom généa incom incor
  matri modifi naturali patri prépa profes pronon télé trans univer
`;

export const hyphenateFrench: Hyphenator = createHyphenator(WORD_PARTS.trim().split(/\s+/));

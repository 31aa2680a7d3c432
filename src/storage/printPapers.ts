export const PAPERS = ['a4', 'letter', 'a3', 'poster'] as const;

export type Paper = (typeof PAPERS)[number];

/** The regions whose paper size in CLDR is US Letter. */
const LETTER_REGION_CODES = new Set('BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' '));

export function getDefaultPaper(regionCode: string | null): Paper {
  return regionCode !== null && LETTER_REGION_CODES.has(regionCode) ? 'letter' : 'a4';
}

export const PAPERS = ['a4', 'letter', 'a3', 'poster'] as const;

export type Paper = (typeof PAPERS)[number];

/** The tags that link a person to a family, or a family to a person. */
export const FAMILY_LINK_TAGS: ReadonlySet<string> = new Set([
  'FAMC',
  'FAMS',
  'HUSB',
  'WIFE',
  'CHIL',
]);

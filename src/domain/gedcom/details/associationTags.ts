/** The codes of 7.0 ROLE, those that GeneWeb writes in RELA, and the usual English RELA values. */
const ROLE_CODES = [
  ['CHIL', 'child'],
  ['CHILD', 'child'],
  ['CLERGY', 'clergy'],
  ['FATH', 'father'],
  ['FATHER', 'father'],
  ['FRIEND', 'friend'],
  ['GODF', 'godfather'],
  ['GODFATHER', 'godfather'],
  ['GODM', 'godmother'],
  ['GODMOTHER', 'godmother'],
  ['GODP', 'godparent'],
  ['GODPARENT', 'godparent'],
  ['HUSB', 'husband'],
  ['HUSBAND', 'husband'],
  ['MOTH', 'mother'],
  ['MOTHER', 'mother'],
  ['MULTIPLE', 'multipleBirth'],
  ['NEIGHBOR', 'neighbor'],
  ['NEIGHBOUR', 'neighbor'],
  ['NGHBR', 'neighbor'],
  ['OFFICIATOR', 'officiator'],
  ['OTHER', 'associate'],
  ['PARENT', 'parent'],
  ['SPOU', 'spouse'],
  ['SPOUSE', 'spouse'],
  ['WIFE', 'wife'],
  ['WITN', 'witness'],
  ['WITNESS', 'witness'],
] as const;

export type RoleKind = (typeof ROLE_CODES)[number][1] | 'participant';

const ROLE_KINDS_BY_CODE: ReadonlyMap<string, RoleKind> = new Map(ROLE_CODES);

/** The tags that attach a person to a record or an event, each with the role that it implies. */
export const DEFAULT_ROLE_KINDS_BY_TAG: ReadonlyMap<string, RoleKind> = new Map([
  ['ASSO', 'associate'],
  ['_ASSO', 'associate'],
  ['_SHAR', 'participant'],
  ['_SHAN', 'participant'],
  ['WITN', 'witness'],
  ['_WITN', 'witness'],
  ['_GODP', 'godparent'],
]);

/** Ancestris ends a RELA value with the path of an event, as in "Témoin@FAM:MARR". */
const EVENT_PATH = /@(?:INDI|FAM)(?::(\w+)(?:#(\d+))?)?[\w:#]*$/;

export interface EventPath {
  /** Null when the path names the whole record. */
  readonly eventType: string | null;
  /** Among the record's events of `eventType`. */
  readonly eventIndex: number;
}

export function findRoleKind(code: string): RoleKind | null {
  return ROLE_KINDS_BY_CODE.get(code.toUpperCase()) ?? null;
}

export function splitRoleValue(value: string): { roleText: string; eventPath: EventPath | null } {
  const match = EVENT_PATH.exec(value);
  if (!match) return { roleText: value, eventPath: null };
  return {
    roleText: value.slice(0, match.index),
    eventPath: { eventType: match[1] ?? null, eventIndex: Number(match[2] ?? 0) },
  };
}

import type { Pedigree } from '../../model/records';

/** What the substructures of one FAMC or CHIL line state; null where they state nothing. */
export interface LinkStatements {
  familyPedigree: Pedigree | null;
  husbandPedigree: Pedigree | null;
  wifePedigree: Pedigree | null;
  isHusbandDisproven: boolean;
  isWifeDisproven: boolean;
}

export const PEDIGREE_TAGS: ReadonlySet<string> = new Set(['PEDI', '_PEDI', '_FREL', '_MREL']);

/** Family Historian names the parent to whom a type applies: "Adopted (father)". */
const PARENT_SUFFIX_PATTERN = /([^,;/()]+)\((father|mother)\)/gi;
const DISPROVEN_PATTERN = /^disprove[nd]$/i;

/** Adds one substructure of a FAMC or CHIL line to `statements`. */
export function addLinkStatement(statements: LinkStatements, tag: string, value: string): void {
  switch (tag) {
    case '_FREL':
      statements.husbandPedigree = parsePedigree(value);
      statements.isHusbandDisproven ||= isDisprovenType(statements.husbandPedigree, value);
      break;
    case '_MREL':
      statements.wifePedigree = parsePedigree(value);
      statements.isWifeDisproven ||= isDisprovenType(statements.wifePedigree, value);
      break;
    case 'PEDI':
    case '_PEDI':
      addPedigreeStatement(statements, value);
      break;
    case 'STAT':
    case '_STAT':
    case '_PROOF':
      addStatusStatement(statements, value);
      break;
  }
}

function addPedigreeStatement(statements: LinkStatements, value: string): void {
  const matches = value.endsWith(')') ? [...value.matchAll(PARENT_SUFFIX_PATTERN)] : [];
  if (matches.length === 0) statements.familyPedigree = parsePedigree(value);
  for (const [, type = '', parent = ''] of matches) {
    addLinkStatement(
      statements,
      parent.toLowerCase() === 'father' ? '_FREL' : '_MREL',
      type.trim(),
    );
  }
}

/** Legacy's child status is "Adopted" for one child and "Twin" or "Stillborn" for the next. */
function addStatusStatement(statements: LinkStatements, value: string): void {
  const pedigree = parsePedigree(value);
  if (pedigree !== 'other') statements.familyPedigree ??= pedigree;
  if (!isDisprovenType(pedigree, value)) return;
  statements.isHusbandDisproven = true;
  statements.isWifeDisproven = true;
}

function isDisprovenType(pedigree: Pedigree | null, value: string): boolean {
  return pedigree === 'other' && DISPROVEN_PATTERN.test(value);
}

/** Returns null for a value that states no type. */
export function parsePedigree(value: string): Pedigree | null {
  const type = value.toLowerCase();
  if (type === '' || type === 'unknown') return null;
  if (type === 'natural' || type === 'birth' || type === 'biological') return 'birth';
  if (type.startsWith('adopt')) return 'adopted';
  if (type.startsWith('foster')) return 'foster';
  return type.startsWith('step') ? 'step' : 'other';
}

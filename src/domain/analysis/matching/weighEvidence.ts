import { compareNames, type NameAgreement } from './compareNames';
import { hasConflictingSex, type Profile } from './Identity';
import { countDateConflicts } from './LifeBounds';
import { weighDates } from './weighDates';
import { weighRelatives } from './weighRelatives';

/** These only rank candidates, since every candidate has much the same name. */
const NAME_POINTS: Readonly<Record<NameAgreement, number>> = {
  equal: 8,
  affixed: 4,
  variant: 4,
  different: 0,
};

/** What speaks for and against two profiles being one person. A missing value does neither. */
export interface Evidence {
  readonly nameAgreement: NameAgreement;
  readonly hasPlaceholderName: boolean;
  /** Whether the given names are equal and the surnames are not, as after a marriage. */
  readonly hasSameGivenName: boolean;
  /** The points of the dates and the relatives. */
  readonly points: number;
  /** Adds the name to `points`, and omits indirect relatives, whom namesakes often share. */
  readonly rankingPoints: number;
  readonly datePoints: number;
  /** The common spouses and children, who tell a person from a sibling. */
  readonly ownFamilyCount: number;
  readonly hasMatchedRelative: boolean;
  /** How many of the sex, the birth and the death differ. */
  readonly factConflictCount: number;
  /** Whether a parent is another person, or all spouses are. */
  readonly hasRelativeConflict: boolean;
}

/** `second` comes from a tree. */
export function weighEvidence(first: Profile, second: Profile): Evidence {
  const countedSurnames = [second.identity.name.surname];
  const parents = weighRelatives(first.parents, second.parents, countedSurnames);
  const spouses = weighRelatives(first.spouses, second.spouses, countedSurnames);
  const children = weighRelatives(first.children, second.children, countedSurnames);
  const closePoints = parents.points + spouses.points + children.points;
  // Cousins share indirect relatives, so these only add to a common close relative.
  const indirectPoints =
    closePoints > 0 ? weighIndirectRelatives(first, second, countedSurnames) : 0;
  const datePoints = weighDates(first.identity.bounds, second.identity.bounds);
  const points = datePoints + closePoints + indirectPoints;
  const { name } = first.identity;
  const otherName = second.identity.name;
  const nameAgreement = compareNames(name, otherName);
  const hasPlaceholderName = first.identity.isPlaceholder || second.identity.isPlaceholder;

  return {
    nameAgreement,
    hasPlaceholderName,
    hasSameGivenName: name.givenName === otherName.givenName && name.surname !== otherName.surname,
    points,
    rankingPoints: datePoints + closePoints + NAME_POINTS[nameAgreement],
    datePoints,
    ownFamilyCount: spouses.commonCount + children.commonCount,
    hasMatchedRelative:
      parents.hasMatchedRelative || spouses.hasMatchedRelative || children.hasMatchedRelative,
    factConflictCount:
      countDateConflicts(first.identity.bounds, second.identity.bounds) +
      (hasConflictingSex(first.identity, second.identity) ? 1 : 0),
    hasRelativeConflict: parents.hasConflict || (spouses.hasConflict && spouses.commonCount === 0),
  };
}

function weighIndirectRelatives(
  first: Profile,
  second: Profile,
  countedSurnames: string[],
): number {
  const relatives = first.getIndirectRelatives();
  if (relatives.length === 0) return 0;
  return weighRelatives(relatives, second.getIndirectRelatives(), countedSurnames).points;
}

import type { AncestorFilter } from './collectAncestry';
import {
  findBloodRelationships,
  MAX_GENERATION_COUNT,
  type BloodSearchResult,
} from './findBloodRelationships';
import { findNonBloodRelationship } from './findNonBloodRelationship';
import { countLinks, reverseRelationship, type Relationship } from './Relationship';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** In an intermarried family every relative is also the spouse of some remote cousin. */
export const MAX_NON_BLOOD_DISTANCE_FOR_BLOOD_RELATIVES = 5;

export interface RelationshipResult extends BloodSearchResult {
  /** The closest link by marriage or adoption. */
  readonly nonBloodRelationship: Relationship | null;
}

const EMPTY_RESULT: RelationshipResult = {
  bloodRelationships: [],
  nonBloodRelationship: null,
  hasReachedGenerationLimit: false,
};

/** Finds what `second` is to `first`. The same person twice is related at distances 0 and 0. */
export function* findRelationships(
  first: Person | null,
  second: Person | null,
  isIncluded?: AncestorFilter,
): ChunkedTask<RelationshipResult> {
  if (!first || !second) return EMPTY_RESULT;
  // Searching in file order makes both directions choose the same path among equally short ones.
  if (first.index > second.index)
    return reverseResult(yield* findRelationships(second, first, isIncluded));

  const bloodResult = yield* scaleProgress(
    findBloodRelationships(first, second, isIncluded),
    0,
    0.5,
  );
  const maxDistance =
    bloodResult.bloodRelationships.length > 0
      ? MAX_NON_BLOOD_DISTANCE_FOR_BLOOD_RELATIVES
      : MAX_GENERATION_COUNT;
  const nonBloodTask = findNonBloodRelationship(first, second, { maxDistance, isIncluded });
  return { ...bloodResult, nonBloodRelationship: yield* scaleProgress(nonBloodTask, 0.5, 1) };
}

/** Returns the blood relationships, then the link by marriage or adoption. */
export function listFoundRelationships(result: RelationshipResult): Relationship[] {
  return result.bloodRelationships.concat(result.nonBloodRelationship ?? []);
}

/** Returns the one relationship that describes the pair best: "wife" rather than "sixth cousin". */
export function getClosestRelationship(result: RelationshipResult): Relationship | null {
  const { nonBloodRelationship } = result;
  const [bloodRelationship] = result.bloodRelationships;
  if (!bloodRelationship || !nonBloodRelationship) return bloodRelationship ?? nonBloodRelationship;
  return countLinks(nonBloodRelationship) < countLinks(bloodRelationship)
    ? nonBloodRelationship
    : bloodRelationship;
}

function reverseResult(result: RelationshipResult): RelationshipResult {
  const { bloodRelationships, nonBloodRelationship } = result;
  return {
    ...result,
    bloodRelationships: bloodRelationships.map(reverseRelationship),
    nonBloodRelationship: nonBloodRelationship && reverseRelationship(nonBloodRelationship),
  };
}

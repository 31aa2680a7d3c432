import { collectAncestry, type AncestorFilter } from './collectAncestry';
import { buildRelationship, findPathPairs, type PathPair } from './pathPairs';
import type { Relationship } from './Relationship';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

export const MAX_GENERATION_COUNT = 20;
const MAX_BLOOD_RELATIONSHIP_COUNT = 6;

export interface BloodSearchResult {
  /** Direct lines first, then by the sum of the two distances. */
  readonly bloodRelationships: readonly Relationship[];
  /** Whether either person has ancestors beyond `MAX_GENERATION_COUNT`. */
  readonly hasReachedGenerationLimit: boolean;
}

export function* findBloodRelationships(
  first: Person,
  second: Person,
  isIncluded?: AncestorFilter,
): ChunkedTask<BloodSearchResult> {
  const options = { maxDistance: MAX_GENERATION_COUNT, isIncluded, isBloodOnly: true };
  const firstAncestry = yield* scaleProgress(collectAncestry([first], options), 0, 0.4);
  const secondAncestry = yield* scaleProgress(collectAncestry([second], options), 0.4, 0.8);
  const pairs = yield* scaleProgress(findPathPairs(firstAncestry, secondAncestry), 0.8, 1);

  // The paths to a father and to a mother through the same two children are one relationship.
  const relationshipsByChildren = new Map<string, Relationship>();
  for (const pair of [
    ...pairs.filter(isDirectLine),
    ...pairs.filter((pair) => !isDirectLine(pair)),
  ]) {
    if (relationshipsByChildren.size === MAX_BLOOD_RELATIONSHIP_COUNT) break;
    const relationship = buildRelationship(first, second, pair);
    if (relationship) relationshipsByChildren.set(getChildrenKey(pair), relationship);
    yield 1;
  }
  return {
    bloodRelationships: [...relationshipsByChildren.values()],
    hasReachedGenerationLimit: firstAncestry.isTruncated || secondAncestry.isTruncated,
  };
}

function isDirectLine({ firstPath, secondPath }: PathPair): boolean {
  return firstPath.distance === 0 || secondPath.distance === 0;
}

function getChildrenKey({ firstPath, secondPath }: PathPair): string {
  return `${firstPath.childPath?.ancestor.index}:${secondPath.childPath?.ancestor.index}`;
}

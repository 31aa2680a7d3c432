import type { Block, PersonGroup } from './blocks';
import { matchNames } from './matchNames';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const MAX_BIRTH_YEAR_DIFFERENCE = 2;
const WINDOW_BATCH_SIZE = 600;

/** Two groups, or one group twice, all of whose pairs of people satisfy the candidate rule. */
export interface GroupMatch {
  readonly first: PersonGroup;
  readonly second: PersonGroup;
  readonly nameSimilarity: number;
  /** The number of people who have the more frequent of the two names. */
  readonly nameFrequency: number;
}

export type MatchVisitor = (match: GroupMatch) => ChunkedTask<void>;

/** Compares each of the first `groupCount` groups with the later ones in its birth-year window. */
export function* scanGroups(
  block: Block,
  groups: readonly PersonGroup[],
  groupCount: number,
  visitMatch: MatchVisitor,
): ChunkedTask<void> {
  let windowEndIndex = 0;
  for (const [groupIndex, group] of groups.slice(0, groupCount).entries()) {
    const progress = groupIndex / groupCount;
    const lastYear = group.birthYear + MAX_BIRTH_YEAR_DIFFERENCE;
    while ((groups[windowEndIndex]?.birthYear ?? Infinity) <= lastYear) windowEndIndex++;

    // A group of several people also matches itself.
    const startIndex = group.people.length > 1 ? groupIndex : groupIndex + 1;
    for (let index = startIndex; index < windowEndIndex; index += WINDOW_BATCH_SIZE) {
      const candidates = groups.slice(index, Math.min(index + WINDOW_BATCH_SIZE, windowEndIndex));
      for (const match of findMatches(block, group, candidates)) {
        yield* scaleProgress(visitMatch(match), progress, progress);
      }
      yield progress;
    }
  }
}

function findMatches(
  { nameFrequencies }: Block,
  first: PersonGroup,
  candidates: readonly PersonGroup[],
): GroupMatch[] {
  const matches: GroupMatch[] = [];
  const { name, sex } = first;
  for (const second of candidates) {
    if (sex !== second.sex && sex !== 'U' && second.sex !== 'U') continue;
    const nameSimilarity = matchNames(name, second.name);
    if (nameSimilarity === null) continue;
    const nameFrequency = Math.max(
      nameFrequencies.get(name.text) ?? 0,
      nameFrequencies.get(second.name.text) ?? 0,
    );
    matches.push({ first, second, nameSimilarity, nameFrequency });
  }
  return matches;
}

import type { Block, PersonGroup } from './blocks';
import type { MaskedName } from './MaskedName';
import { matchNames } from './matchNames';
import type { Sex } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

const MAX_BIRTH_YEAR_DIFFERENCE = 2;
/** A large block exceeds the processor's cache, so one pass over it serves this many groups. */
const MAX_QUERY_COUNT = 16;
const WINDOW_BATCH_SIZE = 40;

/** Two groups, or one group twice, all of whose pairs of people satisfy the candidate rule. */
export interface GroupMatch {
  readonly first: PersonGroup;
  readonly second: PersonGroup;
  readonly nameSimilarity: number;
  /** The number of people who have the more frequent of the two names. */
  readonly nameFrequency: number;
}

export type MatchVisitor = (match: GroupMatch) => ChunkedTask<void>;

/** A group with the matches found for it so far. */
interface Query {
  readonly group: PersonGroup;
  readonly name: MaskedName;
  /** The index of the first group to compare it with. */
  readonly startIndex: number;
  readonly matches: GroupMatch[];
}

/** Compares each of the first `groupCount` groups with the later ones in its birth-year window. */
export function* scanGroups(
  block: Block,
  groups: readonly PersonGroup[],
  groupCount: number,
  visitMatch: MatchVisitor,
): ChunkedTask<void> {
  let firstIndex = 0;
  let windowEndIndex = 0;
  while (firstIndex < groupCount) {
    const progress = firstIndex / groupCount;
    const birthYear = groups[firstIndex]?.birthYear ?? 0;
    const lastYear = birthYear + MAX_BIRTH_YEAR_DIFFERENCE;
    while ((groups[windowEndIndex]?.birthYear ?? Infinity) <= lastYear) windowEndIndex++;
    const queries = createQueries(groups, firstIndex, groupCount);
    const queriesBySex = groupByCompatibleSex(queries);

    for (let index = firstIndex; index < windowEndIndex; index += WINDOW_BATCH_SIZE) {
      const endIndex = Math.min(index + WINDOW_BATCH_SIZE, windowEndIndex);
      collectMatches(block, queriesBySex, groups, index, endIndex);
      yield progress;
    }
    for (const { matches } of queries) {
      for (const match of matches) yield* scaleProgress(visitMatch(match), progress, progress);
    }
    firstIndex += queries.length;
  }
}

/** Returns the queries for the groups from `firstIndex` that have one birth year. */
function createQueries(
  groups: readonly PersonGroup[],
  firstIndex: number,
  groupCount: number,
): Query[] {
  const queries: Query[] = [];
  const endIndex = Math.min(firstIndex + MAX_QUERY_COUNT, groupCount);
  for (let index = firstIndex; index < endIndex; index++) {
    const group = groups[index];
    if (!group || group.birthYear !== groups[firstIndex]?.birthYear) break;
    const startIndex = group.people.length > 1 ? index : index + 1;
    queries.push({ group, name: group.name, startIndex, matches: [] });
  }
  return queries;
}

function groupByCompatibleSex(queries: readonly Query[]): Record<Sex, readonly Query[]> {
  return {
    M: queries.filter(({ group }) => group.sex !== 'F'),
    F: queries.filter(({ group }) => group.sex !== 'M'),
    U: queries,
  };
}

function collectMatches(
  { nameFrequencies }: Block,
  queriesBySex: Record<Sex, readonly Query[]>,
  groups: readonly PersonGroup[],
  startIndex: number,
  endIndex: number,
): void {
  for (let index = startIndex; index < endIndex; index++) {
    const second = groups[index];
    if (!second) continue;
    const { name } = second;
    for (const query of queriesBySex[second.sex]) {
      const nameSimilarity = index < query.startIndex ? null : matchNames(query.name, name);
      if (nameSimilarity === null) continue;
      const nameFrequency = Math.max(
        nameFrequencies.get(query.name.text) ?? 0,
        nameFrequencies.get(name.text) ?? 0,
      );
      query.matches.push({ first: query.group, second, nameSimilarity, nameFrequency });
    }
  }
}

import { getKeyInitial } from './nameKeys';
import { surnameIndex, type NameGroup } from './surnameIndex';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

interface SurnameHeader {
  readonly kind: 'header';
  readonly initial: string;
  /** Index in `SurnameList.rows`. */
  readonly rowIndex: number;
}

export interface SurnameEntry {
  readonly kind: 'surname';
  readonly initial: string;
  readonly group: NameGroup;
  /** The number of the group's people who are among the listed people. */
  readonly matchCount: number;
}

export type SurnameListRow = SurnameHeader | SurnameEntry;

export interface SurnameList {
  readonly rows: readonly SurnameListRow[];
  readonly headers: readonly SurnameHeader[];
  /** Excludes the row of the people without a surname. */
  readonly surnameCount: number;
}

/** Lists the surnames of `people` alphabetically, with a header before each new initial. */
export function* buildSurnameList(
  tree: FamilyTree,
  people: readonly Person[],
): ChunkedTask<SurnameList> {
  const groups = yield* scaleProgress(surnameIndex.load(tree), 0, 0.5);
  const isListed = new Uint8Array(tree.people.length);
  const rows: SurnameListRow[] = [];
  const headers: SurnameHeader[] = [];
  let surnameCount = 0;

  function markPerson(person: Person): void {
    isListed[person.index] = 1;
  }

  function addGroup(group: NameGroup): void {
    const matchCount = group.people.filter((person) => isListed[person.index]).length;
    if (matchCount === 0) return;
    const initial = getKeyInitial(group.key);
    if (headers[headers.length - 1]?.initial !== initial) {
      const header = { kind: 'header', initial, rowIndex: rows.length } as const;
      headers.push(header);
      rows.push(header);
    }
    rows.push({ kind: 'surname', initial, group, matchCount });
    if (group.name !== '') surnameCount += 1;
  }

  yield* scaleProgress(forEachInBatches(people, markPerson), 0.5, 0.7);
  yield* scaleProgress(forEachInBatches(groups, addGroup), 0.7, 1);
  return { rows, headers, surnameCount };
}

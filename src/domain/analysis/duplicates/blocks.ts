import { createMaskedName, normalizeName, type MaskedName } from './MaskedName';
import { memoize } from '../../memoize';
import { getBirthDate } from '../../model/events';
import { getBaseName } from '../../model/names';
import type { Person, Sex } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { isPlaceholderName } from '../../text/isPlaceholderName';

const GROUPING_BATCH_SIZE = 100;

/** People whom the candidate rule cannot tell apart, so that it is evaluated once for them all. */
export interface PersonGroup {
  readonly name: MaskedName;
  readonly sex: Sex;
  /** The common birth year in `Block.groupsByYear`; 0 elsewhere. */
  readonly birthYear: number;
  readonly people: Person[];
}

/** The people whose surnames start with one letter. */
export interface Block {
  /** The people with a birth year, grouped by name, sex and year, in order of the year. */
  readonly groupsByYear: readonly PersonGroup[];
  /** The same people, grouped by name and sex only. */
  readonly datedGroups: readonly PersonGroup[];
  readonly undatedGroups: readonly PersonGroup[];
  /** The number of people by `MaskedName.text`. */
  readonly nameFrequencies: ReadonlyMap<string, number>;
}

/** Partitions `people` by the first letter of the surname; those without one form one part. */
export function* partitionBySurnameInitial(people: readonly Person[]): ChunkedTask<Person[][]> {
  const parts: Person[][] = [];
  const getPartByInitial = memoize<number | undefined, Person[]>(() => {
    const part: Person[] = [];
    parts.push(part);
    return part;
  });
  const getPartBySurname = memoize((surname: string) =>
    getPartByInitial(normalizeName(surname).codePointAt(0)),
  );
  yield* forEachInBatches(people, (person) => getPartBySurname(person.surname).push(person));
  return parts;
}

/** Groups `people`, leaving out those with a placeholder name. */
export function* buildBlock(people: readonly Person[]): ChunkedTask<Block> {
  const getMaskedName = memoize(createMaskedName);
  const groupsByYear = new Map<string, PersonGroup>();
  const datedGroups = new Map<string, PersonGroup>();
  const undatedGroups = new Map<string, PersonGroup>();
  const nameFrequencies = new Map<string, number>();

  function addPerson(person: Person): void {
    if (isPlaceholderName(person)) return;
    const name = getMaskedName(getBaseName(person));
    const year = getBirthDate(person)?.year ?? null;
    nameFrequencies.set(name.text, (nameFrequencies.get(name.text) ?? 0) + 1);
    addToGroup(year === null ? undatedGroups : datedGroups, person, name, 0);
    // There is no year 0, so 1 BCE is one year before 1 CE.
    if (year !== null) addToGroup(groupsByYear, person, name, year < 0 ? year + 1 : year);
  }

  yield* scaleProgress(forEachInBatches(people, addPerson, GROUPING_BATCH_SIZE), 0, 0.8);
  const sortTask = sortInChunks(
    [...groupsByYear.values()],
    (first, second) => first.birthYear - second.birthYear,
  );
  return {
    groupsByYear: yield* scaleProgress(sortTask, 0.8, 1),
    datedGroups: [...datedGroups.values()],
    undatedGroups: [...undatedGroups.values()],
    nameFrequencies,
  };
}

function addToGroup(
  groups: Map<string, PersonGroup>,
  person: Person,
  name: MaskedName,
  birthYear: number,
): void {
  const key = `${birthYear}${person.sex}${name.text}`;
  const group = groups.get(key);
  if (group) group.people.push(person);
  else groups.set(key, { name, sex: person.sex, birthYear, people: [person] });
}

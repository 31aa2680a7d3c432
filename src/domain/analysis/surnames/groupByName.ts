import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { compareKeys } from '../text/compareKeys';
import { foldText } from '../text/foldText';

const LETTER = /\p{L}/u;

/** Key prefixes that sort after every letter. */
const NO_LETTER_PREFIX = '\ufffe';
const EMPTY_NAME_KEY = '\uffff';

/** The people whose names differ at most in case, accents and leading punctuation. */
export interface NameGroup {
  /** The most frequent spelling; empty for the people without this name part. */
  readonly name: string;
  /** The folded name from its first letter. */
  readonly key: string;
  readonly people: readonly Person[];
}

interface MutableNameGroup extends NameGroup {
  name: string;
  nameFrequency: number;
  readonly people: Person[];
}

interface Spelling {
  readonly group: MutableNameGroup;
  frequency: number;
}

export function computeNameKey(name: string): string {
  if (name === '') return EMPTY_NAME_KEY;
  const letterOffset = name.search(LETTER);
  return letterOffset < 0 ? NO_LETTER_PREFIX + name : foldText(name.slice(letterOffset));
}

/** Returns the upper-case first letter of the group's key, or "#" for a name without letters. */
export function getGroupInitial({ key }: NameGroup): string {
  const [firstCharacter = ''] = key;
  return key >= NO_LETTER_PREFIX ? '#' : firstCharacter.toUpperCase();
}

/** Returns the groups in alphabetical order. Each group keeps the order of `people`. */
export function* groupByName(
  people: readonly Person[],
  namePart: 'givenName' | 'surname',
): ChunkedTask<NameGroup[]> {
  const groupsByKey = new Map<string, MutableNameGroup>();
  const spellings = new Map<string, Spelling>();
  const groups: MutableNameGroup[] = [];

  function addSpelling(name: string): Spelling {
    const key = computeNameKey(name);
    let group = groupsByKey.get(key);
    if (!group) {
      group = { name, nameFrequency: 0, key, people: [] };
      groupsByKey.set(key, group);
      groups.push(group);
    }
    const spelling = { group, frequency: 0 };
    spellings.set(name, spelling);
    return spelling;
  }

  function addPerson(person: Person): void {
    const name = person[namePart];
    const spelling = spellings.get(name) ?? addSpelling(name);
    const { group } = spelling;
    group.people.push(person);
    spelling.frequency += 1;
    if (spelling.frequency > group.nameFrequency) {
      group.name = name;
      group.nameFrequency = spelling.frequency;
    }
  }

  yield* scaleProgress(forEachInBatches(people, addPerson), 0, 0.7);
  return yield* scaleProgress(sortInChunks(groups, compareKeys), 0.7, 1);
}

/** Returns the people of all `groups`, in order. */
export function* flattenNameGroups(groups: readonly NameGroup[]): ChunkedTask<Person[]> {
  const people: Person[] = [];
  yield* forEachInBatches(groups, (group) => {
    for (const person of group.people) people.push(person);
  });
  return people;
}

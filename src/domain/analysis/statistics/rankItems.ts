import { memoize } from '../../memoize';
import { isDisproven } from '../../model/events';
import type { FamilyTree } from '../../model/FamilyTree';
import { getCardName } from '../../model/names';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { foldText } from '../../text/foldText';
import { isPlaceholderText } from '../../text/isPlaceholderText';
import { placeIndex, type Place } from '../places/placeIndex';
import type { ScopeMembers } from '../scope/ScopeMembers';
import { surnameIndex, type NameGroup } from '../surnames/surnameIndex';

const TOP_ITEM_COUNT = 10;
const LETTER = /\p{L}/u;
const INITIAL = /^[A-Z]\.?$/;

export interface RankedItem<Item> {
  readonly item: Item;
  /** The number of its people or events that are in the scope. */
  readonly count: number;
}

/** A missing surname and one without letters, such as "?", are not ranked. */
export function* selectTopSurnames(
  tree: FamilyTree,
  members: ScopeMembers,
): ChunkedTask<RankedItem<NameGroup>[]> {
  const groups = yield* scaleProgress(surnameIndex.load(tree), 0, 0.8);
  const ranking = selectTopItems(groups, ({ name, people }) =>
    LETTER.test(name) ? people.filter(members.has).length : 0,
  );
  return yield* scaleProgress(ranking, 0.8, 1);
}

/**
 * Selects by the events at exactly each place, or countries would displace every town. The counts
 * include the places within, as the Place screen's do.
 */
export function* selectTopPlaces(
  tree: FamilyTree,
  members: ScopeMembers,
): ChunkedTask<RankedItem<Place>[]> {
  const { places } = yield* scaleProgress(placeIndex.load(tree), 0, 0.7);
  const countOwnEvents = ({ events }: Place): number =>
    members.isEveryone ? events.length : events.filter(members.hasEvent).length;
  const topPlaces = yield* scaleProgress(selectTopItems(places, countOwnEvents), 0.7, 0.85);
  const entriesByPlace = new Map(topPlaces.map(({ item }) => [item, { item, count: 0 }]));
  const addCounts = forEachInBatches(places, (place) => {
    for (let level: Place | null = place; level; level = level.parent) {
      const entry = entriesByPlace.get(level);
      if (entry) entry.count += countOwnEvents(place);
    }
  });
  yield* scaleProgress(addCounts, 0.85, 1);
  return [...entriesByPlace.values()].sort(compareCounts);
}

/** Counts the name that a person is called by. Placeholders and initials are not ranked. */
export function selectTopGivenNames(people: readonly Person[]): ChunkedTask<RankedItem<string>[]> {
  // Most people have no name details, so their given name alone decides.
  const findInGivenName = memoize((givenName: string) =>
    findRankedName({ givenName, nameDetails: null }),
  );
  return selectTopTexts(people, (person, countText) => {
    const name = person.nameDetails ? findRankedName(person) : findInGivenName(person.givenName);
    if (name !== null) countText(name, person);
  });
}

function findRankedName(name: Pick<Person, 'givenName' | 'nameDetails'>): string | null {
  const [givenName = ''] = getCardName(name).split(' ', 1);
  return INITIAL.test(givenName) || isPlaceholderText(givenName) ? null : givenName;
}

export function selectTopOccupations(people: readonly Person[]): ChunkedTask<RankedItem<string>[]> {
  const hasLetter = memoize((text: string) => LETTER.test(text));
  return selectTopTexts(people, (person, countText) => {
    for (const event of person.events) {
      if (event.type !== 'OCCU' || isDisproven(event)) continue;
      if (event.value !== null && hasLetter(event.value)) countText(event.value, person);
    }
  });
}

/** Counts a person once for each text, ignoring case and accents, preferring a mixed-case spelling. */
function* selectTopTexts(
  people: readonly Person[],
  countTextsOf: (person: Person, countText: (text: string, owner: Person) => void) => void,
): ChunkedTask<RankedItem<string>[]> {
  const entriesByKey = new Map<string, { text: string; count: number; lastPerson: Person }>();
  const getKey = memoize(foldText);

  function countText(text: string, owner: Person): void {
    const entry = entriesByKey.get(getKey(text));
    if (!entry) entriesByKey.set(getKey(text), { text, count: 1, lastPerson: owner });
    else if (entry.lastPerson !== owner) {
      entry.count += 1;
      entry.lastPerson = owner;
      if (entry.text !== text && entry.text === entry.text.toUpperCase()) entry.text = text;
    }
  }

  const counting = forEachInBatches(people, (person) => countTextsOf(person, countText));
  yield* scaleProgress(counting, 0, 0.9);
  const ranking = selectTopItems([...entriesByKey.values()], ({ count }) => count);
  const topEntries = yield* scaleProgress(ranking, 0.9, 1);
  return topEntries.map(({ item, count }) => ({ item: item.text, count }));
}

/** Returns the items with the highest counts above 0. Equal counts keep the order of `items`. */
function* selectTopItems<Item>(
  items: readonly Item[],
  getCount: (item: Item) => number,
): ChunkedTask<RankedItem<Item>[]> {
  let topEntries: RankedItem<Item>[] = [];
  yield* forEachInBatches(items, (item) => {
    const count = getCount(item);
    if (count <= (topEntries[TOP_ITEM_COUNT - 1]?.count ?? 0)) return;
    topEntries = [...topEntries, { item, count }].sort(compareCounts).slice(0, TOP_ITEM_COUNT);
  });
  return topEntries;
}

function compareCounts<Item>(first: RankedItem<Item>, second: RankedItem<Item>): number {
  return second.count - first.count;
}

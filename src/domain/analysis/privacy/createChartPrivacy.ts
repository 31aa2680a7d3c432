import { findHiddenPeople, type HiddenReason } from './hiddenPeopleIndex';
import { isRestricted } from './restrictions';
import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** Decides what an exported chart discloses about each of its people. */
export interface ChartPrivacy {
  readonly isHidden: (person: Person) => boolean;
  /** Returns a placeholder for a hidden person, and any other without their restricted facts. */
  readonly getPublicPerson: (person: Person) => Person;
}

export const NO_CHART_PRIVACY: ChartPrivacy = {
  isHidden: () => false,
  getPublicPerson: (person) => person,
};

/**
 * Applies the export's rules to `people`, and hides everyone else. A hidden person is named by
 * `placeholderNames`.
 */
export function* createChartPrivacy(
  tree: FamilyTree,
  people: readonly Person[],
  currentYear: number,
  placeholderNames: Readonly<Record<HiddenReason, string>>,
): ChunkedTask<ChartPrivacy> {
  const hiddenPeople = yield* scaleProgress(findHiddenPeople(tree, people, currentYear), 0, 0.9);

  const publicEvents = new Map<Person, Person['events']>();
  const visiblePeople = people.filter((person) => !hiddenPeople.has(person));
  const eventScan = forEachRecord(tree, visiblePeople, (record, person) => {
    const restrictions = record.children.map(isRestricted);
    publicEvents.set(
      person,
      person.events.filter((event) => !restrictions[event.nodeIndex]),
    );
  });
  yield* scaleProgress(eventScan, 0.9, 1);

  function getPublicPerson(person: Person): Person {
    const events = publicEvents.get(person);
    if (events) return { ...person, events };
    const name = placeholderNames[hiddenPeople.get(person) ?? 'private'];
    return { ...person, givenName: name, surname: '', fullName: name, sex: 'U', events: [] };
  }
  return { isHidden: (person) => !publicEvents.has(person), getPublicPerson };
}

import { getBirthDate, getEventDate, getMarriageDate, getPreferredEvent } from './events';
import { hasYear, type GedDate } from './GedDate';
import type { ChildLink, Family, GedEvent, Pedigree, Person } from './records';

/** The event type of a dated union that is no marriage, whichever tag the file gives it. */
export const PARTNERSHIP_EVENT_TYPE = '_NMR';

export interface ParentLink {
  readonly parent: Person;
  readonly family: Family;
  readonly pedigree: Pedigree;
}

export function getPartners({ husband, wife }: Family): Person[] {
  if (husband && wife) return [husband, wife];
  const partner = husband ?? wife;
  return partner ? [partner] : [];
}

/** Returns the person, or the partners of the family. */
export function getRecordPeople(record: Person | Family): Person[] {
  return record.kind === 'person' ? [record] : getPartners(record);
}

export function getEventPeople(event: GedEvent): Person[] {
  return getRecordPeople(event.owner);
}

/** Returns the people to open for `record`. A family without partners gives its first child. */
export function getRecordSubjects(record: Person | Family): Person[] {
  const people = removeDuplicates(getRecordPeople(record));
  if (people.length > 0 || record.kind === 'person') return people;
  return record.childLinks.slice(0, 1).map((link) => link.child);
}

/** Returns the other partner of `family`, in which `person` is a partner. */
export function getSpouseInFamily(person: Person, family: Family): Person | null {
  return family.husband === person ? family.wife : family.husband;
}

export function getSpouses(person: Person): Person[] {
  const spouses: Person[] = [];
  for (const family of person.familyAsSpouse) {
    const spouse = getSpouseInFamily(person, family);
    if (spouse) spouses.push(spouse);
  }
  return removeDuplicates(spouses);
}

/** Returns whether `partner`, who is the family's husband or wife, exists and is not disproven. */
export function holdsForParent(link: ChildLink, partner: Person | null): partner is Person {
  return partner !== null && partner !== link.disprovenParent;
}

/** Returns one link for each recorded parent in each family of which `person` is a child. */
export function getParentLinks(person: Person): ParentLink[] {
  const links: ParentLink[] = [];
  for (const link of person.familyAsChild) {
    const { family, husbandPedigree, wifePedigree } = link;
    const { husband, wife } = family;
    if (holdsForParent(link, husband))
      links.push({ parent: husband, family, pedigree: husbandPedigree });
    if (holdsForParent(link, wife)) links.push({ parent: wife, family, pedigree: wifePedigree });
  }
  return links;
}

/** Returns the parents of every pedigree type. */
export function getParents(person: Person): Person[] {
  const birthFamily = findOnlyBirthFamily(person);
  if (birthFamily) return removeDuplicates(getPartners(birthFamily));
  const parents: Person[] = [];
  for (const link of person.familyAsChild) {
    const { husband, wife } = link.family;
    if (holdsForParent(link, husband)) parents.push(husband);
    if (holdsForParent(link, wife)) parents.push(wife);
  }
  return removeDuplicates(parents);
}

/** Returns the blood parents. A parent who is linked through two families is returned once. */
export function getBirthParents(person: Person): Person[] {
  const birthFamily = findOnlyBirthFamily(person);
  if (birthFamily) return removeDuplicates(getPartners(birthFamily));
  const parents: Person[] = [];
  for (const { family, husbandPedigree, wifePedigree } of person.familyAsChild) {
    if (family.husband && husbandPedigree === 'birth') parents.push(family.husband);
    if (family.wife && wifePedigree === 'birth') parents.push(family.wife);
  }
  return removeDuplicates(parents);
}

export function isBirthLink({ husbandPedigree, wifePedigree }: ChildLink): boolean {
  return husbandPedigree === 'birth' && wifePedigree === 'birth';
}

/** Most people have one birth link and no other. Its partners need no `push`, which is slow on Hermes. */
function findOnlyBirthFamily({ familyAsChild }: Person): Family | null {
  const link = familyAsChild.length === 1 ? familyAsChild[0] : undefined;
  return link && isBirthLink(link) ? link.family : null;
}

/** Returns the children of every pedigree type. */
export function getChildren(person: Person): Person[] {
  const children: Person[] = [];
  for (const family of person.familyAsSpouse) {
    for (const link of family.childLinks) {
      if (holdsForParent(link, person)) children.push(link.child);
    }
  }
  // A family has one link for each child.
  return person.familyAsSpouse.length > 1 ? removeDuplicates(children) : children;
}

export function getBirthChildren(person: Person): Person[] {
  const children: Person[] = [];
  for (const family of person.familyAsSpouse) {
    for (const link of family.childLinks) {
      if (getPedigreeToParent(link, person) === 'birth') children.push(link.child);
    }
  }
  return children;
}

/** Returns the pedigree type between the link's child and `parent`, a partner of its family. */
export function getPedigreeToParent(link: ChildLink, parent: Person): Pedigree {
  return link.family.husband === parent ? link.husbandPedigree : link.wifePedigree;
}

export function getFamiliesInMarriageOrder(person: Person): Family[] {
  return sortByDate(
    person.familyAsSpouse,
    (family) =>
      getMarriageDate(family) ?? getEventDate(getPreferredEvent(family, PARTNERSHIP_EVENT_TYPE)),
  );
}

export function getChildLinksInBirthOrder(family: Family): ChildLink[] {
  return sortByDate(family.childLinks, (link) => getBirthDate(link.child));
}

/** Leaves out a child of whom only the other partner is a parent. */
export function getOwnChildLinks(family: Family, parent: Person): ChildLink[] {
  return getChildLinksInBirthOrder(family).filter((link) => holdsForParent(link, parent));
}

/** Most lists have at most two people, and need no set. */
function removeDuplicates(people: Person[]): Person[] {
  const isDistinct = people.length < 2 || (people.length === 2 && people[0] !== people[1]);
  return isDistinct ? people : [...new Set(people)];
}

/** File order is chronological by convention, so an undated item stays after its predecessor. */
export function sortByDate<Item>(
  items: readonly Item[],
  getDate: (item: Item) => GedDate | null,
): Item[] {
  if (items.length < 2) return [...items];
  let sortKey = Number.MIN_SAFE_INTEGER;
  let isSorted = true;
  const entries = items.map((item) => {
    const date = getDate(item);
    if (hasYear(date)) {
      if (date.sortKey < sortKey) isSorted = false;
      sortKey = date.sortKey;
    }
    return { item, sortKey };
  });
  if (!isSorted) entries.sort((first, second) => first.sortKey - second.sortKey);
  return entries.map(({ item }) => item);
}

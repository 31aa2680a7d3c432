import { getBirthDate, getMarriageDate } from './events';
import { hasYear, type GedDate } from './GedDate';
import type { ChildLink, Family, GedEvent, Pedigree, Person } from './records';

export interface ParentLink {
  readonly parent: Person;
  readonly family: Family;
  readonly pedigree: Pedigree;
}

export function getPartners(family: Family): Person[] {
  return [family.husband, family.wife].filter((partner) => partner !== null);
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
  const people = [...new Set(getRecordPeople(record))];
  if (people.length > 0 || record.kind === 'person') return people;
  return record.childLinks.slice(0, 1).map((link) => link.child);
}

/** Returns the other partner of `family`, in which `person` is a partner. */
export function getSpouseInFamily(person: Person, family: Family): Person | null {
  return family.husband === person ? family.wife : family.husband;
}

export function getSpouses(person: Person): Person[] {
  const spouses = person.familyAsSpouse.map((family) => getSpouseInFamily(person, family));
  return [...new Set(spouses.filter((spouse) => spouse !== null))];
}

/** Returns one link for each recorded parent in each family of which `person` is a child. */
export function getParentLinks(person: Person): ParentLink[] {
  const links: ParentLink[] = [];
  for (const { family, husbandPedigree, wifePedigree } of person.familyAsChild) {
    if (family.husband) links.push({ parent: family.husband, family, pedigree: husbandPedigree });
    if (family.wife) links.push({ parent: family.wife, family, pedigree: wifePedigree });
  }
  return links;
}

/** Returns the parents of every pedigree type. */
export function getParents(person: Person): Person[] {
  return [...new Set(getParentLinks(person).map((link) => link.parent))];
}

/** Returns the blood parents. A parent who is linked through two families is returned once. */
export function getBirthParents(person: Person): Person[] {
  const parents: Person[] = [];
  for (const { parent, pedigree } of getParentLinks(person)) {
    if (pedigree === 'birth' && !parents.includes(parent)) parents.push(parent);
  }
  return parents;
}

/** Returns the children of every pedigree type. */
export function getChildren(person: Person): Person[] {
  const links = person.familyAsSpouse.flatMap((family) => family.childLinks);
  return [...new Set(links.map((link) => link.child))];
}

/** Returns the pedigree type between the link's child and `parent`, a partner of its family. */
export function getPedigreeToParent(link: ChildLink, parent: Person): Pedigree {
  return link.family.husband === parent ? link.husbandPedigree : link.wifePedigree;
}

/** Returns the link that charts draw: most birth parents, then most parents, then file order. */
export function getPrimaryChildLink(person: Person): ChildLink | null {
  const rankedLinks = [...person.familyAsChild].sort(
    (first, second) =>
      countBirthParents(second) - countBirthParents(first) ||
      getPartners(second.family).length - getPartners(first.family).length,
  );
  return rankedLinks[0] ?? null;
}

export function getFamiliesInMarriageOrder(person: Person): Family[] {
  return sortByDate(person.familyAsSpouse, getMarriageDate);
}

export function getChildLinksInBirthOrder(family: Family): ChildLink[] {
  return sortByDate(family.childLinks, (link) => getBirthDate(link.child));
}

function countBirthParents(link: ChildLink): number {
  const parents = getPartners(link.family);
  return parents.filter((parent) => getPedigreeToParent(link, parent) === 'birth').length;
}

/** File order is chronological by convention, so an undated item stays after its predecessor. */
function sortByDate<Item>(items: readonly Item[], getDate: (item: Item) => GedDate | null): Item[] {
  let sortKey = Number.MIN_SAFE_INTEGER;
  const entries = items.map((item) => {
    const date = getDate(item);
    if (hasYear(date)) sortKey = date.sortKey;
    return { item, sortKey };
  });
  return entries.sort((first, second) => first.sortKey - second.sortKey).map(({ item }) => item);
}

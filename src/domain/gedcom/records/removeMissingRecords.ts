import {
  addWarning,
  PLACEHOLDER_INDEX,
  type FamilyDraft,
  type PersonDraft,
  type TreeDraft,
} from './TreeDraft';
import type { Family, Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** Removes the placeholders that no record has filled, and warns about each link to one. */
export function* removeMissingRecords(draft: TreeDraft): ChunkedTask<void> {
  let missingRecordCount = 0;

  function removePlaceholder(record: Person | Family): void {
    if (record.index !== PLACEHOLDER_INDEX) return;
    missingRecordCount += 1;
    (record.kind === 'person' ? draft.peopleByXref : draft.familiesByXref).delete(record.xref);
  }

  function validateLink(source: Person | Family, target: Person | Family): boolean {
    const isValid = target.index !== PLACEHOLDER_INDEX;
    if (!isValid) addWarning(draft, 'missingRecord', source);
    return isValid;
  }

  /** Returns `links` itself when all are valid, as they are in nearly every record. */
  function filterLinks<Link>(
    source: Person | Family,
    links: Link[],
    getTarget: (link: Link) => Person | Family,
  ): Link[] {
    for (const link of links) {
      if (getTarget(link).index !== PLACEHOLDER_INDEX) continue;
      return links.filter((candidate) => validateLink(source, getTarget(candidate)));
    }
    return links;
  }

  function filterFamilyLinks(family: FamilyDraft): void {
    if (family.husband && !validateLink(family, family.husband)) family.husband = null;
    if (family.wife && !validateLink(family, family.wife)) family.wife = null;
    family.childLinks = filterLinks(family, family.childLinks, ({ child }) => child);
  }

  function filterPersonLinks(person: PersonDraft): void {
    person.familyAsChild = filterLinks(person, person.familyAsChild, ({ family }) => family);
    person.familyAsSpouse = filterLinks(person, person.familyAsSpouse, (family) => family);
  }

  yield* scaleProgress(forEachInBatches(draft.forwardReferences, removePlaceholder), 0, 0.2);
  if (missingRecordCount === 0) return;
  yield* scaleProgress(forEachInBatches(draft.families, filterFamilyLinks), 0.2, 0.5);
  yield* scaleProgress(forEachInBatches(draft.people, filterPersonLinks), 0.5, 1);
}

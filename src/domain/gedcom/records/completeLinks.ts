import {
  addWarning,
  PLACEHOLDER_INDEX,
  type FamilyDraft,
  type PersonDraft,
  type TreeDraft,
} from './TreeDraft';
import type { Family, Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** Removes the links to missing records, and adds the other direction of each one-sided link. */
export function* completeLinks(draft: TreeDraft): ChunkedTask<void> {
  const stages = [
    forEachInBatches(draft.forwardReferences, (record) => {
      const recordsByXref = record.kind === 'person' ? draft.peopleByXref : draft.familiesByXref;
      if (record.index === PLACEHOLDER_INDEX) recordsByXref.delete(record.xref);
    }),
    forEachInBatches(draft.pedigreeOverrides, ({ link, husbandPedigree, wifePedigree }) => {
      link.husbandPedigree = husbandPedigree ?? link.husbandPedigree;
      link.wifePedigree = wifePedigree ?? link.wifePedigree;
    }),
    forEachInBatches(draft.families, (family) => completeFamilyLinks(draft, family)),
    forEachInBatches(draft.people, (person) => completePersonLinks(draft, person)),
  ];
  for (const [index, stage] of stages.entries()) {
    yield* scaleProgress(stage, index / stages.length, (index + 1) / stages.length);
  }
}

function completeFamilyLinks(draft: TreeDraft, family: FamilyDraft): void {
  if (family.husband && !checkTarget(draft, family, family.husband)) family.husband = null;
  if (family.wife && !checkTarget(draft, family, family.wife)) family.wife = null;
  family.childLinks = family.childLinks.filter((link) => checkTarget(draft, family, link.child));
}

function completePersonLinks(draft: TreeDraft, person: PersonDraft): void {
  person.familyAsChild = person.familyAsChild.filter((link) =>
    checkTarget(draft, person, link.family),
  );
  for (const link of person.familyAsChild) {
    if (!link.isListedByFamily) link.family.childLinks.push(link);
  }
  person.familyAsSpouse = person.familyAsSpouse.filter(
    (family) => checkTarget(draft, person, family) && assignPartnerRole(draft, person, family),
  );
}

/** Returns whether the file has the record `target`, and warns about `source` if it does not. */
function checkTarget(draft: TreeDraft, source: Person | Family, target: Person | Family): boolean {
  if (target.index === PLACEHOLDER_INDEX) addWarning(draft, 'missingRecord', source);
  return target.index !== PLACEHOLDER_INDEX;
}

/** Gives `person` a vacant role in `family` unless they have one. Returns false if none is left. */
function assignPartnerRole(draft: TreeDraft, person: PersonDraft, family: FamilyDraft): boolean {
  const { husband, wife } = family;
  if (husband === person || wife === person) return true;
  // Two records with one xref claim the same role; they are not partners of each other.
  if ((husband && wife) || (person.xref !== '' && (husband ?? wife)?.xref === person.xref)) {
    addWarning(draft, 'extraPartner', person);
    return false;
  }
  if (husband || (!wife && person.sex === 'F')) family.wife = person;
  else family.husband = person;
  return true;
}

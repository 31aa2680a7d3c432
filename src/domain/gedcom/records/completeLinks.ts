import { appendItem } from './recordLists';
import {
  addWarning,
  type DisprovenLink,
  type FamilyDraft,
  type PedigreeOverride,
  type PersonDraft,
  type TreeDraft,
} from './TreeDraft';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

/** Settles what needs both ends of a link: its pedigree types, and a link that only INDI gives. */
export function* completeLinks(draft: TreeDraft): ChunkedTask<void> {
  yield* scaleProgress(forEachInBatches(draft.soleAdoptions, resetOtherPartner), 0, 0);
  yield* scaleProgress(forEachInBatches(draft.pedigreeOverrides, applyPedigreeOverride), 0, 0.2);
  const linking = forEachInBatches(draft.people, (person) => addPersonToFamilies(draft, person));
  yield* scaleProgress(linking, 0.2, 1);
  yield* scaleProgress(forEachInBatches(draft.disprovenLinks, moveDisprovenLink), 1, 1);
}

/**
 * The partner who did not adopt is no adoptive parent, whatever PEDI states of the family. They are
 * the birth parent, unless another family has one in their role.
 */
function resetOtherPartner({ link, husbandPedigree }: PedigreeOverride): void {
  const role = husbandPedigree ? 'wife' : 'husband';
  const pedigreeKey = `${role}Pedigree` as const;
  const hasOtherBirthParent = link.child.familyAsChild.some(
    (other) =>
      other[pedigreeKey] === 'birth' &&
      other.family[role] !== null &&
      other.family[role] !== link.family[role],
  );
  if (link[pedigreeKey] === 'adopted' || link[pedigreeKey] === 'birth') {
    link[pedigreeKey] = hasOtherBirthParent ? 'step' : 'birth';
  }
}

/** A link that still holds for one partner stays, and names the disproven one. */
function moveDisprovenLink({ link, isHusbandDisproven, isWifeDisproven }: DisprovenLink): void {
  const { child, family } = link;
  const hasValidParent =
    (family.husband && !isHusbandDisproven) || (family.wife && !isWifeDisproven);
  if (hasValidParent) link.disprovenParent = isHusbandDisproven ? family.husband : family.wife;
  if (hasValidParent || !child.familyAsChild.includes(link)) return;
  child.familyAsChild = child.familyAsChild.filter((other) => other !== link);
  family.childLinks = family.childLinks.filter((other) => other !== link);
  child.disprovenFamilyAsChild = appendItem(child.disprovenFamilyAsChild, link);
  family.disprovenChildLinks = appendItem(family.disprovenChildLinks, link);
}

function applyPedigreeOverride({ link, husbandPedigree, wifePedigree }: PedigreeOverride): void {
  if (husbandPedigree) link.husbandPedigree = husbandPedigree;
  if (wifePedigree) link.wifePedigree = wifePedigree;
}

function addPersonToFamilies(draft: TreeDraft, person: PersonDraft): void {
  for (const link of person.familyAsChild) {
    const { family } = link;
    if (!link.isListedByFamily) family.childLinks = appendItem(family.childLinks, link);
  }
  let isExtraPartner = false;
  for (const family of person.familyAsSpouse) {
    if (!isPartner(person, family) && !assignVacantRole(person, family)) isExtraPartner = true;
  }
  if (isExtraPartner) {
    addWarning(draft, 'extraPartner', person);
    person.familyAsSpouse = person.familyAsSpouse.filter((family) => isPartner(person, family));
  }
}

function isPartner(person: PersonDraft, family: FamilyDraft): boolean {
  return family.husband === person || family.wife === person;
}

/** Returns false when `family` has no role left for `person`. */
function assignVacantRole(person: PersonDraft, family: FamilyDraft): boolean {
  const { husband, wife } = family;
  // Two records with one xref claim the same role; they are not each other's partner.
  const hasRepeatedXref = person.xref !== '' && (husband ?? wife)?.xref === person.xref;
  if ((husband && wife) || hasRepeatedXref) return false;
  if (husband || (!wife && person.sex === 'F')) family.wife = person;
  else family.husband = person;
  return true;
}

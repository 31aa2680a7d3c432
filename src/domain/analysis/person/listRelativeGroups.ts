import { findSiblings } from './findSiblings';
import { listParents } from './listParents';
import { getDisprovenParents } from '../../model/parents';
import type { Family, Pedigree, Person } from '../../model/records';
import {
  getFamiliesInMarriageOrder,
  getOwnChildLinks,
  getPedigreeToParent,
  getSpouseInFamily,
} from '../../model/relatives';

export type AcceptedRelative = { readonly person: Person } & (
  | { readonly role: 'parent' | 'child'; readonly pedigree: Pedigree }
  | { readonly role: 'sibling' | 'spouse' }
);

export type Relative =
  | AcceptedRelative
  | { readonly person: Person; readonly role: 'disprovenParent' }
  | { readonly person: Person; readonly role: 'disprovenChild' };

/** The spouse, if the file names one, and the children of one family. */
export interface FamilyGroup {
  readonly kind: 'family';
  readonly family: Family;
  readonly relatives: readonly Relative[];
  /** Starts at 1. */
  readonly familyNumber: number;
  readonly familyCount: number;
}

export type RelativeGroup =
  | FamilyGroup
  | {
      readonly kind: 'parents' | 'disprovenParents' | 'siblings' | 'disprovenChildren';
      readonly relatives: readonly Relative[];
    };

/** Returns the non-empty groups of the close relatives of `subject`, in display order. */
export function listRelativeGroups(subject: Person): RelativeGroup[] {
  const groups: RelativeGroup[] = [
    {
      kind: 'parents',
      relatives: listParents(subject).map(({ parent, pedigree }) => ({
        role: 'parent',
        person: parent,
        pedigree,
      })),
    },
    {
      kind: 'disprovenParents',
      relatives: getDisprovenParents(subject).map((person) => ({
        role: 'disprovenParent',
        person,
      })),
    },
    {
      kind: 'siblings',
      relatives: findSiblings(subject).map((person) => ({ role: 'sibling', person })),
    },
    ...listFamilyGroups(subject),
    {
      kind: 'disprovenChildren',
      relatives: findDisprovenChildren(subject).map((person) => ({
        role: 'disprovenChild',
        person,
      })),
    },
  ];
  return groups.filter(({ relatives }) => relatives.length > 0);
}

function listFamilyGroups(subject: Person): FamilyGroup[] {
  const families = getFamiliesInMarriageOrder(subject).filter(
    (family) => getSpouseInFamily(subject, family) !== null || family.childLinks.length > 0,
  );
  return families.map((family, index) => ({
    kind: 'family',
    family,
    relatives: listFamilyMembers(subject, family),
    familyNumber: index + 1,
    familyCount: families.length,
  }));
}

function listFamilyMembers(subject: Person, family: Family): Relative[] {
  const spouse = getSpouseInFamily(subject, family);
  const children = getOwnChildLinks(family, subject).map((link): Relative => ({
    role: 'child',
    person: link.child,
    pedigree: getPedigreeToParent(link, subject),
  }));
  return spouse ? [{ role: 'spouse', person: spouse }, ...children] : children;
}

/** Omits a child whose link to `subject` holds through another family. */
function findDisprovenChildren(subject: Person): Person[] {
  const links = subject.familyAsSpouse.flatMap((family) => [
    ...family.disprovenChildLinks,
    ...family.childLinks.filter((link) => link.disprovenParent),
  ]);
  const children = new Set(links.map(({ child }) => child));
  return [...children].filter((child) => getDisprovenParents(child).includes(subject));
}

import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';

/** The group of people that a list is narrowed to. It is plain data, so a route can carry it. */
export type PersonScope =
  | { readonly kind: 'everyone' | 'myAncestors' | 'bloodRelatives' }
  | { readonly kind: 'ancestors' | 'descendants'; readonly xref: string };

export type ScopeKind = PersonScope['kind'];

export const EVERYONE: PersonScope = { kind: 'everyone' };

/** Returns the person from whom `scope` is measured: the one it names, else the home person. */
export function findScopeRoot(
  tree: FamilyTree,
  scope: PersonScope,
  homePerson: Person | null,
): Person | null {
  return 'xref' in scope ? (tree.peopleByXref.get(scope.xref) ?? null) : homePerson;
}

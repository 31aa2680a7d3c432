import { findPlace, placeIndex } from '@/domain/analysis/places/placeIndex';
import { EVERYONE, type PersonScope } from '@/domain/analysis/scope/PersonScope';
import { createEveryoneMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { createBurialDocument } from '@/screens/places/createBurialDocument';
import { createToFindDocument } from '@/screens/toFind/createToFindDocument';

import { TODAY_KEY } from './todayKey';

interface ToFindOptions {
  /** The user's note on every person. */
  note: string;
  includesNotes?: boolean;
  scope?: PersonScope;
  placeName?: string;
}

function getPlace(tree: FamilyTree, name: string) {
  return findPlace(runTaskToCompletion(placeIndex.load(tree)), name)!;
}

export function buildBurialDocument(tree: FamilyTree, placeName: string, scope = EVERYONE) {
  return createBurialDocument(tree, getPlace(tree, placeName), scope);
}

/** Lists everyone. `scope` and `placeName` only set the heading. */
export function buildToFindDocument(
  tree: FamilyTree,
  { note, includesNotes = false, scope = EVERYONE, placeName }: ToFindOptions,
) {
  const request = {
    tree,
    people: tree.people,
    members: createEveryoneMembers(tree),
    noteTextsByXref: new Map(tree.people.map(({ xref }) => [xref, note])),
    todayKey: TODAY_KEY,
  };
  const place = placeName === undefined ? undefined : getPlace(tree, placeName);
  return createToFindDocument(request, { scope, place, includesNotes });
}

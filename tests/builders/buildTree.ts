import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { buildGedcomText, type PersonSpec, type TreeSpec } from './buildGedcomText';

export function parseGedcomText(text: string) {
  return runTaskToCompletion(parseGedcom(new TextEncoder().encode(text)));
}

/** Builds a tree through the real parser. */
export function buildTree(spec: TreeSpec) {
  return parseGedcomText(buildGedcomText(spec));
}

/** Returns the person whose key in `TreeSpec.people` is `id`. */
export function getPerson(tree: FamilyTree, id: string) {
  const person = tree.peopleByXref.get(`@${id}@`);
  if (!person) throw new Error(`The tree has no person with id ${id}`);
  return person;
}

export function buildPerson(spec: PersonSpec = {}) {
  return getPerson(buildTree({ people: { I1: spec } }), 'I1');
}

import assert from 'node:assert/strict';

import { fileProblemIndex } from '@/domain/analysis/fileProblems/fileProblemIndex';
import { DEFAULT_EXPORT_OPTIONS, planExport } from '@/domain/export/planExport';
import { writeExport } from '@/domain/export/writeExport';
import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import { getEventDate } from '@/domain/model/events';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

/** An export reproduces these from the original records. */
const INHERITED_PROBLEM_KINDS = ['ancestorCycle', 'invalidDate', 'unreadableDate'];

export function checkExportRoundTrip(
  tree: FamilyTree,
  root: Person,
  { hidesLivingPeople }: { hidesLivingPeople: boolean },
) {
  const request = { ...DEFAULT_EXPORT_OPTIONS, hidesLivingPeople, root, currentDate: new Date() };
  const plan = runTaskToCompletion(planExport(tree, request));
  const exportedTree = runTaskToCompletion(parseGedcom(runTaskToCompletion(writeExport(plan))));

  assert.equal(exportedTree.people.length, plan.branch.people.size);
  assert.equal(exportedTree.families.length, plan.branch.families.size);
  const newProblemKinds = runTaskToCompletion(fileProblemIndex.load(exportedTree))
    .map((group) => group.kind)
    .filter((kind) => !INHERITED_PROBLEM_KINDS.includes(kind));
  assert.deepEqual(newProblemKinds, []);
  if (hidesLivingPeople) return;

  const relatives = tree.people.filter(
    (person) => person !== root && plan.branch.people.has(person),
  );
  assert.deepEqual(exportedTree.people.map(getFacts), [root, ...relatives].map(getFacts));
}

function getFacts({ fullName, sex, events }: Person) {
  return {
    fullName,
    sex,
    events: events.map((event) => ({
      // A 7.0 tag that 5.5.1 lacks is written as an extension tag.
      type: event.type.replace(/^_/, ''),
      sortKey: getEventDate(event)?.sortKey,
      // An export keeps a description in PLAC, which is a value only in Family Tree Maker's files.
      placeOrValue: event.place ?? event.value,
    })),
  };
}

import * as fc from 'fast-check';

import { choosePageLayout } from '@/components/print/choosePageLayout';
import { createPrintPage } from '@/components/print/createPrintPage';
import type { PrintPrivacy } from '@/domain/analysis/privacy/createPrintPrivacy';
import { findRelationships } from '@/domain/analysis/relationship/findRelationships';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedEvent, Person } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { formatExportFileName } from '@/screens/export/formatExportFileName';
import { createRelationshipDrawing } from '@/screens/relationship/createRelationshipDrawing';
import { createFamilyDrawing } from '@/screens/tree/print/createFamilyDrawing';
import { createFanDrawing } from '@/screens/tree/print/createFanDrawing';
import { FAN_COLOR_MODES } from '@/storage/treeOptions';
import { parseGedcomText } from '@tests/builders/buildTree';
import { buildPrintPrivacy } from '@tests/support/buildPrintPrivacy';
import { exportTree, planTreeExport } from '@tests/support/exportGedcom';

import { MARKER, markedFileArbitrary } from './buildMarkedFile';

const MARKER_PATTERN = new RegExp(MARKER, 'i');

/** Shrinking a file of thousands of lines takes minutes, and the failure shows the leaked line. */
async function checkMarkedTrees(checkTree: (tree: FamilyTree) => void) {
  const property = fc.property(markedFileArbitrary, (text) => checkTree(parseGedcomText(text)));
  await fc.assert(property, { seed: 15, numRuns: 12, endOnFailure: true });
}

function renderPages(tree: FamilyTree, person: Person, privacy: PrintPrivacy) {
  const { bloodRelationships } = runTaskToCompletion(findRelationships(tree.people[0]!, person));
  const fan = layOutFanChart(person, 4);
  const drawings = [
    createFamilyDrawing(person, privacy),
    ...FAN_COLOR_MODES.map((mode) => createFanDrawing(fan, mode, new Set(), privacy)),
    ...bloodRelationships.map((relationship) => createRelationshipDrawing(relationship, privacy)),
  ];
  return drawings.map((drawing) => createPrintPage(drawing, choosePageLayout(drawing)!).html);
}

function omitOwner({ owner: _owner, ...fields }: GedEvent) {
  return fields;
}

test('a default export and its file name never hold the marker', async () => {
  await checkMarkedTrees((tree) => {
    for (const root of tree.people) {
      const fileName = formatExportFileName(planTreeExport(tree, { root }));
      const lines = [fileName, ...exportTree(tree, { root }).split('\n')];

      expect(lines.filter((line) => MARKER_PATTERN.test(line))).toEqual([]);
    }
  });
});

test('a default export still holds the allowlisted facts', async () => {
  await checkMarkedTrees((tree) => {
    expect(exportTree(tree).match(/^1 BIRT\n2 DATE .*\d{4}\n2 PLAC Leeds$/gm)).toHaveLength(4);
  });
});

test('a default page never holds the marker', async () => {
  await checkMarkedTrees((tree) => {
    const privacy = buildPrintPrivacy(tree);

    const pages = tree.people.flatMap((person) => renderPages(tree, person, privacy));

    expect(pages.join('\n')).not.toMatch(MARKER_PATTERN);
  });
});

test('the events of a printable person or family never hold the marker', async () => {
  await checkMarkedTrees((tree) => {
    const { getPerson, getFamily } = buildPrintPrivacy(tree);

    const records = [...tree.people.map(getPerson), ...tree.families.map(getFamily)];

    const events = records.flatMap((record) => record.events.map(omitOwner));
    expect(JSON.stringify(events)).not.toMatch(MARKER_PATTERN);
  });
});

test('an export and a page hold the marker when nobody is hidden', async () => {
  await checkMarkedTrees((tree) => {
    const options = { hidesLivingPeople: false };

    const [page] = renderPages(tree, tree.people[3]!, buildPrintPrivacy(tree, options));

    expect([exportTree(tree, options), page]).toEqual(Array(2).fill(expect.stringMatching(MARKER)));
  });
});

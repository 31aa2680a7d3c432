import * as fc from 'fast-check';

import { placeIndex } from '@/domain/analysis/places/placeIndex';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { GedEvent, Person } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { createListText } from '@/printing/createListText';
import { formatExportFileName } from '@/screens/export/formatExportFileName';
import { FAN_COLOR_MODES } from '@/storage/treeOptions';
import { parseGedcomText } from '@tests/builders/buildTree';
import { buildPrintPrivacy } from '@tests/support/buildPrintPrivacy';
import { exportTree, planTreeExport } from '@tests/support/exportGedcom';
import { createTreeDocument, listDocuments, renderHtml } from '@tests/support/layOutPages';
import { buildBurialDocument, buildToFindDocument } from '@tests/support/listDocuments';
import { TODAY_KEY } from '@tests/support/todayKey';

import { MARKER, markedFileArbitrary } from './buildMarkedFile';

const MARKER_PATTERN = new RegExp(MARKER, 'i');

/** Shrinking a file of thousands of lines takes minutes, and the failure shows the leaked line. */
async function checkMarkedTrees(checkTree: (tree: FamilyTree) => void) {
  const property = fc.property(markedFileArbitrary, (text) => checkTree(parseGedcomText(text)));
  await fc.assert(property, { seed: 15, numRuns: 12, endOnFailure: true });
}

/** The HTML holds the title, which is also the name of the PDF. */
function renderPages(tree: FamilyTree, person: Person, options = { hidesLivingPeople: true }) {
  const fans = FAN_COLOR_MODES.map((fanColorMode) =>
    createTreeDocument(tree, person, { treeView: 'fan', fanColorMode }),
  );
  return [...listDocuments(tree, person), ...fans].map((document) =>
    renderHtml(tree, document, options),
  );
}

/** The text of a list has every paragraph of its pages. */
function renderLists(tree: FamilyTree, hidesLivingPeople: boolean) {
  const scope = { kind: 'ancestors', xref: `@${MARKER}@` } as const;
  const documents = runTaskToCompletion(placeIndex.load(tree)).places.flatMap(({ fullName }) => [
    buildBurialDocument(tree, fullName, scope),
    buildToFindDocument(tree, { note: MARKER, scope, placeName: fullName }),
  ]);
  return documents.map((document) =>
    runTaskToCompletion(createListText(tree, document, hidesLivingPeople, TODAY_KEY)),
  );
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
    const pages = tree.people.flatMap((person) => renderPages(tree, person));

    expect(pages.join('\n')).not.toMatch(MARKER_PATTERN);
  });
});

test('a default list never holds the marker, whatever place or scope it is about', async () => {
  await checkMarkedTrees((tree) => {
    expect(renderLists(tree, true).join('\n')).not.toMatch(MARKER_PATTERN);
  });
});

test('a list holds the marker when nobody is hidden', async () => {
  await checkMarkedTrees((tree) => {
    expect(renderLists(tree, false).join('\n')).toMatch(MARKER_PATTERN);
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

test('an export and every page hold the marker when nobody is hidden', async () => {
  await checkMarkedTrees((tree) => {
    const options = { hidesLivingPeople: false };

    const outputs = [exportTree(tree, options), ...renderPages(tree, tree.people[3]!, options)];

    expect(outputs.filter((output) => !output.includes(MARKER))).toEqual([]);
  });
});

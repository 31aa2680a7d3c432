import { launchStores, loadStores } from '@tests/support/launchStores';

import { countAllAnnotations, countFileAnnotations } from '../annotations/countAnnotations';
import { dismissPair, editNote, toggleBookmark } from '../annotations/editAnnotations';
import { getFileAnnotations } from '../annotations/fileAnnotations';

const EXPORT_COUNT = 30;
const PERSON_COUNT = 2000;
const EXPECTED_COUNTS = { noteCount: 2000, bookmarkCount: 2000, pairCount: 1000, homeCount: 0 };
const TIMEOUT_MS = 120_000;

/** Returns "a", "b", ..., "ba": a distinct word for each `index`. */
function createWord(index: number) {
  return [...index.toString(26)].map((digit) => (parseInt(digit, 26) + 10).toString(36)).join('');
}

/** Every export numbers the same people differently. */
function buildRenumberedExport(exportIndex: number) {
  const entries = Array.from({ length: PERSON_COUNT }, (_, index) => [
    `I${(index + exportIndex * 7) % PERSON_COUNT}`,
    { name: `Ada /Cole${createWord(index)}/`, birthDate: `2 MAY ${index + 1}` },
  ]);
  return { people: Object.fromEntries(entries) };
}

const createNoteText = (fullName: string) => `${fullName}: `.padEnd(500, '家');

test(
  '5,000 annotations survive 30 exports, with no value near the size limit',
  async () => {
    const { services, stores, openContent, getOffer } = await launchStores();
    const firstFile = await openContent(buildRenumberedExport(0));
    const { people } = firstFile.tree;
    const { applyEdit } = stores.annotations.getState();
    await applyEdit((draft) =>
      people.forEach((person) => toggleBookmark(draft, firstFile, person)),
    );
    await applyEdit((draft) =>
      people.forEach((person) =>
        editNote(draft, firstFile, person, createNoteText(person.fullName)),
      ),
    );
    await applyEdit((draft) => {
      for (let index = 0; index < PERSON_COUNT; index += 2)
        dismissPair(draft, firstFile, people[index], people[index + 1]);
    });

    let file = firstFile;
    for (let exportIndex = 1; exportIndex < EXPORT_COUNT; exportIndex += 1) {
      file = await openContent(buildRenumberedExport(exportIndex));
      await stores.carryOver.getState().acceptMatches(file, getOffer()!.items);
    }

    const { records } = (await loadStores(services)).annotations.getState();
    const { noteTextsByXref } = getFileAnnotations(records, file.fileHash);
    const valueSizes = [...services.storedValues.values()].map((value) => Buffer.byteLength(value));
    expect(countAllAnnotations(records)).toEqual(EXPECTED_COUNTS);
    expect(countFileAnnotations(records, file.fileHash)).toEqual(EXPECTED_COUNTS);
    expect(file.tree.people.map(({ xref }) => noteTextsByXref.get(xref))).toEqual(
      file.tree.people.map(({ fullName }) => createNoteText(fullName)),
    );
    expect(Math.max(...valueSizes)).toBeLessThan(20_000);
  },
  TIMEOUT_MS,
);

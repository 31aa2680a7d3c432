import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readStoredAnnotations } from '@tests/support/annotatedFile';
import { launchStores } from '@tests/support/launchStores';

import { getFileAnnotations } from '../annotations/fileAnnotations';

/** Release 1.0.1 opened this file, which has no media, as its sample. */
const EARLIER_SAMPLE = new Uint8Array(
  readFileSync(path.join(__dirname, '../../../assets/sample/ashby-family.ged')),
);

/** Writes a note on everyone in the earlier sample, then opens the current one. */
async function openSampleAfterEarlierOne() {
  const app = await launchStores();
  const earlierFile = await app.openContent(EARLIER_SAMPLE, 'Ashby family.ged');
  for (const person of earlierFile.tree.people)
    app.stores.annotations.getState().editNote(earlierFile, person, `About ${person.xref}`);
  await app.stores.annotations.getState().saveChanges();

  await app.getState().importSample('Ashby family.gdz');
  await app.stores.carryOver.getState().checkOpenFile();
  return { app, earlierFile, file: app.getState().openFile! };
}

test('the sample offers the notes of the earlier sample', async () => {
  const { app } = await openSampleAfterEarlierOne();

  expect(app.getOffer()).not.toBeNull();
});

test('every note of the earlier sample carries over to the same person', async () => {
  const { app, file } = await openSampleAfterEarlierOne();

  await app.acceptMatches(file);

  const { noteTextsByXref } = getFileAnnotations(
    app.stores.annotations.getState().records,
    file.fileHash,
  );
  expect(noteTextsByXref).toEqual(
    new Map(file.tree.people.map(({ xref }) => [xref, `About ${xref}`])),
  );
});

test('the earlier sample keeps its notes', async () => {
  const { app, earlierFile } = await openSampleAfterEarlierOne();

  const { notes } = await readStoredAnnotations(app.services, earlierFile);

  expect(notes).toMatchObject({ 'Eleanor Ashby': 'About @I1@' });
});

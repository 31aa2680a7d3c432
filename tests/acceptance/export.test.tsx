import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { injectFailure, type TestServices } from '@tests/support/createTestServices';
import { openFile, pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

const DETAILS_SWITCH = 'Include notes, sources and other facts';

const FOUR_GENERATIONS: TreeSpec = {
  people: {
    root: { name: 'Samuel /Venn/', deathDate: '1950' },
    wife: { deathDate: '1955' },
    child: { deathDate: '1980' },
    grandchild: { name: 'Orla /Quill/', birthDate: '1950' },
    greatGrandchild: { birthDate: '1980' },
  },
  families: [
    { husband: 'root', wife: 'wife', children: ['child'] },
    { husband: 'child', children: ['grandchild'] },
    { wife: 'grandchild', children: ['greatGrandchild'] },
  ],
};

async function openExport() {
  const services = await renderAppWithFile(FOUR_GENERATIONS);
  await pressTab('More');
  await pressButton(/Export/);
  await screen.findByText('2 people will appear as “Living”');
  return services;
}

async function pressEnabledButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name, disabled: false }));
}

async function saveExport(services: TestServices) {
  await pressEnabledButton('Save file…');
  await screen.findByText(/^Saved as/);
  const { fileName, bytes } = services.savedFiles[0]!;
  return { fileName, text: new TextDecoder().decode(bytes) };
}

test('acceptance check 10: an export reopens with the count of the preview', async () => {
  const services = await openExport();
  await fireEvent.press(screen.getByText('Descendants'));
  await pressButton('Decrease Generations');
  await pressButton('Decrease Generations');
  await screen.findByText('4 people');

  const { fileName, text } = await saveExport(services);
  await pressButton('Back');
  await pressTab('Home');
  await openFile(services, text, fileName);
  await pressTab('Home');

  expect(
    await screen.findByRole('button', { name: /Descendants of Samuel Venn.*4 people/ }),
  ).toBeVisible();
});

test('"Export branch…" on a living person names them in neither the file nor its name', async () => {
  const services = await renderAppWithFile(FOUR_GENERATIONS);
  await pressTab('People');
  await fireEvent.press(await screen.findByText('Orla Quill'));
  await pressButton('Export branch…');

  const { fileName, text } = await saveExport(services);

  expect(fileName).toBe('Family branch.ged');
  expect(text).not.toContain('Quill');
});

test('turning the switch off exports living people in full', async () => {
  const services = await openExport();

  await fireEvent(screen.getByLabelText('Hide details of living people'), 'valueChange', false);

  expect((await saveExport(services)).text).toContain('1 NAME Orla /Quill/');
});

test('turning the switch off removes the second switch', async () => {
  await openExport();

  await fireEvent(screen.getByLabelText('Hide details of living people'), 'valueChange', false);

  expect(screen.queryByLabelText(DETAILS_SWITCH)).toBeNull();
});

test('the second switch adds the details that it counts', async () => {
  const services = await renderAppWithFile({
    people: { root: { deathDate: '1900', lines: ['1 OCCU Miner', '1 NOTE Kept bees'] } },
  });
  await pressTab('More');
  await pressButton(/Export/);
  await screen.findByText('Adds 1 note, 0 sources and 1 other fact');

  await fireEvent(screen.getByLabelText(DETAILS_SWITCH), 'valueChange', true);

  expect((await saveExport(services)).text).toContain('1 OCCU Miner\n1 NOTE Kept bees');
});

test('a failed save is reported and can be retried', async () => {
  const services = await openExport();
  const restoreSaving = injectFailure(services.sharing, 'saveFile');

  await pressEnabledButton('Save file…');
  await screen.findByText(/^Could not save the file/);
  restoreSaving();
  await saveExport(services);

  expect(screen.queryByText(/^Could not save the file/)).toBeNull();
});

test('a failed send is reported and can be retried', async () => {
  const services = await openExport();
  const restoreSharing = injectFailure(services.sharing, 'shareFile');

  await pressEnabledButton('Send…');
  await screen.findByText(/^Could not send the file/);
  restoreSharing();
  await pressEnabledButton('Send…');

  await waitFor(() => expect(services.sharedFiles).toHaveLength(1));
});

test('cancelling the directory picker reports nothing', async () => {
  const services = await openExport();
  const saveFile = jest.spyOn(services.sharing, 'saveFile').mockResolvedValue(null);

  await pressEnabledButton('Save file…');
  await waitFor(() => expect(saveFile).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Save file…', disabled: false });

  expect(screen.queryByText(/^Saved as|^Could not/)).toBeNull();
});

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ADA, BEN, readStoredNotes } from '@tests/support/annotatedFile';
import { changeAppState } from '@tests/support/changeAppState';
import { createTestServices, injectFailure } from '@tests/support/createTestServices';
import {
  pressButton,
  pressTab,
  renderApp,
  renderAppWithFile,
  restartApp,
  waitForTreeTab,
} from '@tests/support/renderApp';

const NOTE_TEXT = 'Order the certificate';
const SAVED_NOTES = [[expect.any(String), 'Ada Cole', NOTE_TEXT]];

const findNoteInput = () => screen.findByLabelText('Your note');

async function openPerson(name: string) {
  await pressTab('People');
  await fireEvent.press(await screen.findByText(name));
}

async function typeNoteOnAda() {
  const services = await renderAppWithFile({ people: { I1: ADA } });
  await openPerson('Ada Cole');
  await fireEvent.changeText(await findNoteInput(), NOTE_TEXT);
  return services;
}

test('acceptance check 6: a bookmark and a note persist after a restart', async () => {
  const services = await typeNoteOnAda();
  await fireEvent(await findNoteInput(), 'blur');
  await pressButton('Bookmark Ada Cole');

  await restartApp(services);
  await openPerson('Ada Cole');

  expect(await findNoteInput()).toHaveDisplayValue(NOTE_TEXT);
  expect(screen.getByRole('button', { name: 'Remove bookmark from Ada Cole' })).toBeOnTheScreen();
});

test.each([
  ['on blur', () => fireEvent(screen.getByLabelText('Your note'), 'blur')],
  ['after a pause in typing', () => act(() => jest.advanceTimersByTimeAsync(1000))],
  ['on leaving the screen', () => pressButton('Back')],
  ['when the app goes to the background', () => changeAppState('background')],
])('a note is saved %s', async (_description, triggerSave) => {
  const services = await typeNoteOnAda();
  expect(await readStoredNotes(services)).toEqual([]);

  await triggerSave();

  expect(await readStoredNotes(services)).toEqual(SAVED_NOTES);
});

test('a note is limited to 5,000 characters', async () => {
  await typeNoteOnAda();

  expect(await findNoteInput()).toHaveProp('maxLength', 5000);
  expect(screen.getByText('21 / 5,000')).toBeOnTheScreen();
});

test('a note whose write fails stays on screen and can be saved again', async () => {
  const services = await typeNoteOnAda();
  const restoreWrites = injectFailure(services.keyValueStorage, 'setItems');
  await screen.findByText('Could not save');
  expect(await findNoteInput()).toHaveDisplayValue(NOTE_TEXT);
  restoreWrites();

  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText('Could not save')).toBeNull());
  expect(await readStoredNotes(services)).toEqual(SAVED_NOTES);
});

test('a note that is being typed stays with its own file when another file arrives', async () => {
  const services = await typeNoteOnAda();

  await act(() => services.sendIncomingFile({ people: { I1: BEN } }, 'Other.ged'));
  await waitForTreeTab();
  await openPerson('Ben Cole');

  expect(await findNoteInput()).toHaveDisplayValue('');
  expect(await readStoredNotes(services)).toEqual(SAVED_NOTES);
});

test('corrupt JSON gives a notice, and the app starts empty', async () => {
  const services = createTestServices();
  services.storedValues.set('recentFiles', '{broken');

  await renderApp(services);

  expect(screen.getByText('Some saved data was damaged and could not be read.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open a GEDCOM file' })).toBeOnTheScreen();
});

test('the notice of a read error disappears after a successful retry', async () => {
  const services = createTestServices();
  const restoreReads = injectFailure(services.keyValueStorage, 'getItems');
  await renderApp(services);
  await screen.findByText(/could not be read/);
  restoreReads();

  await pressButton('Try again');

  await waitFor(() => expect(screen.queryByText(/could not be read/)).toBeNull());
});

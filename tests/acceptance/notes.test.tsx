import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { ADA, BEN, readStoredNotes } from '@tests/support/annotatedFile';
import { injectFailure } from '@tests/support/createTestServices';
import { openPersonDetails } from '@tests/support/peopleActions';
import {
  pressButton,
  renderAppWithFile,
  restartApp,
  waitForTreeTab,
} from '@tests/support/renderApp';
import { changeAppState } from '@tests/support/systemEvents';

const NOTE_TEXT = 'Order the certificate';
const SAVED_NOTES = [[expect.any(String), 'Ada Cole', NOTE_TEXT]];

const findNoteInput = () => screen.findByLabelText('Your note');

function getEnclosingScrollView({ parent }) {
  return parent.type === 'RCTScrollView' ? parent : getEnclosingScrollView(parent);
}

function getEnclosingBlock({ parent }) {
  return parent.props.onLayout ? parent : getEnclosingBlock(parent);
}

async function typeNoteOnAda() {
  const services = await renderAppWithFile({ people: { I1: ADA } });
  await openPersonDetails('Ada Cole');
  await fireEvent.changeText(await findNoteInput(), NOTE_TEXT);
  return services;
}

test('acceptance check 6: a bookmark and a note persist after a restart', async () => {
  const services = await typeNoteOnAda();
  await fireEvent(await findNoteInput(), 'blur');
  await pressButton('Bookmark Ada Cole');

  await restartApp(services);
  await openPersonDetails('Ada Cole');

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

test.each([
  ['the keyboard shrinks the screen', getEnclosingScrollView],
  ['it grows by a line', getEnclosingBlock],
])('a focused note is scrolled into view when %s', async (_description, getResizedView) => {
  await typeNoteOnAda();
  await fireEvent(await findNoteInput(), 'focus');
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await fireEvent(getResizedView(await findNoteInput()), 'layout', {
    nativeEvent: { layout: { height: 300 } },
  });

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('a blank note stays in the field and is not stored', async () => {
  const services = await typeNoteOnAda();

  await fireEvent.changeText(await findNoteInput(), ' \n');
  await fireEvent(await findNoteInput(), 'blur');

  expect(await findNoteInput()).toHaveProp('value', ' \n');
  expect(await readStoredNotes(services)).toEqual([]);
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
  await openPersonDetails('Ben Cole');

  expect(await findNoteInput()).toHaveDisplayValue('');
  expect(await readStoredNotes(services)).toEqual(SAVED_NOTES);
});

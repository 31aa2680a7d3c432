import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  ADA,
  BEN,
  createServicesWithNotes,
  readStoredNotes,
  THOMAS,
} from '@tests/support/annotatedFile';
import { injectFailure, type TestServices } from '@tests/support/createTestServices';
import { openFile, pressButton, pressTab, renderApp, restartApp } from '@tests/support/renderApp';

const NEW_EXPORT = {
  people: {
    I1: { ...THOMAS, birthPlace: 'Ely' },
    I2: BEN,
    I3: { ...ADA, birthPlace: 'Ludlow' },
    I4: { name: 'Zoe /Cole/' },
  },
};

async function openNewExport(notesByPersonId: Record<string, string> = { ada: 'About Ada' }) {
  const services = await renderApp(await createServicesWithNotes(notesByPersonId));
  await openFile(services, NEW_EXPORT, 'Cole 2.ged');
  return services;
}

async function pressInFileDetails(name: RegExp) {
  await pressTab('More');
  await pressButton(/File details/);
  await pressButton(name);
}

test('accepting the offer links the notes to the newer export', async () => {
  const services = await openNewExport();
  await screen.findByText('Bring over 1 note and 1 bookmark from Cole.ged?');

  await pressButton('Bring over');

  await screen.findByText('Brought over 1 note and 1 bookmark');
  expect(await readStoredNotes(services)).toContainEqual(['Cole 2.ged', 'Ada Cole', 'About Ada']);
});

test('a declined offer does not return after a restart', async () => {
  const services = await openNewExport();
  await pressButton('Not now');

  await restartApp(services);
  await pressTab('People');
  await screen.findByText('Zoe Cole');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(screen.queryByText(/^Bring over/)).toBeNull();
});

test('a declined offer stays available in File details', async () => {
  await openNewExport();
  await pressButton('Not now');

  await pressInFileDetails(/Bring over notes and bookmarks/);
  await pressButton('Bring over');

  expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
});

test('the matches can be reviewed before they are accepted', async () => {
  const services = await openNewExport();

  await pressButton('Review first');

  expect(await screen.findByText('In this file: Ada Cole')).toBeOnTheScreen();
  expect(await readStoredNotes(services)).toEqual([['Cole.ged', 'Ada Cole', 'About Ada']]);
});

test('a double tap on Skip skips only one person', async () => {
  await openNewExport();
  await pressButton('Review first');

  await pressButton('Skip Ada Cole');
  await pressButton('Skip Ben Cole');

  expect(screen.getByText('In this file: Ben Cole')).toBeOnTheScreen();
});

test('links whose write fails are saved by "Try again"', async () => {
  const services = await openNewExport();
  const restoreStorage = injectFailure(services.keyValueStorage, 'setItems');
  await pressButton('Bring over');
  await screen.findByText('Could not save');
  restoreStorage();

  await pressButton('Try again');

  expect(await readStoredNotes(services)).toContainEqual(['Cole 2.ged', 'Ada Cole', 'About Ada']);
});

describe('an unmatched note', () => {
  const ORIGINAL_NOTE = ['Cole.ged', 'Thomas Howard', 'About Thomas'];
  let services: TestServices;

  async function choosePerson(buttonName: string, fullName: string) {
    await pressButton(buttonName);
    const picker = within(screen.getByLabelText('Who is Thomas Howard?'));
    await fireEvent.changeText(picker.getByLabelText('Search people'), fullName);
    await fireEvent.press(await picker.findByText(fullName));
    await pressButton('Yes, same person');
    await screen.findByText(`In this file: ${fullName}`);
  }

  beforeEach(async () => {
    services = await openNewExport({ thomas: 'About Thomas' });
    await pressButton('Bring over');
  });

  test('can be skipped', async () => {
    await pressButton('Skip Thomas Howard');

    expect(await screen.findByText('Nothing left to review')).toBeOnTheScreen();
  });

  test('can be assigned, and then moved to another person', async () => {
    await choosePerson('Choose a person for Thomas Howard', 'Zoe Cole');

    await choosePerson('Change the person for Thomas Howard', 'Thomas Howard');

    expect(await readStoredNotes(services)).toEqual([
      ORIGINAL_NOTE,
      ['Cole 2.ged', 'Thomas Howard', 'About Thomas'],
    ]);
  });

  test('can be assigned, and then unlinked', async () => {
    await choosePerson('Choose a person for Thomas Howard', 'Zoe Cole');

    await pressButton('Remove link of Thomas Howard');
    await pressButton('Remove link');

    await screen.findByText('Skipped');
    expect(await readStoredNotes(services)).toEqual([ORIGINAL_NOTE]);
  });
});

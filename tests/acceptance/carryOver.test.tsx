import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  ADA,
  BEN,
  createServicesWithNotes,
  readStoredNotes,
  THOMAS,
} from '@tests/support/annotatedFile';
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

test('accepting the offer copies the notes to the newer export', async () => {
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

  expect(await screen.findByText('Everything is here')).toBeOnTheScreen();
});

test('an unmatched note can be assigned to a person', async () => {
  const services = await openNewExport({ thomas: 'About Thomas' });
  await pressButton('Bring over');

  await pressButton('Choose a person for Thomas Howard');
  await fireEvent.press(
    await within(screen.getByLabelText('Who is Thomas Howard?')).findByText('Thomas Howard'),
  );
  await pressButton('Yes, same person');

  await screen.findByText('Everything is here');
  expect(await readStoredNotes(services)).toContainEqual([
    'Cole 2.ged',
    'Thomas Howard',
    'About Thomas',
  ]);
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ADA, BEN, createServicesWithNotes, readStoredNotes } from '@tests/support/annotatedFile';
import type { TestServices } from '@tests/support/createTestServices';
import { launchStores } from '@tests/support/launchStores';
import { pressButton, pressTab, renderApp } from '@tests/support/renderApp';

let services: TestServices;

beforeEach(async () => {
  services = await createServicesWithNotes({ ada: 'Née in Clun?' });
});

async function openMyNotes() {
  await renderApp(services);
  await pressTab('More');
  await pressButton(/My notes/);
  await screen.findByText('Ben Cole');
}

test('a note opens its person', async () => {
  await openMyNotes();

  await pressButton(/Ada Cole/);

  expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('Née in Clun?');
});

test('a note that two exports share is listed once, with both exports', async () => {
  const app = await launchStores(services);
  const linking = app
    .openContent({ people: { I1: BEN, I2: ADA } }, 'Cole.ged')
    .then(app.acceptMatches);
  await jest.runAllTimersAsync();
  await linking;
  await openMyNotes();

  await pressButton('1 more export');

  expect(screen.getAllByText('Née in Clun?')).toHaveLength(1);
  expect(screen.getByText(/^2 people · Added Jun 15, 2026.+ · Current file$/)).toBeOnTheScreen();
  expect(screen.getByText(/^3 people · Added Jun 15, 2026/)).toBeOnTheScreen();
});

test('the search looks inside notes and ignores accents', async () => {
  await openMyNotes();

  await fireEvent.changeText(screen.getByPlaceholderText('Search names and notes'), 'nee');

  await waitFor(() => expect(screen.queryByText('Ben Cole')).toBeNull());
  expect(await screen.findByText('Ada Cole')).toBeOnTheScreen();
});

test('the list is shared as a to-do list', async () => {
  await openMyNotes();

  await pressButton('Share as a to-do list');
  await pressButton('Share…');

  expect(services.sharedTexts).toEqual([
    'To do in Cole.ged\n\n[ ] Ada Cole · 1880–?\n    Née in Clun?\n\n[ ] Ben Cole · 1882–? · Bookmarked',
  ]);
});

describe('the notes of a file that is gone', () => {
  beforeEach(async () => {
    services.storedValues.delete('recentFiles');
    services.storedFiles.clear();
    await openMyNotes();
  });

  test('stay readable', () => {
    expect(screen.getByText(/^3 people · Added .+ · Not in recent files$/)).toBeOnTheScreen();
    expect(screen.getByText('Née in Clun?')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await pressButton('Delete the notes of Cole.ged');
    await pressButton('Delete');

    await screen.findByText('No notes or bookmarks yet');
    expect(await readStoredNotes(services)).toEqual([]);
  });
});

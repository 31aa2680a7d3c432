import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSingleByteFile } from '@tests/builders/parseLines';
import { pressButton, pressTab, renderAppWithFile, restartApp } from '@tests/support/renderApp';

/** "Оля" in windows-1251, in a file that declares windows-1252. */
const CYRILLIC_FILE = buildSingleByteFile('ANSI', '1 NAME \xce\xeb\xff /Venn/');
const LEGACY_CHARSET_NOTICE = /older text encoding \(ANSI\)/;

async function openFileDetails() {
  await pressTab('More');
  await pressButton(/File details/);
}

describe('File details', () => {
  async function openCleanFileDetails() {
    await renderAppWithFile('0 HEAD\n1 SOUR Kinbook\n1 GEDC\n2 VERS 7.0.3\n0 @I1@ INDI\n0 TRLR');
    await openFileDetails();
  }

  test('reports that a clean file has no problems', async () => {
    await openCleanFileDetails();

    expect(await screen.findByText('No problems found')).toBeOnTheScreen();
  });

  test.each([
    ['producer', 'Kinbook'],
    ['version and size', 'GEDCOM 7.0 · 1 KB'],
    ['encoding', 'Unicode (UTF-8)'],
  ])('shows the %s', async (_description, expectedText) => {
    await openCleanFileDetails();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('shows the person count', async () => {
    await openCleanFileDetails();

    expect(await screen.findByLabelText('Person: 1')).toBeOnTheScreen();
  });

  test('opens the record of a family without members', async () => {
    const recordLines = ['0 @F7@ FAM', '1 NOTE Eloped'];
    await renderAppWithFile({ people: { orla: {} }, recordLines });
    await openFileDetails();

    await pressButton(/Families without people/);
    await pressButton(/Family F7/);

    expect(await screen.findByText(/Eloped/)).toBeOnTheScreen();
  });

  test('opens the person of a problem', async () => {
    await renderAppWithFile({
      people: { orla: {}, tam: { name: 'Tam /Venn/', birthDate: '31 FEB 1702' } },
    });
    await openFileDetails();

    await pressButton(/Invalid dates/);
    await pressButton(/Birth: “31 FEB 1702”/);

    expect(await screen.findByRole('heading', { name: 'Tam Venn' })).toBeOnTheScreen();
  });
});

describe('the encoding notice', () => {
  test('leads to a choice of encoding that persists across a restart', async () => {
    const services = await renderAppWithFile(CYRILLIC_FILE);

    await pressButton('Text encoding');
    await fireEvent.press(await screen.findByRole('radio', { name: /Оля/ }));
    await waitFor(() =>
      expect(screen.queryByText(LEGACY_CHARSET_NOTICE, { includeHiddenElements: true })).toBeNull(),
    );
    await restartApp(services);
    await pressTab('People');

    expect(await screen.findByText('Оля Venn')).toBeOnTheScreen();
  });

  test('stays dismissed after a restart', async () => {
    const services = await renderAppWithFile(CYRILLIC_FILE);
    await screen.findByText(LEGACY_CHARSET_NOTICE);

    await pressButton('Dismiss');
    await restartApp(services);
    await pressTab('Tree');
    await screen.findByLabelText(/Venn, center of the tree/);

    expect(screen.queryByText(LEGACY_CHARSET_NOTICE)).toBeNull();
  });

  test('leads from a truncated file to File details', async () => {
    await renderAppWithFile('0 HEAD\n0 @I1@ INDI\n1 NAME Tam /Ve');
    await screen.findByText(/seems to be cut off/);

    await pressButton('File details');

    expect(await screen.findByText('File ends too early')).toBeOnTheScreen();
  });
});

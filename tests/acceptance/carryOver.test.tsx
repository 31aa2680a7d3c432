import { act, fireEvent, screen, within } from '@testing-library/react-native';

import * as comparisonModule from '@/domain/analysis/changes/compareVersions';
import {
  ADA,
  BEN,
  createServicesWithNotes,
  readStoredNotes,
  THOMAS,
} from '@tests/support/annotatedFile';
import { injectFailure } from '@tests/support/createTestServices';
import { openFile, pressButton, pressTab, renderApp, restartApp } from '@tests/support/renderApp';
import { shortenTimeSlices } from '@tests/support/shortenTimeSlices';

const NEW_EXPORT = {
  people: { I1: THOMAS, I2: BEN, I3: { ...ADA, birthPlace: 'Ludlow' }, I4: { name: 'Zoe /Cole/' } },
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

describe('What changed', () => {
  async function openChanges() {
    await pressButton('Not now');
    await pressInFileDetails(/What changed/);
  }

  afterEach(() => jest.restoreAllMocks());

  test('shows a changed place with before and after', async () => {
    await openNewExport();

    await openChanges();

    expect((await screen.findByText('Birth place')).parent).toHaveTextContent(
      /BeforeClunAfterLudlow/,
    );
  });

  test('opens an added person', async () => {
    await openNewExport();
    await openChanges();

    await fireEvent.press(await screen.findByRole('radio', { name: /Added/ }));
    await pressButton(/Zoe Cole/);

    expect(await screen.findByRole('heading', { name: 'Zoe Cole' })).toBeOnTheScreen();
  });

  describe('Cancel', () => {
    const runStep = jest.fn(() => 0.4);

    beforeEach(async () => {
      await openNewExport();
      shortenTimeSlices();
      jest.spyOn(comparisonModule, 'compareVersions').mockImplementation(function* () {
        for (;;) yield runStep();
      });
      await openChanges();
      await pressButton('Cancel');
    });

    test('returns to File details', () => {
      expect(screen.getByRole('heading', { name: 'File details' })).toBeVisible();
    });

    test('aborts the comparison', async () => {
      runStep.mockClear();

      await act(() => jest.advanceTimersByTimeAsync(100));

      expect(runStep).not.toHaveBeenCalled();
    });
  });

  test('reports that the other file is unreadable', async () => {
    const services = await openNewExport();
    injectFailure(services.files, 'readFile');

    await openChanges();

    expect(await screen.findByText('The other file is unavailable')).toBeOnTheScreen();
  });
});

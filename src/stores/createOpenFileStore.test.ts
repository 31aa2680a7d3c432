import { buildPhotoArchive } from '@tests/builders/buildPhotoArchive';
import { injectFailure, type TestServices } from '@tests/support/createTestServices';
import { launchStores, type LaunchedApp } from '@tests/support/launchStores';

import { UNDO_PERIOD_MS } from './fileImport/createRecentFileManager';

async function launchWithFile() {
  const app = await launchStores();
  const zoe = { name: 'Zoé /Roux/', lines: ['1 OBJE', '2 FILE zoe.jpg'] };
  const archive = buildPhotoArchive({ people: { zoe } }, ['zoe.jpg']);
  await app.importContent(archive, 'zoe.gdz');
  return app;
}

describe('launch', () => {
  /** Launches and resolves while the last file is being read, which never finishes. */
  function launchAndCrash(services: TestServices) {
    return new Promise<void>((resolve) => {
      jest
        .spyOn(services.files, 'readFile')
        .mockImplementationOnce(() => new Promise(() => resolve()));
      void launchStores(services);
    });
  }

  test('reopens the last file', async () => {
    const { services } = await launchWithFile();

    expect((await launchStores(services)).getOpenFileName()).toBe('zoe.gdz');
  });

  test('reopens nothing after an open that never finished', async () => {
    const { services } = await launchWithFile();
    await launchAndCrash(services);

    const app = await launchStores(services);

    expect(app.getOpenFileName()).toBeNull();
    expect(app.getRecentFiles()).toMatchObject([{ fileName: 'zoe.gdz', lastError: null }]);
  });

  test('reopens nothing when the crash guard cannot be saved', async () => {
    const { services } = await launchWithFile();
    injectFailure(services.keyValueStorage, 'setItems');

    const app = await launchStores(services);

    expect(app.getState()).toMatchObject({ openFile: null, activeImport: null });
  });

  test('prefers the launch file to the last file', async () => {
    const { services } = await launchWithFile();
    services.setLaunchFile({ people: { ben: {} } }, 'ben.ged');

    expect((await launchStores(services)).getOpenFileName()).toBe('ben.ged');
  });

  test('reports a refused launch file and reopens the last file', async () => {
    const { services } = await launchWithFile();
    services.setLaunchFile('Milk, eggs, flour');

    const app = await launchStores(services);

    expect(app.getState().importFailure?.reason).toBe('notGedcom');
    expect(app.getOpenFileName()).toBe('zoe.gdz');
  });

  test('marks every row with a missing copy as unavailable, without a failure', async () => {
    const { services, importContent } = await launchWithFile();
    await importContent({ people: { ben: {} } });
    services.storedFiles.clear();

    const app = await launchStores(services);

    expect(app.getRecentFiles().map((file) => file.lastError)).toEqual([
      'unavailable',
      'unavailable',
    ]);
    expect(app.getState().importFailure).toBeNull();
  });

  test('keeps showing a refusal although the copy of the last file is missing', async () => {
    const { services } = await launchWithFile();
    services.storedFiles.clear();
    services.setLaunchFile('Milk, eggs, flour');

    const app = await launchStores(services);

    expect(app.getState().importFailure?.reason).toBe('notGedcom');
  });

  test('makes a row available again after a temporary read failure', async () => {
    const { services } = await launchWithFile();
    const restoreReading = injectFailure(services.files, 'readFile');
    await launchStores(services);
    restoreReading();

    expect((await launchStores(services)).getRecentFiles()).toMatchObject([{ lastError: null }]);
  });

  test('deletes the temporary files of the previous run', async () => {
    const { services } = await launchStores();

    expect(services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
  });

  test('deletes no copy when the recents cannot be read', async () => {
    const { services } = await launchWithFile();
    const expectedFiles = new Map(services.storedFiles);
    injectFailure(services.keyValueStorage, 'getItems');

    await launchStores(services);

    expect(services.storedFiles).toEqual(expectedFiles);
  });
});

describe('reopenWithEncoding', () => {
  test('applies the encoding again after a restart', async () => {
    const app = await launchWithFile();

    await app.getState().reopenWithEncoding('windows-1252');

    const { openFile } = (await launchStores(app.services)).getState();
    expect(openFile?.tree.people[0]?.givenName).toBe('ZoÃ©');
  });

  test('keeps the tree when the copy cannot be read', async () => {
    const app = await launchWithFile();
    injectFailure(app.services.files, 'readFile');

    await app.getState().reopenWithEncoding('windows-1252');

    expect(app.getState().importFailure?.reason).toBe('copyUnavailable');
    expect(app.getState().openFile?.tree.encoding).toBe('utf-8');
  });
});

describe('removeRecentFile', () => {
  function removeFile(app: LaunchedApp) {
    const onDeleteFailure = jest.fn();
    const undoRemoval = app
      .getState()
      .removeRecentFile(app.getRecentFiles()[0]!, { onDeleteFailure });
    return { undoRemoval, onDeleteFailure };
  }

  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  test('closes the file', async () => {
    const app = await launchWithFile();

    removeFile(app);

    expect(app.getOpenFileName()).toBeNull();
  });

  test('deletes the copy and its images after the Undo period', async () => {
    const app = await launchWithFile();
    removeFile(app);

    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS);

    expect(app.services.storedFiles.size).toBe(0);
  });

  test('keeps the file beyond the Undo period after Undo', async () => {
    const app = await launchWithFile();

    removeFile(app).undoRemoval();
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS);

    expect((await launchStores(app.services)).getOpenFileName()).toBe('zoe.gdz');
  });

  test('keeps the copy through another import within the Undo period', async () => {
    const app = await launchWithFile();
    const { sourceUri } = app.getRecentFiles()[0]!;
    removeFile(app);

    await app.importContent({ people: { ben: {} } });

    expect(app.services.storedFiles.has(sourceUri)).toBe(true);
  });

  test('gives a file that is imported and removed again a full Undo period', async () => {
    const app = await launchStores();
    await app.importContent({ people: { ben: {} } });
    removeFile(app);
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 2000);
    await app.importContent({ people: { ben: {} } });

    removeFile(app);
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.services.storedFiles.size).toBe(1);
  });

  test('restarts the Undo period of an earlier removal', async () => {
    const app = await launchStores();
    await app.importContent({ people: { ada: {} } });
    await app.importContent({ people: { ben: {} } });
    removeFile(app);
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS - 2000);

    removeFile(app);
    await jest.advanceTimersByTimeAsync(2000);

    expect(app.services.storedFiles.size).toBe(2);
  });

  test('deletes the copy at the next launch when the app ends within the Undo period', async () => {
    const app = await launchWithFile();
    removeFile(app);
    await app.stores.recents.getState().saveChanges();
    jest.clearAllTimers();

    await launchStores(app.services);

    expect(app.services.storedFiles.size).toBe(0);
  });

  test('keeps the copy when the removal cannot be saved', async () => {
    const app = await launchWithFile();
    const restoreWriting = injectFailure(app.services.keyValueStorage, 'setItems');
    const restoreRemoving = injectFailure(app.services.keyValueStorage, 'removeItems');
    removeFile(app);
    await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS);
    restoreWriting();
    restoreRemoving();

    expect((await launchStores(app.services)).getOpenFileName()).toBe('zoe.gdz');
  });

  test.each(['listDirectory', 'deleteDirectory'] as const)(
    'reports a failure of %s',
    async (methodName) => {
      const app = await launchWithFile();
      injectFailure(app.services.files, methodName);
      const { onDeleteFailure } = removeFile(app);

      await jest.advanceTimersByTimeAsync(UNDO_PERIOD_MS);

      expect(onDeleteFailure).toHaveBeenCalledTimes(1);
    },
  );
});

test('deleteAllFiles closes the file and deletes the copies and the temporary files', async () => {
  const app = await launchWithFile();
  jest.mocked(app.services.files.deleteTemporaryFiles).mockClear();

  await app.getState().deleteAllFiles();

  expect(app.getOpenFileName()).toBeNull();
  expect(app.services.storedFiles.size).toBe(0);
  expect(app.services.files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

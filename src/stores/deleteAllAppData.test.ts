import { setTimeout as delay } from 'node:timers/promises';

import { launchStores } from '@tests/support/launchStores';
import { shortenTimeSlices } from '@tests/support/shortenTimeSlices';

import { deleteAllAppData } from './deleteAllAppData';

const ADA = { name: 'Ada /Cole/', birthDate: '2 MAY 1880' };

async function launchWithNewerExport() {
  const app = await launchStores();
  await app.saveNote(await app.openContent({ people: { I1: ADA } }), 'I1', 'About Ada');
  return { ...app, openFile: await app.openContent({ people: { I2: ADA } }) };
}

afterEach(() => jest.restoreAllMocks());

test('a running write does not outlast the deletion', async () => {
  const { stores, services, openFile, saveNote } = await launchWithNewerExport();
  const { setItems } = services.keyValueStorage;
  services.keyValueStorage.setItems = (entries) => delay(10).then(() => setItems(entries));

  await Promise.all([
    saveNote(openFile, 'I2', 'Unsaved'),
    deleteAllAppData(stores, services.keyValueStorage),
  ]);

  expect(services.storedValues).toEqual(new Map());
});

test.each(['listKeys', 'removeItems'] as const)(
  'a write that starts during %s stores nothing',
  async (methodName) => {
    const { stores, services, openFile, saveNote } = await launchWithNewerExport();
    const method = services.keyValueStorage[methodName];
    let saving: Promise<boolean> | undefined;
    jest.spyOn(services.keyValueStorage, methodName).mockImplementationOnce(async (keys) => {
      const result = await method(keys);
      saving = saveNote(openFile, 'I2', 'Overlapping');
      return delay(10, result);
    });

    await deleteAllAppData(stores, services.keyValueStorage);
    await saving;

    expect(services.storedValues).toEqual(new Map());
  },
);

test('a running carry-over stores nothing after the deletion', async () => {
  const { stores, services, openFile, getOffer } = await launchWithNewerExport();
  shortenTimeSlices();

  await Promise.all([
    stores.carryOver.getState().acceptMatches(openFile, getOffer()!.items),
    deleteAllAppData(stores, services.keyValueStorage),
  ]);

  expect(services.storedValues).toEqual(new Map());
});

test('a copy that is being written does not outlast the deletion', async () => {
  const { stores, services, importContent } = await launchStores();
  const { writeFile } = services.files;
  let deletion: Promise<void> | undefined;
  services.files.writeFile = async (...parameters) => {
    deletion = deleteAllAppData(stores, services.keyValueStorage);
    await delay(10);
    await writeFile(...parameters);
  };

  await importContent({ people: { I1: ADA } });
  await deletion;

  expect(services.storedFiles).toEqual(new Map());
});

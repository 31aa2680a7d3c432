import { setTimeout as delay } from 'node:timers/promises';

import { launchStores } from '@tests/support/launchStores';
import { shortenTimeSlices } from '@tests/support/shortenTimeSlices';

import { getAnnotations } from './annotations/annotationStores';
import { applyCarryOver } from './carryOver/applyCarryOver';
import { claimCarryOverOffer } from './carryOver/claimCarryOverOffer';
import { findCarryOverOffer } from './carryOver/findCarryOverOffer';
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

test('a running carry-over copies nothing after the deletion', async () => {
  const { stores, services, openFile } = await launchWithNewerExport();
  const offer = await findCarryOverOffer(stores, services, openFile);
  shortenTimeSlices();

  await Promise.all([
    applyCarryOver({ stores, clock: services.clock, openFile }, offer!.plan),
    deleteAllAppData(stores, services.keyValueStorage),
  ]);

  expect(getAnnotations(stores).notes).toEqual([]);
});

test('a running search for an offer stores nothing after the deletion', async () => {
  const { stores, services, openFile } = await launchWithNewerExport();
  shortenTimeSlices();

  await Promise.all([
    claimCarryOverOffer(stores, services, openFile),
    delay(0).then(() => deleteAllAppData(stores, services.keyValueStorage)),
  ]);

  expect(services.storedValues).toEqual(new Map());
});

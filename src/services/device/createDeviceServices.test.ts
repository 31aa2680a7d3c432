import { impactAsync } from 'expo-haptics';

import { createDeviceServices } from './createDeviceServices';

jest.mock('expo-haptics');
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const { haptics, keyValueStorage } = createDeviceServices();

test('the key-value storage returns what is set and not removed', async () => {
  await keyValueStorage.setItems([
    ['kept', '1'],
    ['removed', '2'],
  ]);
  await keyValueStorage.removeItems(['removed']);

  expect(await keyValueStorage.listKeys()).toEqual(['kept']);
  expect(await keyValueStorage.getItems(['removed', 'kept'])).toEqual([
    ['removed', null],
    ['kept', '1'],
  ]);
});

test('getItems returns more entries than one read holds in the order of their keys', async () => {
  const entries = Array.from({ length: 1201 }, (_, index) => [`key${index}`, `${index}`] as const);
  await keyValueStorage.setItems(entries);

  expect(await keyValueStorage.getItems(entries.map(([key]) => key))).toEqual(entries);
});

test('playLightImpact asks for the light style', () => {
  jest.mocked(impactAsync).mockResolvedValue();

  haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

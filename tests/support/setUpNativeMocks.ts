// Registers the cleanup hook for the whole file. A lazy import could load it inside a `describe`.
import '@testing-library/react-native';

// The timers of navigation and animations then fire only inside `findBy` and `waitFor`, and no
// result depends on the speed of the machine.
jest.useFakeTimers();

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// The mock that jest-expo provides returns no UUID.
jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual<typeof import('node:crypto')>('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

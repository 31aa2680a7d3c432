import { configure } from '@testing-library/react-native';

// The first render of a screen loads its modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 10_000 });

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

import { createExpoCommand } from './createExpoCommand';

test('the default command runs Expo offline', () => {
  expect(createExpoCommand([]).environment.EXPO_OFFLINE).toBe('1');
});

test('--online lets Expo look up the signed-in user', () => {
  expect(createExpoCommand(['--online']).environment.EXPO_OFFLINE).toBe('0');
});

test('every argument except --online reaches expo start', () => {
  const { expoArguments } = createExpoCommand(['--online', '--port', '8090']);

  expect(expoArguments).toEqual(['start', __dirname, '--port', '8090']);
});

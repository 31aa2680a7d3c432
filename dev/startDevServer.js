// Starts the Expo dev server for dev/ without contacting any remote host.
// Further arguments go to `expo start`, for example `npm run dev -- --port 8090`.
const { spawn } = require('node:child_process');
const { networkInterfaces } = require('node:os');

const hasLocalNetwork = Object.values(networkInterfaces())
  .flat()
  .some((address) => address.family === 'IPv4' && !address.internal);

const expoArguments = ['start', __dirname, ...process.argv.slice(2)];
if (!hasLocalNetwork && !expoArguments.includes('--localhost')) expoArguments.push('--localhost');

const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', ...process.env },
});
server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
process.on('SIGTERM', () => server.kill());

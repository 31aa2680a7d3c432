// Starts the Expo dev server for dev/, with or without a network.
// `--online` lets Expo use the signed-in account, for Expo Go on an iPhone.
// Further arguments go to `expo start`, for example `npm run dev -- --port 8090`.
const { spawn } = require('node:child_process');
const { parseArgs } = require('node:util');

const { lanNetwork } = require('lan-network');
const { renderUnicodeCompact } = require('uqr');

const { createExpoCommand } = require('./createExpoCommand');

const LOOPBACK_ADDRESS = '127.0.0.1';

async function startDevServer() {
  const { port, localhost } = parseArgs({
    strict: false,
    options: {
      port: { type: 'string', short: 'p', default: '8081' },
      localhost: { type: 'boolean' },
    },
  }).values;
  const address = localhost ? LOOPBACK_ADDRESS : (await lanNetwork({ noDhcp: true })).address;
  printConnectionDetails(address, port);

  const { expoArguments, environment } = createExpoCommand(process.argv.slice(2));
  if (address === LOOPBACK_ADDRESS && !localhost) expoArguments.push('--localhost');
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: 'inherit',
    env: { ...environment, ...process.env },
  });
  server.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  process.on('SIGTERM', () => server.kill());
}

function printConnectionDetails(address, port) {
  const phoneUrl = `exp://${address}:${port}`;
  console.log(renderUnicodeCompact(phoneUrl));
  console.log(`Phone:   scan the code to open ${phoneUrl} in Expo Go`);
  console.log('iPhone:  needs `npx expo login` and `npm run dev -- --online`; see README.md');
  console.log(`Browser: http://localhost:${port}\n`);
}

startDevServer();

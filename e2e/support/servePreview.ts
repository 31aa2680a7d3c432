// Builds the browser preview for production and serves it on the loopback interface.
import { execFileSync } from 'node:child_process';
import { createServer } from 'node:http';
import path from 'node:path';

import serveHandler from 'serve-handler';

import { PREVIEW_PORT } from './preview';

const devDirectory = path.resolve(__dirname, '../../dev');

execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'export', '--platform', 'web'], {
  cwd: devDirectory,
  stdio: 'inherit',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});

createServer((request, response) =>
  serveHandler(request, response, { public: path.join(devDirectory, 'dist') }),
).listen(PREVIEW_PORT, '127.0.0.1');

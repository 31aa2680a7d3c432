import { createHash } from 'node:crypto';

import { File, Paths } from 'expo-file-system';

import { clearFileSystem, listFileNames } from '@tests/support/mockFileSystem';

import { deviceFileService as files } from './deviceFileService';
import { deviceHashingService as hashing } from './deviceHashingService';

const ABC_BYTES = new TextEncoder().encode('abc');
const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

beforeEach(() => {
  // The `digest` of the library's mock ignores the content of the file.
  jest.spyOn(File.prototype, 'digest').mockImplementation(async function (this: File, algorithm) {
    return createHash(algorithm).update(this.bytesSync()).digest('hex');
  });
});

afterEach(() => {
  jest.restoreAllMocks();
  clearFileSystem();
});

test('computeSha256 uses File.digest, which runs off the JavaScript thread', async () => {
  await hashing.computeSha256(ABC_BYTES);

  expect(File.prototype.digest).toHaveBeenCalledWith('SHA-256');
});

test('computeSha256 hashes only the bytes of a view', async () => {
  const view = new TextEncoder().encode('-abc-').subarray(1, 4);

  expect(await hashing.computeSha256(view)).toBe(ABC_SHA256);
});

test('computeSha256 leaves no temporary file', async () => {
  await hashing.computeSha256(ABC_BYTES);

  expect(listFileNames(Paths.cache)).toEqual([]);
});

test('computeFileSha256 hashes a file in app storage', async () => {
  await files.writeFile('imports/a/tree.ged', ABC_BYTES);

  expect(await files.computeFileSha256('imports/a/tree.ged')).toBe(ABC_SHA256);
});

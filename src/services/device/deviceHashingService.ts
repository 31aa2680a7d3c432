import { File } from 'expo-file-system';

import type { HashingService } from '../Services';
import { runInTemporaryDirectory } from './temporaryFiles';

export const deviceHashingService: HashingService = {
  // The `digest` of expo-crypto blocks the JavaScript thread; `write` and `File.digest` do not.
  computeSha256: (bytes) =>
    runInTemporaryDirectory(async (directory) => {
      const file = new File(directory, 'content');
      await file.write(bytes);
      return file.digest('SHA-256');
    }),
};

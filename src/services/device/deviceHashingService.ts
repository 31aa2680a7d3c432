import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { HashingService } from '../Services';

export const deviceHashingService: HashingService = {
  async computeSha256(bytes) {
    return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes.slice())));
  },
};

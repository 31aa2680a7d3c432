import { toHex } from '@exodus/bytes/hex.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { HashingService } from '../Services';

export const deviceHashingService: HashingService = {
  async computeSha256(bytes) {
    const data = hasUnsharedBuffer(bytes) ? bytes : bytes.slice();
    return toHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, data)));
  },
};

/** `digest` accepts no view of a SharedArrayBuffer. */
function hasUnsharedBuffer(bytes: Uint8Array): bytes is Uint8Array<ArrayBuffer> {
  return bytes.buffer instanceof ArrayBuffer;
}

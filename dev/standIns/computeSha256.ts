import { toHex } from '@exodus/bytes/hex.js';

export async function computeSha256(bytes: Uint8Array): Promise<string> {
  return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', bytes.slice())));
}

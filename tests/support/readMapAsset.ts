import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { AssetName } from '@/services/Services';

/** Reads the committed asset, whose file has the name of its `AssetName`. */
export function readMapAsset(name: AssetName): Uint8Array {
  return new Uint8Array(readFileSync(path.join(__dirname, `../../assets/map/${name}.bin`)));
}

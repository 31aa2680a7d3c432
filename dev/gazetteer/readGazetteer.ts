import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseGazetteer, type Gazetteer } from '@/domain/gazetteer/gazetteerFormat';

export const GAZETTEER_PATH = path.join(__dirname, '../../assets/map/gazetteer.bin');

export function readGazetteer(): Gazetteer {
  return parseGazetteer(readFileSync(GAZETTEER_PATH));
}

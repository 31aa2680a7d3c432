// Writes the gazetteer from GeoNames' data and the two tables in this directory.
import { writeFileSync } from 'node:fs';

import { buildAreas, buildHistoricAreas } from './buildAreas';
import { encodeGazetteer } from './encodeGazetteer';
import { GAZETTEER_PATH } from './readGazetteer';
import { readNewerTowns } from './readNewerTowns';
import { readTowns } from './readTowns';

const MAX_BYTE_COUNT = 6_500_000;

const describedTowns = readTowns();
const towns = [...describedTowns, ...readNewerTowns(describedTowns)];
const areas = [...buildAreas(towns), ...buildHistoricAreas(towns)];
const bytes = encodeGazetteer(areas, towns);
console.log(`${towns.length} towns and ${areas.length} areas in ${bytes.length} bytes`);
if (bytes.length > MAX_BYTE_COUNT) {
  throw new RangeError(`The gazetteer exceeds MAX_BYTE_COUNT ${MAX_BYTE_COUNT}`);
}
writeFileSync(GAZETTEER_PATH, bytes);

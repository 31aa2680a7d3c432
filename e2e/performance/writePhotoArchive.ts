import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { buildGedcomText } from '../../tests/builders/buildGedcomText';

const IMAGE_PATH = path.join(__dirname, '../../assets/images/splash.png');

/** Returns the path of a new archive of `photoCount` people, each with a photo titled "Portrait N". */
export function writePhotoArchive(photoCount: number): string {
  const image = readFileSync(IMAGE_PATH);
  const indices = Array.from({ length: photoCount }, (_, index) => index);
  const people = indices.map((index) => [
    `person${index}`,
    { name: 'Ada /Cole/', lines: ['1 OBJE', `2 FILE ${index}.png`, `2 TITL Portrait ${index}`] },
  ]);
  const entries = {
    'gedcom.ged': strToU8(buildGedcomText({ people: Object.fromEntries(people) })),
    ...Object.fromEntries(indices.map((index) => [`${index}.png`, image])),
  };
  const filePath = test.info().outputPath('photos.gdz');
  writeFileSync(filePath, zipSync(entries, { level: 0 }));
  return filePath;
}

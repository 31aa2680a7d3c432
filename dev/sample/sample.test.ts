import { readFileSync } from 'node:fs';
import path from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { addMediaRecords } from './addMediaRecords';
import { SAMPLE_MEDIA } from './sampleMedia';

const SAMPLE_DIRECTORY = path.join(__dirname, '../../assets/sample');
const gedcomText = readFileSync(path.join(SAMPLE_DIRECTORY, 'ashby-family.ged'), 'utf8');
const archive = readFileSync(path.join(SAMPLE_DIRECTORY, 'ashby-family.gdz'));

test('the archive holds the current sample tree with its media records', () => {
  expect(strFromU8(unzipSync(archive)['gedcom.ged']!)).toBe(
    addMediaRecords(gedcomText, SAMPLE_MEDIA),
  );
});

test('the archive holds a file for each media record', () => {
  expect(Object.keys(unzipSync(archive))).toEqual([
    'gedcom.ged',
    ...SAMPLE_MEDIA.map(({ filePath }) => filePath),
  ]);
});

test('the archive is smaller than 1 MB', () => {
  expect(archive.length).toBeLessThan(1_000_000);
});

test('a link target that the record lacks is an error', () => {
  const media = { ...SAMPLE_MEDIA[0]!, targets: [['@I1@', '1 CENS'] as const] };

  expect(() => addMediaRecords(gedcomText, [media])).toThrow('no line that starts with "1 CENS"');
});

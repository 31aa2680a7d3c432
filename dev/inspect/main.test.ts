import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildGedcomText } from '@tests/builders/buildGedcomText';
import { buildPhotoArchive } from '@tests/builders/buildPhotoArchive';

const GEDCOM_TEXT = buildGedcomText({
  people: { tam: { name: 'Tam /Venn/', sex: 'M', birthDate: '3 MAR 1702' } },
  families: [{ husband: 'tam', children: ['ivo'] }],
});

function runInspect(command: string, content: string | Uint8Array, operands: string[] = []) {
  const directory = mkdtempSync(path.join(tmpdir(), 'goldbough-inspect-'));
  const filePath = path.join(directory, 'tree.ged');
  writeFileSync(filePath, content);
  const result = spawnSync(
    process.execPath,
    ['--import', 'tsx', path.join(__dirname, 'main.ts'), command, filePath, ...operands],
    { encoding: 'utf8' },
  );
  rmSync(directory, { recursive: true });
  return result;
}

test('people prints the named person as JSON', () => {
  expect(JSON.parse(runInspect('people', GEDCOM_TEXT, ['@tam@']).stdout)).toEqual([
    {
      xref: '@tam@',
      givenName: 'Tam',
      surname: 'Venn',
      sex: 'M',
      birthYear: 1702,
      deathYear: null,
      birthSortKey: 17020303,
    },
  ]);
});

test('person prints the text of Person details', () => {
  expect(runInspect('person', GEDCOM_TEXT, ['@tam@']).stdout).toMatch(/^Tam Venn\nMale · 1702/);
});

test('relationships prints the distances and the labels of a pair', () => {
  expect(JSON.parse(runInspect('relationships', GEDCOM_TEXT, ['@ivo@:@tam@']).stdout)).toEqual([
    { distanceA: 1, distanceB: 0, labels: ['Father'] },
  ]);
});

test('search prints the xrefs of the name matches', () => {
  expect(JSON.parse(runInspect('search', GEDCOM_TEXT, ['venn, t.']).stdout)).toEqual(['@tam@']);
});

test('match prints the certain matches', () => {
  const samplePath = path.join(__dirname, '../../assets/sample/ashby-family.ged');
  const sampleText = readFileSync(samplePath, 'utf8').replaceAll('@I', '@P');

  expect(JSON.parse(runInspect('match', sampleText, [samplePath]).stdout)).toContainEqual({
    xrefA: '@P1@',
    xrefB: '@I1@',
  });
});

test('media prints the entry of each FILE value', () => {
  const lines = ['1 OBJE', '2 FILE tam.jpg', '1 OBJE', '2 FILE lost.jpg'];
  const archive = buildPhotoArchive({ people: { tam: { lines } } }, ['media/tam.jpg']);

  expect(JSON.parse(runInspect('media', archive).stdout)).toEqual([
    { reference: 'tam.jpg', entryName: 'media/tam.jpg' },
    { reference: 'lost.jpg', entryName: null },
  ]);
});

test('a refused file exits with status 1 and its error code', () => {
  expect(runInspect('summary', 'Dear Orla')).toMatchObject({
    status: 1,
    stderr: expect.stringMatching(/^notGedcom/),
  });
});

test('places prints the location of each place name, or nulls', () => {
  const text = buildGedcomText({
    people: { tam: { birthPlace: 'Lyon,,France', deathPlace: 'Nethercombe' } },
  });

  expect(JSON.parse(runInspect('places', text).stdout)).toEqual([
    {
      name: 'Lyon,,France',
      latitude: expect.closeTo(45.75, 1),
      longitude: expect.closeTo(4.85, 1),
      precision: 'town',
    },
    { name: 'Nethercombe', latitude: null, longitude: null, precision: null },
  ]);
});

test('--language selects the language of the text', () => {
  const { stdout } = runInspect('relationships', GEDCOM_TEXT, ['@ivo@:@tam@', '--language', 'fr']);

  expect(JSON.parse(stdout)).toMatchObject([{ labels: [expect.stringMatching(/^père$/i)] }]);
});

test('an unknown --language is refused with the list of codes', () => {
  const { status, stderr } = runInspect('summary', GEDCOM_TEXT, ['--language', 'xx']);

  expect(status).toBe(1);
  expect(stderr).toMatch(/"de"\|"en"\|"es"\|"fr"\|"it"\|"pt".*language/s);
});

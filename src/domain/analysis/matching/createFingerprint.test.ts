import type { PersonSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { createFingerprint } from './createFingerprint';
import { matchFingerprints } from './matchFingerprints';
import type { PersonFingerprint } from './PersonFingerprint';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const FORMAT_1_FINGERPRINT: PersonFingerprint = {
  uids: [],
  fullName: 'Silas Penn',
  givenName: 'Silas',
  surname: 'Penn',
  sex: 'M',
  birthDate: '5 MAY 1815',
  deathDate: null,
  baptismDate: null,
  burialDate: null,
  parentNames: [],
  spouseNames: [],
  namesakeOverlap: 'none',
};

function matchKeys(fingerprints: PersonFingerprint[], silas: PersonSpec, father: PersonSpec = {}) {
  const tree = buildTree({
    people: {
      silas: { name: 'Silas /Penn/', ...silas },
      father,
      mother: { name: 'Lydia /Marsh/' },
    },
    families: [{ husband: 'father', wife: 'mother', children: ['silas'] }],
  });
  const fingerprintsByKey = new Map(fingerprints.map((value, index) => [`key${index}`, value]));
  return [...runTaskToCompletion(matchFingerprints(fingerprintsByKey, tree)).keys()];
}

test('a fingerprint stays small in a large family', () => {
  const children = Array.from({ length: 500 }, (_, index) => `child${index}`);
  const tree = buildTree({
    families: children.map((id) => ({ husband: 'tam', wife: `wife-${id}`, children: [id] })),
  });

  expect(JSON.stringify(createFingerprint(tree, getPerson(tree, 'tam'))).length).toBeLessThan(1500);
});

test('two fingerprints of one person both match', () => {
  expect(
    matchKeys([FORMAT_1_FINGERPRINT, FORMAT_1_FINGERPRINT], { birthDate: '5 MAY 1815' }),
  ).toEqual(['key0', 'key1']);
});

describe('a format 1 fingerprint', () => {
  test('matches a name that has gained its prefix and suffix', () => {
    const lines = ['1 NAME Silas /Penn/', '2 NPFX Rev.', '2 NSFX Sr.'];

    expect(
      matchKeys([FORMAT_1_FINGERPRINT], { name: null, birthDate: '5 MAY 1815', lines }),
    ).toEqual(['key0']);
  });

  test("matches by parents' names that have gained a prefix", () => {
    const parentNames = ['Enoch Penn', 'Lydia Marsh'];
    const father = { name: null, lines: ['1 NAME Enoch /Penn/', '2 NPFX Dr.'] };

    expect(
      matchKeys([{ ...FORMAT_1_FINGERPRINT, birthDate: null, parentNames }], {}, father),
    ).toEqual(['key0']);
  });

  test('matches a birth that is no longer the preferred one', () => {
    const lines = ['1 BIRT', '2 DATE 1811', '2 _PRIM Y'];

    expect(matchKeys([FORMAT_1_FINGERPRINT], { birthDate: '5 MAY 1815', lines })).toEqual(['key0']);
  });

  test('does not match by a date that a namesake shared', () => {
    const fingerprint = { ...FORMAT_1_FINGERPRINT, namesakeOverlap: 'date' as const };

    expect(matchKeys([fingerprint], { birthDate: '5 MAY 1815' })).toEqual([]);
  });
});

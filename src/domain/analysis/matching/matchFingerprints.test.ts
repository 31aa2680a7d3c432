import type { PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { createFingerprint } from './createFingerprint';
import { matchFingerprints } from './matchFingerprints';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const THOMAS: PersonSpec = { name: 'Thomas /Howard/', sex: 'M', birthDate: '10 MAR 1536' };

interface Edits extends PersonSpec {
  readonly fatherName?: string;
  readonly isMarried?: boolean;
}

/** Without edits, the holder of the UID is the person of the stored fingerprint. */
function buildSpec({ fatherName = 'Henry /Howard/', isMarried = true, ...facts }: Edits): TreeSpec {
  return {
    people: { holder: { ...THOMAS, ...facts, lines: ['1 _UID AB'] }, father: { name: fatherName } },
    families: [
      { husband: 'father', children: ['holder'] },
      { husband: 'holder', wife: isMarried ? 'mary' : undefined },
    ],
  };
}

function findMatch(current: TreeSpec) {
  const previous = buildTree(buildSpec({}));
  const fingerprint = createFingerprint(previous, getPerson(previous, 'holder'));
  const matching = matchFingerprints(new Map([['@old@', fingerprint]]), buildTree(current));
  return runTaskToCompletion(matching).get('@old@')?.xref ?? null;
}

test.each<[string, Edits]>([
  ['a corrected birth date', { birthDate: '10 MAR 1636' }],
  ['a corrected sex', { sex: 'F' }],
  ['a corrected father', { fatherName: 'John /Talbot/' }],
  ['a corrected spelling', { name: 'Tomas /Howard/', birthDate: undefined, isMarried: false }],
  [
    'an added middle name',
    { name: 'Thomas Henry /Howard/', birthDate: undefined, isMarried: false },
  ],
  [
    'a surname corrected for the family',
    { name: 'Thomas /Howarde/', fatherName: 'Henry /Howarde/' },
  ],
  ['another name and the same birth date', { name: 'Tom /Fitzalan/', isMarried: false }],
  ['another name and the same spouse', { name: 'Tom /Fitzalan/', birthDate: undefined }],
])('a stored UID matches a person with %s', (_description, edits) => {
  expect(findMatch(buildSpec(edits))).toBe('@holder@');
});

test.each<[string, Edits]>([
  ['a brother', { name: 'Philip /Howard/', birthDate: '1540' }],
  ['an undated brother', { name: 'Philip /Howard/', birthDate: undefined }],
  ['a twin sister', { name: 'Jane /Howard/', sex: 'F' }],
  ['a namesake with another birth and father', { birthDate: '1561', fatherName: 'John /Howard/' }],
])('a stored UID does not match %s', (_description, edits) => {
  expect(findMatch(buildSpec({ ...edits, isMarried: false }))).toBeNull();
});

test('a stored UID does not match a twin brother while the person is in the file', () => {
  const spec = buildSpec({ name: 'Philip /Howard/', isMarried: false });

  expect(findMatch({ ...spec, people: { ...spec.people, thomas: THOMAS } })).toBeNull();
});

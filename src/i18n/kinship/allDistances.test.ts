import { getLineKinship, type Kinship } from '@/domain/analysis/relationship/kinship';
import type { RelationshipSide } from '@/domain/analysis/relationship/Relationship';
import type { Pedigree, Sex } from '@/domain/model/records';
import { LANGUAGES } from '@/storage/languages';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { loadLocale } from '../loadLocale';

const MAX_DISTANCE = 20;
const LONG_LINE_DISTANCES = [21, 100, 1000];
const SEXES: readonly Sex[] = ['M', 'F', 'U'];
const PEDIGREES: readonly Pedigree[] = ['birth', 'adopted', 'foster', 'step', 'other'];
const MALFORMED_TEXT = /^$|undefined|null|NaN|^ | $| {2}|(?:^|[ (])-?0/;

const DISTANCES = Array.from({ length: MAX_DISTANCE + 1 }, (_, distance) => distance);
const DISTANCE_PAIRS = [
  ...DISTANCES.flatMap((first) => DISTANCES.map((second) => [first, second])),
  ...LONG_LINE_DISTANCES.flatMap((distance) => [
    [distance, 0],
    [0, distance],
  ]),
];

const tree = buildTree({ people: { M: { sex: 'M' }, F: { sex: 'F' }, U: { sex: 'U' } } });

function listKinships(sex: Sex, pedigree: Pedigree, isHalf: boolean): Kinship[] {
  const person = getPerson(tree, sex);

  function buildSide(distance: number): RelationshipSide {
    return { person, spouse: null, line: Array(distance).fill({ person, pedigree }) };
  }

  return DISTANCE_PAIRS.map(([firstDistance, secondDistance]) =>
    getLineKinship({
      first: buildSide(firstDistance),
      second: buildSide(secondDistance),
      commonAncestors: [],
      isHalf: isHalf && firstDistance > 0 && secondDistance > 0,
    }),
  );
}

const ALL_KINSHIPS = SEXES.flatMap((sex) => [
  ...PEDIGREES.flatMap((pedigree) => listKinships(sex, pedigree, false)),
  ...listKinships(sex, 'birth', true),
]);

test.each(LANGUAGES)('every pair of distances has well-formed names in %s', (language) => {
  const formatter = loadLocale(language).kinship;

  const texts = ALL_KINSHIPS.flatMap((kinship) => [
    formatter.formatName([kinship], 'full'),
    formatter.formatPredicate([kinship, kinship], 'compact'),
    formatter.formatYourRelative([kinship]),
  ]);

  expect(texts.filter((text) => MALFORMED_TEXT.test(text))).toEqual([]);
});

// An English name does not state the direction of "removed".
test.each(LANGUAGES.filter((language) => language !== 'en'))(
  'every pair of distances has a distinct name in %s',
  (language) => {
    const formatter = loadLocale(language).kinship;

    const names = listKinships('F', 'birth', false).map((kinship) =>
      formatter.formatName([kinship], 'compact'),
    );

    expect(names.filter((name, index) => names.indexOf(name) !== index)).toEqual([]);
  },
);

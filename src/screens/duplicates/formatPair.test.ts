import type { DuplicatePair, MatchingFact } from '@/domain/analysis/duplicates/DuplicatePair';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatRankReason } from './formatPair';

const tree = buildTree({ people: { jon: {}, john: {} } });
const pair: DuplicatePair = {
  first: getPerson(tree, 'jon'),
  second: getPerson(tree, 'john'),
  nameSimilarity: 0.9,
  score: 90,
  matchingFacts: [],
  contradiction: null,
};

test.each<[MatchingFact[], string]>([
  [[], 'Name only'],
  [['closeBirthYear'], 'Born within 2 years'],
  [['birthPlace', 'closeBirthYear'], 'Same birthplace'],
  [['spouse', 'deathYear', 'child'], 'Same spouse · Same death year'],
])('describes the matching facts %j as "%s"', (matchingFacts, expectedReason) => {
  expect(formatRankReason({ ...pair, matchingFacts })).toBe(expectedReason);
});

test('names the contradiction in place of the matching facts', () => {
  expect(formatRankReason({ ...pair, matchingFacts: ['child'], contradiction: 'spouses' })).toBe(
    'Recorded as a couple',
  );
});

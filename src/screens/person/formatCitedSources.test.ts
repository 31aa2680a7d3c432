import { readPersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatCitedSources } from './formatCitedSources';

function formatSourcesOfAda(lines: string[], familyLines: string[] = []) {
  const tree = buildTree({
    people: { ada: { name: 'Ada /Cole/', lines } },
    families: [{ wife: 'ada', husband: 'tam', lines: familyLines }],
  });
  const ada = getPerson(tree, 'ada');
  return formatCitedSources(ada, runTaskToCompletion(readPersonEvidence(tree, ada)));
}

test('groups the citations of events, families, the person and names by source', () => {
  const sources = formatSourcesOfAda(
    ['2 SOUR @S1@', '1 BIRT', '2 DATE 1880', '2 SOUR @S1@', '1 SOUR @S2@'],
    ['1 MARR', '2 DATE 1904', '2 SOUR @S1@'],
  );

  expect(sources).toMatchObject([
    { sourceKey: '@S1@', citationCount: 3, facts: 'Birth, Marriage, Name' },
    { sourceKey: '@S2@', citationCount: 1, facts: 'The person' },
  ]);
});

test('marks a source that supports only an alternative version', () => {
  const lines = ['1 BIRT', '2 DATE 1880', '1 BIRT', '2 DATE 1885', '2 SOUR @S1@'];

  expect(formatSourcesOfAda(lines)).toMatchObject([{ facts: 'Birth (alternative)' }]);
});

test('keeps different inline sources apart', () => {
  expect(formatSourcesOfAda(['1 SOUR A letter', '1 SOUR A diary'])).toHaveLength(2);
});

import { checkQuality } from '@/domain/analysis/quality/checkQuality';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { activateLanguage } from '@/i18n/i18n';
import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { formatReport } from './formatReport';

function formatReportLines(people: TreeSpec['people'], marriageDate?: string) {
  const tree = buildTree({ people, families: [{ wife: 'Ada', children: ['Tam'], marriageDate }] });
  const report = runTaskToCompletion(checkQuality(tree, 2026_06_15));
  return runTaskToCompletion(formatReport(report, 'Venn.ged')).split('\n');
}

afterEach(() => activateLanguage('en'));

test.each<[string, TreeSpec['people']]>([
  ['- Ada Test: Died 1900, born 1950', { Ada: { birthDate: '1950', deathDate: '1900' } }],
  [
    '- Ada Test: Born May 1800, died June 1921 (age 121)',
    { Ada: { birthDate: 'MAY 1800', deathDate: 'JUN 1921' } },
  ],
  [
    '- Ada Test: Born 1900, child Tam Test born 1908 (age c. 8)',
    { Ada: { birthDate: '1900' }, Tam: { birthDate: '1908' } },
  ],
  [
    '- Ada Test: Born 1900, child Tam Test born 1850',
    { Ada: { birthDate: '1900' }, Tam: { birthDate: '1850' } },
  ],
  [
    '- Tam Test: Born 1905, mother Ada Test died 1900',
    { Ada: { sex: 'F', deathDate: '1900' }, Tam: { birthDate: '1905' } },
  ],
  ['- Ada Test: Death: 3 May 2087', { Ada: { deathDate: '3 MAY 2087' } }],
  [
    '- (No name): No name recorded · 1900–? · child of Ada Test',
    { Tam: { name: null, birthDate: '1900' } },
  ],
])('writes the line "%s"', (expectedLine, people) => {
  expect(formatReportLines(people)).toContain(expectedLine);
});

test('gives the dates of an early marriage', () => {
  const lines = formatReportLines({ Ada: { birthDate: 'MAY 1900' } }, 'JUN 1908');

  expect(lines).toContain('- Ada Test: Born May 1900, married June 1908 (age 8)');
});

test('starts with the file name and lists failed and passed rules', () => {
  const lines = formatReportLines({ Ada: { birthDate: '1950', deathDate: '1900' } });

  expect(lines.slice(0, 6)).toEqual([
    'Data quality of Venn.ged: 1 issue',
    '',
    'Rule 1. Death before birth: 1 issue',
    '- Ada Test: Died 1900, born 1950',
    '',
    'Rule 2. Age at death over 120: Passed',
  ]);
});

test('names the child of a young parent by sex in Spanish', () => {
  activateLanguage('es');

  const lines = formatReportLines({
    Ada: { birthDate: '1900' },
    Tam: { sex: 'M', birthDate: '1850' },
  });

  expect(lines).toContain('- Ada Test: Nacimiento: 1900; nacimiento de su hijo Tam Test: 1850');
});

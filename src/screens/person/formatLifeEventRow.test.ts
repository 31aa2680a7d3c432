import { readEventSummaries } from '@/domain/analysis/person/readEventSummaries';
import { getLifeEvents } from '@/domain/model/lifeEvents';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatLifeEventRow } from './formatLifeEventRow';

function formatRowsOfAda(spec: TreeSpec) {
  const tree = buildTree(spec);
  const ada = getPerson(tree, 'Ada');
  const lifeEvents = getLifeEvents(ada);
  const summaries = runTaskToCompletion(readEventSummaries(tree, lifeEvents));
  return lifeEvents.map((lifeEvent) =>
    formatLifeEventRow(ada, lifeEvent, summaries.get(lifeEvent.event)),
  );
}

function formatLastRow(...lines: string[]) {
  return formatRowsOfAda({ people: { Ada: { lines } } }).at(-1);
}

function formatFamilyRows(...lines: string[]) {
  return formatRowsOfAda({ families: [{ husband: 'Tam', wife: 'Ada', lines }] });
}

test('puts a short value in the title', () => {
  expect(formatLastRow('1 _DCAUSE Pneumonia')?.title).toBe('Cause of death: Pneumonia');
});

test('puts a long value under the title', () => {
  const value = 'Kept the lock at Clun for forty years and then ran the ferry below the weir';

  expect(formatLastRow(`1 OCCU ${value}`)).toMatchObject({ title: 'Occupation', subtitle: value });
});

test.each(['CEME', 'ADDR'])('shows the %s of a burial before its place', (tag) => {
  const row = formatLastRow('1 BURI', '2 DATE 5 JAN 1920', '2 PLAC Clun', `2 ${tag} Oak Hill`);

  expect(row?.subtitle).toBe('5 January 1920 · Oak Hill · Clun');
});

test('omits a cemetery that the place already names', () => {
  expect(formatLastRow('1 BURI', '2 PLAC Oak Hill, Clun', '2 CEME Oak Hill')?.subtitle).toBe(
    'Oak Hill, Clun',
  );
});

test('shows a short note on one line', () => {
  expect(formatLastRow('1 EVEN', '2 NOTE Sailed', '3 CONT twice')?.excerpt).toBe('“Sailed twice”');
});

test('cuts a long note after a word', () => {
  expect(formatLastRow('1 EVEN', `2 NOTE ${'harbour '.repeat(30)}`)?.excerpt).toBe(
    `“${'harbour '.repeat(10).trim()}…”`,
  );
});

test('shows a recorded age without a birth', () => {
  expect(formatLastRow('1 DEAT', '2 DATE 1850', '2 AGE 55y')?.ageCaption).toBe('age 55');
});

test('remarks on a recorded age that the dates contradict', () => {
  const row = formatLastRow('1 BIRT\n2 DATE 3 MAR 1850', '1 CENS\n2 DATE 3 APR 1881\n2 AGE 28y');

  expect(row).toMatchObject({
    ageCaption: 'age 28',
    remarks: ['As recorded; dates give age 31'],
  });
});

test('shows a recorded age in free text as a remark', () => {
  expect(formatLastRow('1 CENS', '2 AGE of full age')?.remarks).toEqual([
    'Recorded age: of full age',
  ]);
});

test("shows the person's own age at a wedding", () => {
  const [row] = formatFamilyRows('1 MARR', '2 HUSB', '3 AGE 30y', '2 WIFE', '3 AGE 24y');

  expect(row?.ageCaption).toBe('age 24');
});

test('lists the other versions of a fact under the preferred one', () => {
  const row = formatLastRow(
    '1 BIRT\n2 DATE 1851',
    '1 BIRT\n2 DATE 1849\n2 _PROOF disproven',
    '1 BIRT\n2 DATE 4 MAY 1846\n2 _PRIM Y',
  );

  expect(row).toMatchObject({
    subtitle: '4 May 1846',
    remarks: ['Also recorded as 1851', 'Disproven: 1849'],
  });
});

test('names the whole place of a version that differs only in its region', () => {
  const row = formatLastRow('1 BIRT\n2 PLAC Newport, Essex', '1 BIRT\n2 PLAC Newport, Wales');

  expect(row?.remarks).toEqual(['Also recorded as Newport, Wales']);
});

test('omits a version that adds nothing', () => {
  const row = formatLastRow('1 BIRT\n2 PLAC Clun', '1 BIRT\n2 DATE 1850\n2 PLAC Clun');

  expect(row?.remarks).toEqual([]);
});

test('names each ceremony of a wedding', () => {
  const rows = formatFamilyRows('1 MARR\n2 TYPE CIVIL', '1 MARR\n2 TYPE RELI');

  expect(rows.map(({ title }) => title)).toEqual([
    'Civil marriage · Tam Test',
    'Religious marriage · Tam Test',
  ]);
});

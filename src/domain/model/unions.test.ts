import { buildTree, getPerson } from '@tests/builders/buildTree';

import { getCoupleStatus, getUnionEvents, getUnionStatus } from './unions';

function buildFamily(lines: string[]) {
  return buildTree({ families: [{ husband: 'tom', wife: 'ann', lines }] }).families[0]!;
}

function splitLines(text: string) {
  return text === '' ? [] : text.split('|');
}

describe('getUnionStatus', () => {
  test.each([
    '',
    '1 MARR Y',
    '1 MARR|2 NOTE Not married in church',
    '1 MARR|2 DATE 1900|2 NOTE Not married',
    '1 MARR|2 TYPE Common law',
    '1 MARR|2 TYPE Other',
    '1 _STAT',
    '1 _STAT MARRIED',
    '1 _STAT Unknown',
    '1 _STAT Separated',
    '1 _MSTAT Unknown',
    '1 _MEND Other',
    '1 _SREL spouse',
    '1 _MARRIED Y',
    '1 _NMR N',
    '1 _CURRENT Y',
    '1 DIV N',
    '1 DIV No',
    '1 DIVF|2 DATE 1900',
    '1 NO DIV',
    '1 MARR|2 DATE 1193|1 EVEN|2 TYPE Dissolved|2 DATE 1195|1 MARR|2 DATE 1200',
    '1 DIV|2 DATE 1900|2 _PROOF disproven',
    '1 NO MARR|2 DATE TO 1900',
    '1 EVEN|2 TYPE MYHERITAGE:REL_UNKNOWN',
    '1 EVEN|2 TYPE Marriage dispensation',
    '1 EVEN|2 TYPE Partners|2 DATE 1970|1 MARR|2 DATE 1975',
    '1 MARR|2 DATE 1880|1 DIV|2 DATE 1885|1 MARR|2 DATE 1890',
    '1 MARR|2 DATE 1880|1 DIV|2 DATE 1885|1 MARR|2 DATE 1885',
    '1 MARR|2 DATE 1890|1 MARR|2 DATE 1880|1 ANUL|2 DATE 1885',
  ])('gives a lasting marriage for "%s"', (text) => {
    const status = getUnionStatus(buildFamily(splitLines(text)));

    expect(status).toEqual({ isMarriage: true, hasEnded: false });
  });

  test.each([
    '1 NO MARR',
    '1 _NMR',
    '1 _NMR Y',
    '1 _MARRIED N',
    '1 _MSTAT Partners',
    '1 _MSTAT Single',
    '1 MARR Y|1 _STAT Never Married',
    '1 _STAT Unmarried Couple',
    '1 _STAT NOT MARRIED',
    '1 _STAT MARRNOTREG',
    '1 _SREL friend',
    '1 _SREL other',
    '1 _ALDFAER_NOREL',
    '1 MARR|2 TYPE not married',
    '1 MARR|2 _STAT Unmarried',
    '1 MARR illegitim',
    '1 MARR|2 DATE (Not married)',
    '1 MARR|2 PLAC Unmarried',
    '1 EVEN|2 TYPE unmarried',
    '1 EVEN|2 TYPE MYHERITAGE:REL_PARTNERS',
    '1 EVEN|2 TYPE MYHERITAGE:REL_OTHER',
  ])('gives a partnership for "%s"', (text) => {
    const status = getUnionStatus(buildFamily(splitLines(text)));

    expect(status).toEqual({ isMarriage: false, hasEnded: false });
  });

  test.each([
    '1 DIV Y',
    '1 ANUL|2 DATE 1885',
    '1 MARR|2 DATE 1885|1 DIV|2 DATE 1885',
    '1 MARR|2 DATE 1880|1 DIV|1 MARR|2 DATE 1890',
    '1 MARR|2 DATE 1880|1 DIV|2 DATE 1885|1 MARR|2 DATE 1890|1 DIV|2 DATE 1895',
    '1 _STAT Divorced',
    '1 _STAT NOTMARR',
    '1 MARR|2 DATE 1880|2 _STAT Annulled',
    '1 _MEND Divorce',
    '1 _SREL Ex-Spouse',
    '1 _CURRENT N',
    '1 EVEN|2 TYPE Marriage declared null and void|2 DATE 1540',
  ])('gives an ended marriage for "%s"', (text) => {
    const status = getUnionStatus(buildFamily(splitLines(text)));

    expect(status).toEqual({ isMarriage: true, hasEnded: true });
  });

  test('gives an ended partnership for unmarried partners who separated', () => {
    const family = buildFamily(['1 _NMR', '1 EVEN', '2 TYPE Separation']);

    expect(getUnionStatus(family)).toEqual({ isMarriage: false, hasEnded: true });
  });
});

describe('the events of an unmarried couple', () => {
  test.each([
    '1 MARR|2 TYPE not married',
    '1 MARR|2 DATE Not married',
    '1 MARR Y|1 _STAT Never Married',
    '1 EVEN|2 TYPE MYHERITAGE:REL_PARTNERS',
  ])('hold nothing for the bare status "%s"', (text) => {
    expect(buildFamily(splitLines(text)).events).toEqual([]);
  });

  test.each([
    '1 MARR|2 DATE 1970|1 _MSTAT Partners',
    '1 EVEN|2 TYPE MYHERITAGE:REL_PARTNERS|2 DATE 1970',
  ])('hold a partnership in place of "%s"', (text) => {
    const events = getUnionEvents(buildFamily(splitLines(text)));

    expect(events).toMatchObject([{ type: '_NMR', typeDescription: null, dateText: '1970' }]);
  });

  test('do not count a bare status in the total of the tree', () => {
    const tree = buildTree({
      families: [{ husband: 'tom', lines: ['1 MARR', '2 TYPE not married'] }],
    });

    expect(tree.eventCount).toBe(0);
  });
});

test('getCoupleStatus gives a lasting marriage for a remarriage in a second family record', () => {
  const tree = buildTree({
    families: [
      { husband: 'tom', wife: 'ann', lines: ['1 DIV Y'] },
      { husband: 'tom', wife: 'ann' },
    ],
  });

  const status = getCoupleStatus(getPerson(tree, 'tom'), getPerson(tree, 'ann'));

  expect(status).toEqual({ isMarriage: true, hasEnded: false });
});

test('getUnionEvents omits an alternative date of the marriage', () => {
  const family = buildFamily(
    splitLines('1 MARR|2 DATE 1880|1 EVEN|2 TYPE Alt. Marriage|2 DATE 1881'),
  );

  expect(getUnionEvents(family)).toMatchObject([{ dateText: '1880' }]);
});

test.each([
  ['an inline', '2 NOTE Never married.'],
  ['a linked', '2 NOTE @N1@'],
])('%s note under an empty MARR can state that the couple did not marry', (_kind, noteLine) => {
  const tree = buildTree({
    families: [{ husband: 'tom', wife: 'ann', lines: ['1 MARR', noteLine] }],
    recordLines: ['0 @N1@ NOTE Not married', '1 CONT They met in 1520.'],
  });

  expect(getUnionStatus(tree.families[0]!).isMarriage).toBe(false);
});

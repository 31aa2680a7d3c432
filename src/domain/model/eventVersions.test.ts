import { buildPerson, buildTree } from '@tests/builders/buildTree';

import { groupEventVersions, hasConflict, isSupersededVersion } from './eventVersions';
import type { GedEvent } from './records';

/** Each of `events` is "TAG|DATE|PLAC|TYPE". */
function createLines(events: string[]) {
  return events.flatMap((event) => {
    const [tag, date = '', place = '', type = ''] = event.split('|');
    return [`1 ${tag}`, `2 DATE ${date}`, `2 PLAC ${place}`, `2 TYPE ${type}`];
  });
}

function buildPersonEvents(...events: string[]) {
  return buildPerson({ lines: createLines(events) }).events;
}

function buildFamilyEvents(...events: string[]) {
  return buildTree({ families: [{ wife: 'ada', lines: createLines(events) }] }).families[0]!.events;
}

function groupDates(events: readonly GedEvent[]) {
  return groupEventVersions(events).map((versions) => versions.map(({ dateText }) => dateText));
}

test('groups all births, with the preferred one first', () => {
  expect(groupDates(buildPersonEvents('BIRT||Clun', 'BIRT|1852', 'BIRT|1900'))).toEqual([
    ['1852', '1900', null],
  ]);
});

test('groups an "Alt. Burial" with the burial, whatever its date and place', () => {
  const events = buildPersonEvents('EVEN|1903|Bath|Alt. Burial', 'BURI|1901|Clun');

  expect(groupDates(events)).toEqual([['1901', '1903']]);
});

test('does not group events that recur', () => {
  expect(groupDates(buildPersonEvents('RESI|1900', 'RESI|1900'))).toHaveLength(2);
});

test.each([
  ['a doubtful year', ['BURI|5 MAY 1910', 'BURI|5 MAY 1911']],
  ['a doubtful place', ['BURI|1910|Clun', 'BURI|1910|Bath']],
  ['a missing date', ['CHR|1850|Clun', 'CHR||Clun']],
])('takes two events with %s for one occurrence', (_name, events) => {
  expect(groupDates(buildPersonEvents(...events))).toHaveLength(1);
});

test.each([
  ['a reburial elsewhere', ['BURI|1832|Clun', 'BURI|1834|Bath']],
  ['a reburial at the end of a range', ['BURI|BET 1090 AND 1545|Clun', 'BURI|1545|Bath']],
  ['a reburial decades later', ['BURI|1832', 'BURI|1941']],
  ['a reburial named as such', ['BURI|1832', 'BURI|1833||Reburial']],
  ['an adult baptism', ['BAPM|1850|Clun', 'BAPM|1875|Clun']],
])('takes %s for a second occurrence', (_name, events) => {
  expect(groupDates(buildPersonEvents(...events))).toHaveLength(2);
});

test.each(['1879', '25 MAY 1881', 'ABT 27 MAY 1880', '25 May 1880'])(
  'takes %s for a version of a wedding on 25 MAY 1880',
  (date) => {
    expect(groupDates(buildFamilyEvents('MARR|25 MAY 1880', `MARR|${date}`))).toHaveLength(1);
  },
);

test.each([
  ['a remarriage', ['MARR|1880', 'DIV|1885', 'MARR|1890']],
  ['a remarriage listed before the divorce', ['MARR|1880', 'MARR|1890', 'DIV|1885']],
  ['a remarriage after an undated divorce', ['MARR|1880', 'DIV', 'MARR|1890']],
  ['a second divorce', ['DIV|1885', 'MARR|1890', 'DIV|1895']],
  ['a civil and a religious ceremony', ['MARR|3 MAY 1880||CIVIL', 'MARR|5 MAY 1880||RELI']],
  ['untyped ceremonies days apart', ['MARR|30 DEC 1880|Clun', 'MARR|2 JAN 1881|Clun']],
  ['ceremonies in two towns', ['MARR|3 MAY 1880|Clun', 'MARR|5 JUN 1880|Bath']],
])('keeps the events of %s apart', (_name, events) => {
  expect(groupDates(buildFamilyEvents(...events))).toHaveLength(events.length);
});

test.each([
  ['BIRT|1852', 'BIRT|1854', true],
  ['BIRT|1852', 'BIRT|ABT 1854', true],
  ['BIRT||Clun', 'BIRT||Ludlow', true],
  ['BIRT||York', 'BIRT||New York', true],
  ['BIRT|3 MAR 1852', 'BIRT|3 March 1852', false],
  ['BIRT|3 MAR 1852', 'BIRT|1852', false],
  ['BIRT|ABT 1852', 'BIRT|3 MAR 1852', false],
  ['BIRT|BEF 1853', 'BIRT|1852', false],
  ['BIRT|1852', 'BIRT||Clun', false],
  ['BIRT||Clun, England', 'BIRT||clun,Shropshire,,England', false],
  ['BIRT||Köln', 'BIRT||Koln', false],
])('"%s" and "%s" conflict: %s', (first, second, expected) => {
  expect(hasConflict(buildPersonEvents(first, second))).toBe(expected);
});

test('supersedes every version but the preferred one', () => {
  expect(buildPersonEvents('BIRT|1852', 'BIRT|1854').map(isSupersededVersion)).toEqual([
    false,
    true,
  ]);
});

import { buildPerson, buildTree } from '@tests/builders/buildTree';

function parseEvents(...lines: string[]) {
  return buildPerson({ lines }).events.map(({ type, typeDescription, value, dateText, place }) => ({
    type,
    typeDescription,
    value,
    dateText,
    place,
  }));
}

test('reads the date and the place', () => {
  expect(parseEvents('1 BIRT', '2 DATE 3 MAR 1702', '2 PLAC Clun ')).toEqual([
    { type: 'BIRT', typeDescription: null, value: null, dateText: '3 MAR 1702', place: 'Clun' },
  ]);
});

test('lists several births in file order', () => {
  expect(parseEvents('1 BIRT', '2 DATE 1704', '1 BIRT', '2 DATE 1702')).toMatchObject([
    { dateText: '1704' },
    { dateText: '1702' },
  ]);
});

test('reads an attribute with its value', () => {
  expect(parseEvents('1 OCCU Black', '2 CONC smith')).toMatchObject([
    { type: 'OCCU', value: 'Blacksmith' },
  ]);
});

test('reads the TYPE of a generic event', () => {
  expect(parseEvents('1 EVEN', '2 TYPE Voyage')).toMatchObject([{ typeDescription: 'Voyage' }]);
});

test('drops the assertion Y from the value', () => {
  expect(parseEvents('1 DEAT Y')).toMatchObject([{ type: 'DEAT', value: null }]);
});

test('reads an unknown tag with a date as an event', () => {
  expect(parseEvents('1 _VOYAGE', '2 DATE 1917')).toMatchObject([
    { type: '_VOYAGE', dateText: '1917' },
  ]);
});

test('ignores the date of a citation', () => {
  expect(parseEvents('1 BIRT', '2 SOUR Register', '3 DATA', '4 DATE 1990')).toMatchObject([
    { dateText: null },
  ]);
});

test('leaves an event with an empty DATE undated', () => {
  expect(parseEvents('1 BIRT', '2 DATE ')).toMatchObject([{ dateText: null }]);
});

test('keeps the PHRASE of an empty DATE', () => {
  expect(parseEvents('1 DEAT', '2 DATE', '3 PHRASE in infancy')).toMatchObject([
    { dateText: '(in infancy)' },
  ]);
});

test.each([
  '1 NO DIV\n2 DATE FROM 1700 TO 1800',
  '1 DEAT N',
  '1 CHAN\n2 DATE 1 JAN 2020',
  '1 CREA\n2 DATE 1 JAN 2020',
  '1 _CREA\n2 DATE 1 JAN 2020',
  '1 _TODO\n2 DATE 1 JAN 2020',
  '1 _UPD 1 JAN 2020',
  '1 _UID 0123456789ABCDEF',
  '1 _COLOR 3',
])('makes no event of %j', (lines) => {
  expect(parseEvents(lines)).toEqual([]);
});

test('counts the events of people and families', () => {
  const tree = buildTree({
    people: { tam: { birthDate: '1702' } },
    families: [{ husband: 'tam', marriageDate: '1730' }],
  });

  expect(tree.eventCount).toBe(2);
});

test.each([
  ['1 _INTE', 'BURI'],
  ['1 _FNRL', 'FUNERAL'],
  ['1 _HEIG 180 cm', 'HEIGHT'],
  ['1 EVEN\n2 TYPE MilitaryService', 'MILITARY_SERVICE'],
  ['1 EVEN\n2 TYPE _MILT', 'MILITARY_SERVICE'],
  ['1 _ATTR\n2 TYPE Occupation', 'OCCU'],
  ['1 EVEN\n2 TYPE Alt. Birth', 'BIRT'],
])('reads the undated %j as %s', (lines, type) => {
  expect(parseEvents(lines)).toMatchObject([{ type }]);
});

test.each([
  '1 DEAT',
  '1 DEAT\n2 DATE\n2 _UID 0123',
  '1 DEAT Living',
  '1 DEAT\n2 DATE Living 1348',
  '1 DEAT\n2 PLAC Private',
  '1 DEAT\n2 PLAC , , ,',
  '1 DEAT Y\n2 DATE Living',
  '1 DEAT\n2 DATE (Private)\n2 PLAC Clun',
  '1 BURI\n2 DATE Private',
])('makes no event of the placeholder %j', (lines) => {
  expect(parseEvents(lines)).toEqual([]);
});

test('keeps an undated death that has a note', () => {
  expect(parseEvents('1 DEAT', '2 NOTE Lost at sea')).toMatchObject([{ type: 'DEAT' }]);
});

import { createResidences, locateTestPlaces } from '@tests/support/locateTestPlaces';

const LUDLOW = 'Ludlow, England';
const IN_LUDLOW = createResidences(LUDLOW);
const TOWN_CHOICE = {
  kind: 'town',
  town: { fullName: 'Clun', latitude: 1, longitude: 2 },
} as const;

function createMap(level: number, latitude = 'S10.5', longitude = 'W20.25') {
  return [`${level} MAP`, `${level + 1} LATI ${latitude}`, `${level + 1} LONG ${longitude}`];
}

test.each([
  ['MAP', createMap(3)],
  ['signed numbers with a decimal comma', createMap(3, '-10,5', '-20,25')],
  ['a _LOC record', ['3 _LOC @L1@', '0 @L1@ _LOC', ...createMap(1)]],
  ['a _PLAC record', [`0 @P1@ _PLAC ${LUDLOW}`, ...createMap(1)]],
  ['a _PLAC record without an xref', [`0 _PLAC ${LUDLOW}`, ...createMap(1)]],
  ['a _PLAC_DEFN record', ['0 _PLAC_DEFN', `1 PLAC ${LUDLOW}`, ...createMap(2)]],
])('prefers the coordinates in %s', (_, lines) => {
  expect(locateTestPlaces([...IN_LUDLOW, ...lines]).getLocation(LUDLOW)).toMatchObject({
    latitude: -10.5,
    longitude: -20.25,
    precision: 'file',
  });
});

test.each([
  ['N0', 'E0'],
  ['N95', 'E10'],
  ['unknown', 'E10'],
])('ignores the coordinates %s, %s', (latitude, longitude) => {
  const { getLocation } = locateTestPlaces([...IN_LUDLOW, ...createMap(3, latitude, longitude)]);

  expect(getLocation(LUDLOW)?.precision).toBe('town');
});

test('keeps the coordinates of each event at places of one name', () => {
  const lines = [...IN_LUDLOW, ...createMap(3, 'N1'), ...IN_LUDLOW, ...createMap(3, 'N2')];

  const { events, getEventLocation } = locateTestPlaces(lines);

  expect(events.map((event) => getEventLocation(event)?.latitude)).toEqual([1, 2]);
});

test('prefers a chosen town to the coordinates in the file', () => {
  const lines = [...IN_LUDLOW, ...createMap(3)];

  const { getLocation } = locateTestPlaces(lines, { 'ludlow, england': TOWN_CHOICE });

  expect(getLocation(LUDLOW)).toMatchObject({ latitude: 1, isChosen: true });
});

test('lists a place with a removed pin as unplaced', () => {
  const locations = locateTestPlaces(IN_LUDLOW, { 'ludlow, england': { kind: 'removed' } });

  expect(locations.unplacedPlaces.map(({ fullName }) => fullName)).toEqual([LUDLOW]);
});

test('moves a building with the town that contains it', () => {
  const name = `The Old Forge, ${LUDLOW}`;

  const { getName } = locateTestPlaces(createResidences(name), { 'ludlow, england': TOWN_CHOICE });

  expect(getName(name)).toBe('Clun');
});

test('keeps a town when the pin of its country is removed', () => {
  const { getLocation } = locateTestPlaces(IN_LUDLOW, { england: { kind: 'removed' } });

  expect(getLocation(LUDLOW)?.precision).toBe('town');
});

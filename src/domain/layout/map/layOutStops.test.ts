import { layOutStops } from './layOutStops';

const VIEWPORT = { width: 350, height: 160 };

function buildStop(name: string, latitude: number, longitude: number) {
  return { name, location: { latitude, longitude, precision: 'town', isChosen: false } } as const;
}

const LUDLOW = buildStop('Ludlow', 52.4, -2.7);
const LYON = buildStop('Lyon', 45.8, 4.8);

test('stops are numbered in order', () => {
  expect(layOutStops([LUDLOW, LYON], VIEWPORT).pins.map(({ text }) => text)).toEqual(['1', '2']);
});

test('a single stop has no number', () => {
  expect(layOutStops([LUDLOW], VIEWPORT).pins).toMatchObject([{ text: '' }]);
});

test('a return to an earlier stop shares its pin', () => {
  expect(layOutStops([LUDLOW, LYON, LUDLOW], VIEWPORT).pins.map(({ text }) => text)).toEqual([
    '1+',
    '2',
  ]);
});

test('a return to an earlier stop has its own arc', () => {
  expect(layOutStops([LUDLOW, LYON, LUDLOW], VIEWPORT).arcs).toHaveLength(2);
});

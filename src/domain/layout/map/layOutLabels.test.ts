import { layOutLabels } from './layOutLabels';

const POSE = { x: 0, y: 0, scale: 1 };
const VIEWPORT = { width: 400, height: 400 };

function buildPin(x: number) {
  return {
    key: String(x),
    point: { x, y: 0 },
    name: 'Ludlow',
    text: '1',
    diameter: 20,
    isApproximate: false,
  };
}

test('a name goes to the left of its pin when another pin is on the right', () => {
  expect(layOutLabels([buildPin(0), buildPin(45)], [], POSE, VIEWPORT).sides).toEqual([
    'left',
    'right',
  ]);
});

test('a name goes to the left of its pin at the right edge', () => {
  expect(layOutLabels([buildPin(180)], [], POSE, VIEWPORT).sides).toEqual(['left']);
});

test('a name without space on either side goes below its pin', () => {
  expect(layOutLabels([0, -45, 45].map(buildPin), [], POSE, VIEWPORT).sides[0]).toBe('below');
});

test('a town under a pin is left out', () => {
  const towns = [
    { name: 'Ludlow', point: { x: 2, y: 0 } },
    { name: 'Hereford', point: { x: 0, y: 90 } },
  ];

  expect(layOutLabels([buildPin(0)], towns, POSE, VIEWPORT).towns).toMatchObject([
    { name: 'Hereford' },
  ]);
});

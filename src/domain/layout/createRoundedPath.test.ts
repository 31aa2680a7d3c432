import { createRoundedPath } from './createRoundedPath';

test('rounds a corner', () => {
  const path = createRoundedPath([
    { x: 0, y: 0 },
    { x: 0, y: 20 },
    { x: 30, y: 20 },
  ]);

  expect(path).toBe('M0.0,0.0L0.0,12.0Q0.0,20.0 8.0,20.0L30.0,20.0');
});

test('draws a straight line through a repeated point', () => {
  const path = createRoundedPath([
    { x: 0, y: 0 },
    { x: 0, y: 0 },
    { x: 0, y: 20 },
  ]);

  expect(path).toBe('M0.0,0.0L0.0,0.0L0.0,20.0');
});

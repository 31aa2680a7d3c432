import { createBounds, ORIGIN } from '@/domain/model/geometry';

import { choosePageLayout } from './choosePageLayout';

function chooseLayout(width: number, height: number) {
  return choosePageLayout({ bounds: createBounds(ORIGIN, { width, height }), minScale: 0.5 });
}

test('puts a broad chart on A4 in landscape', () => {
  expect(chooseLayout(1000, 400)).toMatchObject({ width: 842, height: 595 });
});

test('puts a tall chart on A4 in portrait', () => {
  expect(chooseLayout(400, 1000)).toMatchObject({ width: 595, height: 842 });
});

test('widens the page instead of shrinking a chart below its smallest scale', () => {
  expect(chooseLayout(8000, 700)).toEqual({ width: 4072, height: 595, scale: 0.5 });
});

test('limits the enlargement of a small chart', () => {
  expect(chooseLayout(84, 88)?.scale).toBe(1);
});

test('refuses a chart that exceeds the largest PDF page', () => {
  expect(chooseLayout(30_000, 700)).toBeNull();
});

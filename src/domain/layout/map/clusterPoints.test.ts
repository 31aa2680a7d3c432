import { clusterPoints } from './clusterPoints';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function clusterPositions(positions: number[]) {
  const items = positions.map((x) => ({ point: { x, y: 0 } }));
  return runTaskToCompletion(clusterPoints(items, 10)).map((group) =>
    group.map(({ point }) => point.x),
  );
}

test('points within the radius are merged across a grid line', () => {
  expect(clusterPositions([-1, 1])).toEqual([[-1, 1]]);
});

test('points beyond the radius stay apart', () => {
  expect(clusterPositions([0, 11])).toEqual([[0], [11]]);
});

test('a point joins the nearer of two groups', () => {
  expect(clusterPositions([0, 12, 8])).toEqual([[0], [12, 8]]);
});

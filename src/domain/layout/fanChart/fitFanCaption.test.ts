import { LINE_HEIGHT_RATIO } from '../fitCaption';
import { FAN_GENERATION_COUNTS } from './FanChart';
import { getFanSegments } from './fanSegments';
import { fitFanCaption } from './fitFanCaption';

const CAPTION = {
  givenName: 'Ann',
  surname: 'Pryce',
  isSurnameFirst: false,
  lifeSpan: '1817–1883',
};
const LABEL_BOXES = FAN_GENERATION_COUNTS.flatMap(getFanSegments).map(
  (segment) => segment.labelBox,
);

test.each([
  [0.3, []],
  [1, ['Ann']],
  [1.5, ['Ann', 'Pryce']],
  [2, ['Ann', 'Pryce', '1817–1883']],
])('at scale %f a label reads %j', (scale, expectedTexts) => {
  const lines = fitFanCaption(CAPTION, { width: 38, height: 29 }, scale);

  expect(lines.map((line) => line.text)).toEqual(expectedTexts);
});

test('every segment of every fan has all three lines at scale 3', () => {
  const lineCounts = LABEL_BOXES.map((labelBox) => fitFanCaption(CAPTION, labelBox, 3).length);

  expect(new Set(lineCounts)).toEqual(new Set([3]));
});

test.each([0.3, 0.6, 1, 2, 3])('the lines fit the height of their box at scale %f', (scale) => {
  const overflows = LABEL_BOXES.map((labelBox) => {
    const lines = fitFanCaption(CAPTION, labelBox, scale);
    return (
      lines.reduce((sum, line) => sum + line.fontSize * LINE_HEIGHT_RATIO, 0) - labelBox.height
    );
  });

  expect(Math.max(...overflows)).toBeLessThan(1e-9);
});

import { mixColors } from './colors';

test('mixes each channel by the ratio', () => {
  expect(mixColors('#FF0010', '#0080F0', 0.25)).toBe('#4060b8');
});

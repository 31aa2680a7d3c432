import { ORIGIN } from '@/domain/model/geometry';

import { simplifyLayer } from './simplifyLayer';
import { drawLines } from '../text/drawLines';
import { createParagraph } from '../text/Paragraph';

const LAYER = {
  shapes: drawLines(Array(100).fill(createParagraph('body', 'Ada')), ORIGIN, 'start'),
  scale: 1,
  offset: ORIGIN,
};

test('keeps text that is large enough to see', () => {
  expect(simplifyLayer(LAYER, 0.4)).toEqual(LAYER);
});

test('turns smaller text into one path', () => {
  expect(simplifyLayer(LAYER, 0.1).shapes).toMatchObject([{ kind: 'path' }]);
});

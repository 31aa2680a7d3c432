import * as fc from 'fast-check';

import { measureHeight } from './drawLines';
import { fitLabel } from './fitLabel';
import { measureText } from './measureText';
import { createParagraph } from './Paragraph';

const BOX = { width: 80, height: 30 };

function fitNames(...names: string[]) {
  const variants = names.map((name) => [createParagraph('name', name, 12)]);
  return fitLabel(variants, BOX, 9);
}

test('wraps a name at a space or a hyphen', () => {
  expect(fitNames('Ada Saxe-Meiningen').map(({ text }) => text)).toEqual([
    'Ada Saxe-',
    'Meiningen',
  ]);
});

test('takes the next variant instead of going below minFontSize', () => {
  expect(fitNames('Wilhelmina '.repeat(5), 'Ada')).toMatchObject([{ text: 'Ada', fontSize: 12 }]);
});

test('the lines of any text fit the box', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (text) => {
      const lines = fitNames(text);
      return (
        measureHeight(lines) <= BOX.height && lines.every((line) => measureText(line) <= BOX.width)
      );
    }),
  );
});

test('the lines of any text keep all of its characters', async () => {
  await fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200, size: 'max' }), (text) => {
      const fittedText = fitNames(text)
        .map((line) => line.text)
        .join('');
      expect(fittedText.replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});

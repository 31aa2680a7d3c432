import { measureText } from './measureText';
import { createParagraph } from './Paragraph';
import { wrapText } from './wrapText';

test('does not break a line at a narrow no-break space', () => {
  const maxWidth = measureText(createParagraph('body', 'Total 12'));

  const lines = wrapText([createParagraph('body', 'Total 12\u202f345')], maxWidth);

  expect(lines.map(({ text }) => text)).toEqual(['Total', '12\u00a0345']);
});

import { createMatchExcerpt } from './createMatchExcerpt';

const FILLER = 'one two three four five six seven eight nine ten ';

test('keeps a short text whole, on one line', () => {
  expect(createMatchExcerpt('Joined the\nmarch', 'march')).toBe('Joined the march');
});

test('cuts whole words on both sides of a match deep in a long text', () => {
  const text = `${FILLER.repeat(50)}Marché ${FILLER.repeat(50)}`;

  expect(createMatchExcerpt(text, 'marche')).toBe(
    '…seven eight nine ten Marché one two three four five six seven eight…',
  );
});

test('has no leading ellipsis for a match at the start', () => {
  expect(createMatchExcerpt(`March ${FILLER.repeat(3)}`, 'march')).toMatch(/^March .*…$/);
});

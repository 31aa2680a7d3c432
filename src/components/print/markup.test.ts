import { createElement } from './markup';

test('escapes text', () => {
  expect(createElement('text', {}, ['</text><b>&']).html).toBe(
    '<text>&lt;/text&gt;&lt;b&gt;&amp;</text>',
  );
});

test('escapes attribute values', () => {
  expect(createElement('g', { id: '" onload="' }).html).toBe('<g id="&quot; onload=&quot;"></g>');
});

test('writes attribute names in their SVG spelling', () => {
  expect(createElement('svg', { viewBox: '0 0 1 1', strokeWidth: 2 }).html).toBe(
    '<svg viewBox="0 0 1 1" stroke-width="2"></svg>',
  );
});

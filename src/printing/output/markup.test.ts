import { createElement, serializeElement } from './markup';

test('escapes text', () => {
  expect(serializeElement(createElement('text', {}, ['</text><b>&']))).toBe(
    '<text>&lt;/text&gt;&lt;b&gt;&amp;</text>',
  );
});

test('escapes attribute values', () => {
  expect(serializeElement(createElement('g', { id: '" onload="' }))).toBe(
    '<g id="&quot; onload=&quot;"></g>',
  );
});

test('writes attribute names in their SVG spelling', () => {
  expect(serializeElement(createElement('svg', { viewBox: '0 0 1 1', strokeWidth: 2 }))).toBe(
    '<svg viewBox="0 0 1 1" stroke-width="2"></svg>',
  );
});

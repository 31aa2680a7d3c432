import { convertToPlainText } from './convertToPlainText';

test.each([
  ['<p>One</p>\n<p>Two</p>', 'One\n\nTwo'],
  ['One<br>Two<BR />Three', 'One\nTwo\nThree'],
  ['One&amp;lt;br&amp;gt;Two', 'One\nTwo'],
  ['<span style="color: red">A <b>smith</b></span>', 'A smith'],
  ['<ul><li>One</li><li>Two</li></ul>', 'One\nTwo'],
  ['<tr><td>Age</td><td>40</td></tr>', 'Age 40'],
  ['See <a href="https://example.org/1">the will</a>', 'See the will (https://example.org/1)'],
  ['<a href="https://example.org">https://example.org</a>', 'https://example.org'],
  ['Ren&eacute;e &amp; Tam&#8217;s son', 'Renée & Tam’s son'],
])('converts %j', (value, expectedText) => {
  expect(convertToPlainText(value)).toBe(expectedText);
});

test.each([
  'Born <1850> in <Clun>',
  'Tam <tam@example.org>',
  'Had <a son>',
  'Age < 12 and > 5',
  'https://example.org/?id=1&copy=2',
  'Name    Age\n  Tam   40',
])('leaves %j unchanged', (value) => {
  expect(convertToPlainText(value)).toBe(value);
});

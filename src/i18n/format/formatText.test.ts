import { activateLanguage } from '../i18n';
import { formatList, formatPercentage, formatPersonNames, formatShortPlace } from './formatText';

afterEach(() => activateLanguage('en'));

test.each([
  ['Ludlow, Shropshire, England', 'Ludlow'],
  [', , England', 'England'],
  ['杭州，浙江', '杭州'],
  [null, null],
])('shortens the place %j to %j', (place, expectedText) => {
  expect(formatShortPlace(place)).toBe(expectedText);
});

test.each([
  [[], ''],
  [['Ada', ''], 'Ada'],
  [['Ada', 'Tam'], 'Ada and Tam'],
  [['Ada', 'Tam', 'Orla'], 'Ada, Tam and Orla'],
])('formats the list %j as "%s"', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

test('joins a Spanish list with "e" before a name that starts with I', () => {
  activateLanguage('es');

  expect(formatList(['Ana', 'Luis', 'Isabel'])).toBe('Ana, Luis e Isabel');
});

test('rounds a ratio to a whole percentage', () => {
  expect(formatPercentage(0.426)).toBe('43%');
});

test('names that hold a comma stay distinguishable in a list', () => {
  const people = [{ fullName: 'Anne, Princess Royal' }, { fullName: 'Ada Cole' }];

  expect(formatPersonNames(people)).toBe('Anne, Princess Royal · Ada Cole');
});

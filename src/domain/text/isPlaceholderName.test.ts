import { isPlaceholderName } from './isPlaceholderName';

test.each([
  ['', ''],
  ['?', 'Venn'],
  ['Unknown', ''],
  ['', 'Unknown'],
  ['', '_____'],
  ['N. N.', 'Venn'],
  ['Dau._2', ''],
  ['Son (stillborn)', 'Venn'],
  ['Неизвестная', 'Веннова'],
])('treats "%s /%s/" as a placeholder', (givenName, surname) => {
  expect(isPlaceholderName({ givenName, surname })).toBe(true);
});

test.each([
  ['Orla', ''],
  ['', 'Venn'],
  ['Orla', 'Unknown'],
  ['Hannah', 'Child'],
  ['Margaret (??)', ''],
  ['Sonia', 'Livingston'],
  ['淑兰', '文'],
])('treats "%s /%s/" as a real name', (givenName, surname) => {
  expect(isPlaceholderName({ givenName, surname })).toBe(false);
});

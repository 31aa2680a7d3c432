import { buildPerson } from '@tests/builders/buildTree';

import { getInitials } from './getInitials';

test.each([
  ['Émile /Marchand/', 'ÉM'],
  ['/Wen/ Shulan', 'WS'],
  ['"Tam" /Venn/', 'TV'],
  ['Иван /Веннов/', 'ИВ'],
  ['Orla', 'O'],
  ['? //', ''],
])('the initials of %s are "%s"', (name, expectedInitials) => {
  expect(getInitials(buildPerson({ name }))).toBe(expectedInitials);
});

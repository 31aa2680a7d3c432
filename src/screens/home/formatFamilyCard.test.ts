import { buildTree } from '@tests/builders/buildTree';

import { formatContinueLabel, formatFamilyName } from './formatFamilyCard';

test.each([
  ['Ashby', 'Ashby family'],
  ['', 'Royals'],
  ['Unknown', 'Royals'],
  ['?', 'Royals'],
])('the surname "%s" in Royals.ged gives the title "%s"', (surname, expectedTitle) => {
  expect(formatFamilyName(surname, 'Royals.ged')).toBe(expectedTitle);
});

test.each([
  ['Mary Ann /Cole/', 'Continue with Mary Ann'],
  ['Alexandrina Victoria /Hanover/', 'Continue with Alexandrina'],
  [null, 'Continue with the tree'],
])('the name %j gives the label "%s"', (name, expectedLabel) => {
  expect(formatContinueLabel(buildTree({ people: { ada: { name } } }).people[0])).toBe(
    expectedLabel,
  );
});

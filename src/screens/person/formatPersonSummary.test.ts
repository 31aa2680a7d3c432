import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatPersonSummary } from './formatPersonSummary';

function formatSummaryOfAda(spec: TreeSpec) {
  const tree = buildTree(spec);
  return formatPersonSummary(tree, getPerson(tree, 'ada'));
}

test('holds the name, the life span, the events and the closest relatives', () => {
  const summary = formatSummaryOfAda({
    people: {
      ada: { name: 'Ada /Cole/', birthDate: '3 MAR 1880', birthPlace: 'Clun', deathDate: '1950' },
      father: { name: 'Hugh /Cole/' },
      husband: { name: 'John /Smith/' },
      child: { name: 'Bea /Smith/' },
    },
    families: [
      { husband: 'father', children: ['ada'] },
      { husband: 'husband', wife: 'ada', children: ['child'], marriageDate: '1904' },
    ],
  });

  expect(summary.split('\n\n')).toEqual([
    'Ada Cole\n1880–1950',
    'Life events\n• Birth · 3 March 1880 · Clun\n• Married John Smith · 1904\n• Death · 1950',
    'Parents\n• Hugh Cole',
    'Spouses\n• John Smith',
    'Children\n• Bea Smith',
  ]);
});

test('names the role of a parent who is not a birth parent', () => {
  const summary = formatSummaryOfAda({
    people: { ada: { lines: ['1 FAMC @F1@', '2 PEDI adopted'] }, hugh: { name: 'Hugh', sex: 'M' } },
    families: [{ husband: 'hugh' }],
  });

  expect(summary).toContain('• Hugh · Adoptive father');
});

test.each([
  ['Dentist, tel. 0113 555 0101', 'Dentist'],
  ['Dentist (ada@@example.org) in Clun', 'Dentist in Clun'],
])('omits the contact detail inside the value "%s"', (value, expectedValue) => {
  const summary = formatSummaryOfAda({ people: { ada: { lines: [`1 OCCU ${value}`] } } });

  expect(summary.split('\n').at(-1)).toBe(`• Occupation: ${expectedValue}`);
});

test.each([
  ['a confidential birth', ['1 BIRT', '2 DATE 1880', '2 RESN confidential']],
  ['a social security number', ['1 SSN 078-05-1120']],
  ['an identity number', ['1 IDNO 4455', '2 TYPE Passport']],
  ['a social security number written as a generic fact', ['1 FACT 078-05-1120', '2 TYPE SSN']],
  ['a confidential fact', ['1 OCCU Spy', '2 RESN confidential']],
  ['a note of the file', ['1 NOTE Kept bees']],
])('omits %s', (_description, lines) => {
  expect(formatSummaryOfAda({ people: { ada: { name: 'Ada /Cole/', lines } } })).toBe('Ada Cole');
});

test('marks an unmarried partner', () => {
  const summary = formatSummaryOfAda({
    families: [{ husband: 'tom', wife: 'ada', lines: ['1 MARR', '2 TYPE not married'] }],
  });

  expect(summary).toMatch(/^ada Test\n\nSpouses and partners\n• tom Test.*Partner$/);
});

test('omits an e-mail address in the name of a relative', () => {
  const summary = formatSummaryOfAda({
    people: { child: { name: 'Bea /Smith/ bea@@example.org' } },
    families: [{ wife: 'ada', children: ['child'] }],
  });

  expect(summary).not.toContain('example');
});

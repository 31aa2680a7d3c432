import { findUpcomingAnniversaries } from '@/domain/analysis/anniversaries/findAnniversaries';
import { createEveryoneMembers } from '@/domain/analysis/scope/ScopeMembers';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { activateLanguage } from '../i18n';
import { formatUpcomingAnniversary } from './formatAnniversary';

const THURSDAY_KEY = 2027_02_25;

function formatFirst(spec: TreeSpec) {
  const tree = buildTree(spec);
  const task = findUpcomingAnniversaries(tree, createEveryoneMembers(tree), THURSDAY_KEY);
  return formatUpcomingAnniversary(runTaskToCompletion(task)[0], THURSDAY_KEY);
}

afterEach(() => activateLanguage('en'));

test.each<[string, TreeSpec]>([
  ['Ada Test’s 66th birthday', { people: { Ada: { birthDate: '9 MAY 1961' } } }],
  ['Ada Test, born 210 years ago', { people: { Ada: { birthDate: '9 MAY 1817' } } }],
  ['Ada Test, died 1 year ago', { people: { Ada: { deathDate: '9 MAY 2026' } } }],
  ['Ada Test was born', { people: { Ada: { birthDate: '9 MAY' } } }],
  ['Ada Test, married 100 years ago', { families: [{ wife: 'Ada', marriageDate: '9 MAY 1927' }] }],
  [
    'Tam Test and Ada Test, married 100 years ago',
    { families: [{ husband: 'Tam', wife: 'Ada', marriageDate: '9 MAY 1927' }] },
  ],
  [
    'Tam Test and Ada Test’s 42nd wedding anniversary',
    { families: [{ husband: 'Tam', wife: 'Ada', marriageDate: '9 MAY 1985' }] },
  ],
])('gives the title "%s"', (expectedTitle, spec) => {
  expect(formatFirst(spec).title.replaceAll('\u00a0', ' ')).toBe(expectedTitle);
});

test.each([
  ['25 FEB 1904', 'Today'],
  ['26 FEB 1904', 'Tomorrow'],
  ['29 FEB 1904', '29 February'],
  ['3 MAR 1904', 'Wednesday'],
  ['4 MAR 1904', '4 March'],
])('on Thursday 25 February, the day of "%s" is "%s"', (birthDate, expectedDay) => {
  expect(formatFirst({ people: { ada: { birthDate } } }).details).toBe(expectedDay);
});

test.each([
  ['9 MAY 2006', '21.er cumpleaños de Ada Test'],
  ['9 MAY 1961', '66.º cumpleaños de Ada Test'],
])('gives a birth on %s the Spanish title "%s"', (birthDate, expectedTitle) => {
  activateLanguage('es');

  expect(formatFirst({ people: { Ada: { birthDate } } }).title).toBe(expectedTitle);
});

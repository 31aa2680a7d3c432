import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { hasConflictingDates } from './hasConflictingDates';

const ada = { sex: 'F', birthDate: '1961' };

test.each<[string, TreeSpec]>([
  ['a baptism before the birth', { people: { ada: { ...ada, lines: ['1 CHR', '2 DATE 1861'] } } }],
  [
    'a burial before the death',
    { people: { ada: { deathDate: '1985', lines: ['1 BURI', '2 DATE 1885'] } } },
  ],
  [
    'a marriage before the birth',
    { people: { ada }, families: [{ wife: 'ada', marriageDate: '1885' }] },
  ],
  [
    'an older child',
    { people: { ada, ben: { birthDate: '1890' } }, families: [{ wife: 'ada', children: ['ben'] }] },
  ],
  [
    'a parent who died long before',
    {
      people: { ada, ben: { deathDate: '1890' } },
      families: [{ husband: 'ben', children: ['ada'] }],
    },
  ],
])('detects %s', (_description, spec) => {
  expect(hasConflictingDates(getPerson(buildTree(spec), 'ada'))).toBe(true);
});

test('ignores a conflict between a child and the other parent', () => {
  const tree = buildTree({
    people: { ada, ben: { birthDate: '1990' }, tam: { birthDate: '1989' } },
    families: [{ husband: 'tam', wife: 'ada', children: ['ben'] }],
  });

  expect(hasConflictingDates(getPerson(tree, 'ada'))).toBe(false);
});

import { describePerson } from '@/domain/analysis/comparison/describePerson';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatFactComparisons } from './formatFactComparisons';

test('compares only the facts that at least one person has', () => {
  const tree = buildTree({
    people: {
      jon: { birthDate: 'ABT 1880', birthPlace: 'Ludlow, England' },
      john: { birthDate: '1881' },
    },
    families: [{ husband: 'john', children: ['Ada', 'Hugh', 'Orla', 'Tam'] }],
  });
  const [jon, john] = ['jon', 'john'].map((id) => describePerson(getPerson(tree, id)));

  expect(formatFactComparisons(jon, john, 2)).toEqual([
    { label: 'Born', firstValue: 'c. 1880', secondValue: '1881' },
    { label: 'Place', firstValue: 'Ludlow', secondValue: '' },
    { label: 'Children', firstValue: '', secondValue: 'Ada Test\nHugh Test\n+2 more' },
  ]);
});

import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { formatNodeLabel } from './formatNodeLabel';

const tree = buildTree({
  people: {
    Tom: { sex: 'M', birthDate: '1875', deathDate: '1948' },
    Sam: { sex: 'M', birthDate: '1848' },
    Ann: { sex: 'F' },
    Hal: { sex: 'M' },
    Ivy: { sex: 'F' },
    Mia: { sex: 'F', lines: ['1 FAMC @F1@', '2 PEDI adopted'] },
    Ben: { sex: 'M' },
  },
  families: [
    { wife: 'Eve', children: ['Mia'] },
    { wife: 'Mia', children: ['Ben'] },
    { husband: 'Tom', wife: 'Sue', children: ['Eve'] },
    { husband: 'Tom', wife: 'Joy', children: ['Hal'] },
    { husband: 'Hal', wife: 'Ivy' },
    { husband: 'Sam', children: ['Tom'] },
    { wife: 'Ann', children: ['Sam'] },
  ],
});
const { nodes, focusPerson } = layOutFamilyChart(getPerson(tree, 'Eve'));

test.each([
  'Eve Test, center of the tree',
  'Tom Test, father, 1875 to 1948',
  'Sam Test, grandfather, 1848 to unknown',
  'Ann Test, great-grandmother',
  'Hal Test, half-brother',
  'Ivy Test, wife of Hal Test',
  'Mia Test, adopted daughter',
  'Ben Test, son of Mia Test',
])('labels a node "%s"', (expectedLabel) => {
  expect(nodes.map((node) => formatNodeLabel(node, focusPerson))).toContain(expectedLabel);
});

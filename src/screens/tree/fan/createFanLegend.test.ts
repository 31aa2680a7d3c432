import { findSourcedXrefs } from '@/domain/analysis/evidence/findSourcedXrefs';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import type { FanColorMode } from '@/storage/treeOptions';
import { buildPedigreeFamilies } from '@tests/builders/buildPedigreeFamilies';
import { buildTree, getPerson } from '@tests/builders/buildTree';

import { createFanLegend } from './createFanLegend';

const tree = buildTree({
  people: {
    p1: {},
    p2: { name: 'Tom /Ashby/', sex: 'M', birthPlace: 'England', lines: ['2 SOUR Register'] },
    p3: { name: 'Eve /Roux/', sex: 'F', birthPlace: 'England' },
    p4: { name: 'Sam /Ashby/', sex: 'M', birthPlace: 'Wales' },
    p5: { name: 'Ann /Pryce/', sex: 'F', birthPlace: 'Ireland' },
    p6: { name: 'Luc /Roux/', sex: 'M', birthPlace: 'France' },
    p7: { name: 'Zoé /Blanc/', sex: 'F', birthPlace: 'Spain' },
  },
  families: buildPedigreeFamilies(2),
});

/** Returns the Ahnentafel numbers under each label. */
function getLegendIds(colorMode: FanColorMode) {
  const { nodes } = layOutFanChart(getPerson(tree, 'p1'), 4);
  const sourcedXrefs = runTaskToCompletion(findSourcedXrefs(tree, tree.people));
  const legend = createFanLegend(nodes, colorMode, sourcedXrefs);
  return Object.fromEntries(legend.map((entry) => [entry.label, entry.nodes.map(({ id }) => id)]));
}

test('names each family line by its surname', () => {
  expect(getLegendIds('line')).toEqual({ Ashby: [2, 4], Pryce: [5], Roux: [3, 6], Blanc: [7] });
});

test('groups by sex', () => {
  expect(getLegendIds('sex')).toEqual({ Male: [2, 4, 6], Female: [3, 5, 7], 'Sex unknown': [1] });
});

test('names the four most common birthplaces', () => {
  expect(getLegendIds('birthplace')).toEqual({
    England: [2, 3],
    Wales: [4],
    Ireland: [5],
    France: [6],
    Elsewhere: [7],
    'No birthplace': [1],
  });
});

test('groups by whether a person cites a source', () => {
  expect(getLegendIds('sources')).toEqual({ 'Has sources': [2], 'No sources': [1, 3, 4, 5, 6, 7] });
});

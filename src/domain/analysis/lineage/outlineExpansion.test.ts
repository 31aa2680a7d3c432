import { buildTree, getPerson } from '@tests/builders/buildTree';

import { buildDescendantOutline } from './buildDescendantOutline';
import {
  createInitialExpansion,
  createUniformExpansion,
  listVisibleRows,
  toggleRow,
  type OutlineExpansion,
} from './outlineExpansion';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const bobsChildren = Array.from({ length: 20 }, (_, index) => `p${index}`);
const tree = buildTree({
  families: [
    { husband: 'root', children: ['ann', 'bob'] },
    { wife: 'ann', children: ['cal'] },
    { husband: 'cal', children: ['dee'] },
    { wife: 'dee', children: ['eve'] },
    { husband: 'bob', children: bobsChildren },
  ],
});
const outline = buildOutline('root');

function buildOutline(rootId: string) {
  return runTaskToCompletion(buildDescendantOutline(getPerson(tree, rootId)));
}

function listVisibleNames(expansion: OutlineExpansion, listedOutline = outline) {
  return listVisibleRows(listedOutline, expansion).map(({ person }) => person.givenName);
}

test('a large outline starts with the children', () => {
  expect(listVisibleNames(createInitialExpansion(outline, null))).toEqual(['ann', 'bob']);
});

test('a large outline starts expanded down to the home person', () => {
  const expansion = createInitialExpansion(outline, getPerson(tree, 'dee'));

  expect(listVisibleNames(expansion)).toEqual(['ann', 'cal', 'dee', 'bob']);
});

test('a small outline starts fully expanded', () => {
  const smallOutline = buildOutline('ann');

  const expansion = createInitialExpansion(smallOutline, null);

  expect(listVisibleNames(expansion, smallOutline)).toEqual(['cal', 'dee', 'eve']);
});

test('collapsing a row hides every generation below it', () => {
  const annsRows = outline.rows.slice(0, 1);

  const expansion = annsRows.reduce(toggleRow, createUniformExpansion(true));

  expect(listVisibleNames(expansion)).toEqual(['ann', 'bob', ...bobsChildren]);
});

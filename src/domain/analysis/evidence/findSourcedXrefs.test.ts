import { buildTree } from '@tests/builders/buildTree';

import { findSourcedXrefs } from './findSourcedXrefs';
import { runTaskToCompletion } from '../../task/ChunkedTask';

test("counts a marriage's citation for the couple and not for their child", () => {
  const tree = buildTree({
    families: [
      { husband: 'tom', wife: 'ann', children: ['kid'], lines: ['1 MARR', '2 SOUR Register'] },
    ],
  });

  const xrefs = runTaskToCompletion(findSourcedXrefs(tree, tree.people));

  expect([...xrefs]).toEqual(['@tom@', '@ann@']);
});

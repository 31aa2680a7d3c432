import { buildTree, getPerson } from '@tests/builders/buildTree';
import { listDocuments, renderHtml } from '@tests/support/layOutPages';

/** Returns all that the pages show of a dead father and his living child, who has `childLines`. */
function drawPages(childLines: string[]) {
  const tree = buildTree({
    people: {
      father: { sex: 'M', deathDate: '2020' },
      child: { lines: childLines },
      sibling: { birthDate: '1975', deathDate: '2000' },
    },
    families: [{ husband: 'father', children: ['child', 'sibling'] }],
  });
  return ['father', 'child']
    .flatMap((id) => listDocuments(tree, getPerson(tree, id), { fanColorMode: 'sex' }))
    .map((document) => renderHtml(tree, document));
}

test.each([
  ['adoption', ['1 FAMC @F1@', '2 PEDI adopted']],
  ['birth order', ['1 BIRT', '2 DATE 1980']],
  ['sex', ['1 SEX F']],
])('no page depends on a hidden person’s %s', (_description, childLines) => {
  expect(drawPages(childLines)).toEqual(drawPages([]));
});

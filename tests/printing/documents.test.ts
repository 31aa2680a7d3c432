import type { TreeOptions } from '@/storage/treeOptions';
import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree, getPerson } from '@tests/builders/buildTree';
import { ELEANOR_FAMILY } from '@tests/builders/eleanorFamily';
import {
  createTreeDocument,
  getPrintedText,
  layOutPages,
  listRelationshipDocuments,
  listTexts,
} from '@tests/support/layOutPages';

const DECEASED = { birthDate: '1850', deathDate: '1900' };
const ADOPTED_LINES = ['2 _FREL Adopted', '2 _MREL Adopted'];

function printView(spec: TreeSpec, focusId: string, options: Partial<TreeOptions>) {
  const tree = buildTree(spec);
  return getPrintedText(tree, createTreeDocument(tree, getPerson(tree, focusId), options));
}

function buildAdoption(child: object): TreeSpec {
  return {
    people: { child, adopter: { ...DECEASED, sex: 'M' } },
    families: [{ husband: 'adopter', children: ['child'], lines: ADOPTED_LINES }],
  };
}

function buildLargeFamily(childCount: number) {
  const children = Array.from({ length: childCount }, (_, index) => `child${index}`);
  const people = Object.fromEntries(['father', ...children].map((id) => [id, DECEASED]));
  return { tree: buildTree({ people, families: [{ husband: 'father', children }] }), children };
}

test.each(['family', 'pedigree', 'fan', 'fatherLine'] as const)(
  'the %s page shows an ancestor with years and birthplace',
  (treeView) => {
    expect(printView(ELEANOR_FAMILY, 'eleanor', { treeView })).toMatch(
      /Thomas Ashby.{1,8}1875.{1,20}Ludlow/,
    );
  },
);

test('the family page has the chosen depth', () => {
  expect(printView(ELEANOR_FAMILY, 'eleanor', { generationsUp: 1 })).not.toContain('Samuel');
});

test('the family page has the chosen parents of a hidden person', () => {
  const tree = buildTree({
    people: { child: { birthDate: '2000' }, adopter: DECEASED, father: DECEASED },
    families: [
      { husband: 'adopter', children: ['child'], lines: ADOPTED_LINES },
      { husband: 'father', children: ['child'] },
    ],
  });
  const child = getPerson(tree, 'child');

  const text = getPrintedText(tree, createTreeDocument(tree, child, {}, new Map([[child, 1]])));

  expect(text?.match(/adopter|father/g)).toEqual(['adopter']);
});

test('the family page has the birth father of a hidden person who also has a stepfather', () => {
  const spec = {
    people: {
      child: { birthDate: '2000' },
      birthFather: DECEASED,
      stepfather: DECEASED,
      mother: DECEASED,
    },
    families: [
      { husband: 'birthFather', children: ['child'] },
      { husband: 'stepfather', wife: 'mother', children: ['child'], lines: ['2 _FREL Step'] },
    ],
  };

  expect(printView(spec, 'child', { treeView: 'family' })).toContain('birthFather');
});

describe.each([
  ['family', 'child', /Adopted/],
  ['pedigree', 'child', /other than by birth/],
  ['fan', 'child', /other than by birth/],
  ['fatherLine', 'child', /Adoptive/],
  ['descendants', 'adopter', /Adopted/],
] as const)('the %s page', (treeView, focusId, mark) => {
  test('marks an adoption', () => {
    expect(printView(buildAdoption(DECEASED), focusId, { treeView })).toMatch(mark);
  });

  test('does not mark the adoption of a hidden person', () => {
    const spec = buildAdoption({ birthDate: '2000' });

    expect(printView(spec, focusId, { treeView })).not.toMatch(mark);
  });
});

test.each(['family', 'descendants'] as const)('the %s pages omit nobody', (treeView) => {
  const { tree, children } = buildLargeFamily(120);

  const text = getPrintedText(tree, createTreeDocument(tree, tree.people[0]!, { treeView }));

  expect([...new Set(text?.match(/child\d+/g))].sort()).toEqual(children.sort());
});

test('the sheets of a chart are numbered', () => {
  const { tree } = buildLargeFamily(18);

  const { pageSet } = layOutPages(tree, createTreeDocument(tree, tree.people[0]!, {}));

  const labels = pageSet?.pages.flatMap(listTexts).filter((text) => text.startsWith('Sheet'));
  expect(labels).toEqual(['Sheet 1 of 2', 'Sheet 2 of 2']);
});

test('the start page of a tiled chart holds the focus person', () => {
  const { tree, children } = buildLargeFamily(60);
  const focusId = children.at(-1)!;

  const { pageSet } = layOutPages(tree, createTreeDocument(tree, getPerson(tree, focusId), {}));

  const { pages, startPageIndex } = pageSet!;
  expect(listTexts(pages[startPageIndex!]!)).toContain(`${focusId} Test`);
});

test.each(['family', 'descendants'] as const)('a %s poster is one page', (treeView) => {
  const { tree } = buildLargeFamily(120);
  const document = createTreeDocument(tree, tree.people[0]!, { treeView });

  expect(layOutPages(tree, document, { paper: 'poster' }).pageSet?.pages).toHaveLength(1);
});

test.each([
  ['family', 'poster', 300],
  ['family', 'a4', 3000],
  ['descendants', 'a4', 5000],
] as const)('%s on %s has no pages with %i children', (treeView, paper, childCount) => {
  const { tree } = buildLargeFamily(childCount);
  const document = createTreeDocument(tree, tree.people[0]!, { treeView });

  expect(layOutPages(tree, document, { paper }).pageSet).toBeNull();
});

describe('the relationship of two living people', () => {
  const tree = buildTree({
    people: {
      ann: { name: 'Ann /Cole/', sex: 'F', birthDate: '1990' },
      bob: { name: 'Bob /Cole/', sex: 'M', birthDate: '1992', birthPlace: 'Leeds' },
    },
    families: [{ children: ['ann', 'bob'] }],
  });
  const [document] = listRelationshipDocuments(getPerson(tree, 'ann'), getPerson(tree, 'bob'));

  test('calls them Person A and Person B', () => {
    expect(getPrintedText(tree, document!)).toContain('Person B is Person A’s sibling.');
  });

  test('shows nothing but their names on request', () => {
    expect(getPrintedText(tree, document!, { showsNamedPair: true })).not.toMatch(
      /199\d|Leeds|brother/i,
    );
  });
});

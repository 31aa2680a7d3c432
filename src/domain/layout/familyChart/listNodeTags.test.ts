import { getNode, layOutSpec } from '@tests/support/familyChart';

const ADOPTED_BY_FIRST_FAMILY = { lines: ['1 FAMC @F1@', '2 PEDI adopted'] };

test('tags the home person', () => {
  const chart = layOutSpec({ families: [{ husband: 'focus', wife: 'wife' }] }, { homeId: 'wife' });

  expect(getNode(chart, 'wife').tags).toEqual([{ kind: 'homePerson' }]);
});

test('tags an adopted child', () => {
  const chart = layOutSpec({
    people: { child: ADOPTED_BY_FIRST_FAMILY },
    families: [{ husband: 'focus', children: ['child'] }],
  });

  expect(getNode(chart, 'child').tags).toEqual([{ kind: 'pedigree', pedigree: 'adopted' }]);
});

test('offers other parents, without the adoption tag, below the birth parents', () => {
  const chart = layOutSpec({
    people: { focus: ADOPTED_BY_FIRST_FAMILY },
    families: [
      { husband: 'adopter', children: ['focus'] },
      { wife: 'mother', children: ['focus'] },
    ],
  });

  expect(getNode(chart, 'focus').tags).toEqual([{ kind: 'otherParents' }]);
});

test('counts the nodes of a person who is their own ancestor', () => {
  const chart = layOutSpec({
    families: [
      { husband: 'father', children: ['focus'] },
      { husband: 'focus', children: ['father'] },
    ],
  });

  expect(getNode(chart, 'focus').tags).toEqual([{ kind: 'occurrences', count: 3 }]);
});

test('the child of two married descendants has one node', () => {
  const chart = layOutSpec({
    families: [
      { husband: 'focus', children: ['son', 'daughter'] },
      { husband: 'son', wife: 'daughter', children: ['grandchild'] },
    ],
  });

  expect(getNode(chart, 'grandchild').tags).toEqual([]);
});

describe('children who are not drawn', () => {
  const chart = layOutSpec({
    families: [
      { husband: 'father', children: ['focus', 'sister'] },
      { husband: 'brotherInLaw', wife: 'sister', children: ['niece', 'nephew'] },
      { husband: 'grandfather', children: ['father', 'uncle'] },
    ],
  });

  test('are counted under a sibling', () => {
    expect(getNode(chart, 'sister').tags).toEqual([{ kind: 'children', count: 2 }]);
  });

  test.each(['brotherInLaw', 'grandfather'])('are not counted under the %s', (id) => {
    expect(getNode(chart, id).tags).toEqual([]);
  });
});

test('counts "more" children when one of them is drawn elsewhere', () => {
  const chart = layOutSpec({
    families: [
      { husband: 'father', children: ['focus', 'sister'] },
      { wife: 'sister', children: ['niece', 'nephew'] },
      { husband: 'focus', wife: 'niece' },
    ],
  });

  expect(getNode(chart, 'sister').tags).toEqual([{ kind: 'moreChildren', count: 1 }]);
});

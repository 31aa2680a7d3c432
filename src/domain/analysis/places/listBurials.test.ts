import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';

import { listBurials } from './listBurials';
import { findPlace, placeIndex } from './placeIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function listEnglishBurials(people: TreeSpec['people']) {
  const tree = buildTree({ people });
  const england = findPlace(runTaskToCompletion(placeIndex.load(tree)), 'England')!;
  const burials = runTaskToCompletion(listBurials(tree, england));
  return burials.map(({ site, person }) => `${site.name}: ${person.fullName}`);
}

function buryIn(site: string) {
  return ['1 BURI', `2 PLAC ${site}, England`];
}

test('orders burials by cemetery and then by surname', () => {
  const burials = listEnglishBurials({
    bea: { name: 'Bea /Adams/', lines: buryIn('Yew Close') },
    ada: { name: 'Ada /Venn/', lines: buryIn('Oak Hill') },
    tom: { name: 'Tom /Cole/', lines: buryIn('Oak Hill') },
  });

  expect(burials).toEqual(['Oak Hill: Tom Cole', 'Oak Hill: Ada Venn', 'Yew Close: Bea Adams']);
});

test('lists no other event', () => {
  expect(listEnglishBurials({ ada: { deathPlace: 'England' } })).toEqual([]);
});

test('lists two versions of one burial once', () => {
  const lines = [...buryIn('Oak Hill'), ...buryIn('Oak Hill')];

  expect(listEnglishBurials({ ada: { lines } })).toHaveLength(1);
});

test('lists the version that has a place when the preferred one has none', () => {
  const lines = ['1 BURI', '2 DATE 1900', ...buryIn('Oak Hill')];

  expect(listEnglishBurials({ ada: { lines } })).toHaveLength(1);
});

test('lists a reburial at both sites', () => {
  const lines = [...buryIn('Oak Hill'), '2 DATE 1900', ...buryIn('Yew Close'), '2 DATE 1950'];

  expect(listEnglishBurials({ ada: { lines } })).toHaveLength(2);
});

test('omits a disproven burial', () => {
  const lines = [...buryIn('Oak Hill'), '2 _PROOF disproven'];

  expect(listEnglishBurials({ ada: { lines } })).toEqual([]);
});

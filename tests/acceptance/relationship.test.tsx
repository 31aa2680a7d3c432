import { fireEvent, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { buildFamiliesAtDistances, buildLine } from '@tests/builders/buildRelationships';
import { pickPerson } from '@tests/support/pickPerson';
import { pressButton, pressTab, renderApp, renderAppWithFile } from '@tests/support/renderApp';

const PEOPLE: TreeSpec['people'] = {
  first: { name: 'Eleanor /Ashby/', sex: 'F' },
  second: { name: 'George /Barlow/', sex: 'M' },
  firstTop: { name: 'Thomas /Ashby/', sex: 'M' },
  secondTop: { name: 'Beatrice /Ashby/', sex: 'F' },
  rootFather: { name: 'Samuel /Ashby/', sex: 'M' },
  rootMother: { name: 'Clara /Whitlock/', sex: 'F' },
  nora: { name: 'Nora /Cole/', sex: 'F' },
};
const COUSIN_FAMILIES = buildFamiliesAtDistances(2, 2);

async function choosePerson(position: 'first' | 'second', name: string) {
  await pressButton(new RegExp(`Choose the ${position} person`));
  await pickPerson(`Choose the ${position} person`, name);
}

async function relateEleanorTo(name: string, families = COUSIN_FAMILIES) {
  await renderAppWithFile({ people: PEOPLE, families });
  await pressTab('More');
  await pressButton(/Relationship calculator/);
  await choosePerson('first', 'Eleanor Ashby');
  await choosePerson('second', name);
}

function findHeading(name: string) {
  return screen.findByRole('heading', { name });
}

test('acceptance check 8: first cousins are named, with a path through their grandparent', async () => {
  await relateEleanorTo('George Barlow');

  expect(await findHeading('First cousin')).toBeVisible();
  expect(screen.getByText('George is Eleanor’s first cousin, on her father’s side.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Samuel Ashby · Grandfather' })).toBeVisible();
});

test('swapping the people names the opposite direction', async () => {
  await relateEleanorTo('Beatrice Ashby');
  await findHeading('Aunt');

  await pressButton('Swap the two people');

  expect(await findHeading('Niece')).toBeVisible();
});

test('a person on the path opens Person details', async () => {
  await relateEleanorTo('George Barlow');

  await pressButton('Samuel Ashby · Grandfather');

  expect(await findHeading('Samuel Ashby')).toBeVisible();
});

test('"Relate to…" prefills the first person', async () => {
  await renderAppWithFile({ people: PEOPLE, families: COUSIN_FAMILIES });
  await pressButton('Open details of Eleanor Ashby');

  await pressButton(/Relate to…/);

  expect(await screen.findByHintText('Changes the first person')).toHaveTextContent(
    /Eleanor Ashby/,
  );
});

test('selecting the second relationship of double cousins draws its path', async () => {
  await relateEleanorTo('George Barlow', [
    ...COUSIN_FAMILIES,
    { wife: 'nora', children: ['mother', 'uncle'] },
    { wife: 'mother', children: ['first'] },
    { husband: 'uncle', children: ['second'] },
  ]);
  await screen.findByText('Double cousins');

  await fireEvent.press(screen.getByRole('radio', { name: /Via Nora Cole/ }));

  expect(screen.getByRole('button', { name: 'Nora Cole · Grandmother' })).toBeVisible();
});

test('a link by marriage is named below "Not related by blood"', async () => {
  await relateEleanorTo('Nora Cole', [...COUSIN_FAMILIES, { husband: 'second', wife: 'nora' }]);

  expect(await findHeading('Wife of first cousin')).toBeVisible();
  expect(screen.getByText('Not related by blood')).toBeVisible();
});

test('the marriage of two blood relatives is named on a second line', async () => {
  await relateEleanorTo('George Barlow', [
    ...COUSIN_FAMILIES,
    { husband: 'second', wife: 'first' },
  ]);

  expect(await screen.findByText('Also husband')).toBeVisible();
});

test('a search that reaches the generation limit shows the limit', async () => {
  await relateEleanorTo('George Barlow', buildLine('first', 'second', 21));

  expect(await findHeading('Not related by blood within 20 generations')).toBeVisible();
});

test('choosing one person twice shows a message', async () => {
  await relateEleanorTo('Eleanor Ashby');

  expect(await findHeading('Same person')).toBeVisible();
});

test('without a file the calculator shows "No file open"', async () => {
  await renderApp();
  await pressTab('More');

  await pressButton(/Relationship calculator/);

  expect(await findHeading('No file open')).toBeVisible();
});

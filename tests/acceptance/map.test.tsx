import { fireEvent, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

const EMIGRANTS: TreeSpec = {
  people: {
    tam: { name: 'Tam /Venn/', birthDate: '1875', birthPlace: 'Ludlow, Shropshire, England' },
    eve: {
      name: 'Eve /Venn/',
      birthDate: '1904',
      birthPlace: 'Lyon, France',
      deathPlace: 'Xyzzyx',
    },
  },
  families: [{ husband: 'tam', children: ['eve'] }],
};

async function openMap(spec: TreeSpec) {
  await renderAppWithFile(spec);
  await pressTab('More');
  await pressButton(/Where the family lived/);
}

test('the map counts the places that it cannot show', async () => {
  await openMap(EMIGRANTS);

  expect(await screen.findByRole('button', { name: /1 place is not on the map/ })).toBeVisible();
});

test('the slider leaves out the later events', async () => {
  await openMap(EMIGRANTS);

  await fireEvent(await screen.findByLabelText('Last year shown'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });

  expect(await screen.findByText('1 person in 1 place')).toBeVisible();
});

test('playing starts at the first period', async () => {
  await openMap(EMIGRANTS);

  await pressButton('Play through the years');

  expect(await screen.findByText('1875–1879')).toBeVisible();
});

test('the list names the moves', async () => {
  await openMap(EMIGRANTS);

  await pressButton('Moves');
  await pressButton('Show as a list');

  expect(await screen.findByText('Ludlow to Lyon')).toBeVisible();
});

test('the map of a life opens the full map', async () => {
  await renderAppWithFile(EMIGRANTS);
  await pressButton(/^Open details of/);

  await pressButton(/^Open the map/);

  expect(await screen.findByText('2 people in 2 places')).toBeVisible();
});

test('a file without places says so', async () => {
  await openMap({ people: { tam: { name: 'Tam /Venn/' } } });

  expect(await screen.findByText('No places in this file')).toBeVisible();
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { openPersonDetails, pressText, typeQuery } from '@tests/support/peopleActions';
import { pickPerson } from '@tests/support/pickPerson';
import {
  pressButton,
  pressTab,
  renderApp,
  renderAppWithFile,
  waitForTreeTab,
} from '@tests/support/renderApp';

const BURIAL_LINES = ['1 BURI', '2 PLAC Old Cemetery, Ludlow, England'];

const TREE: TreeSpec = {
  people: {
    ada: { name: 'Ada /Cole/', lines: BURIAL_LINES },
    john: { name: 'John /Smith/', lines: [...BURIAL_LINES, '2 DATE 1944'] },
    mary: { name: 'Mary /Venn/', birthPlace: 'Ludlow, England', deathPlace: 'Lyon, France' },
  },
};

async function openPlaces(spec = TREE) {
  await renderAppWithFile(spec);
  await pressTab('More');
  await pressText('Places');
}

async function selectView(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

test('a searched place lists who is buried there, with or without a date', async () => {
  await openPlaces();

  await typeQuery('ludl');
  await screen.findByText('2 places');
  await pressButton('Ludlow, England · 3 events');
  await selectView('Burials');

  expect(await screen.findByText('John Smith')).toBeOnTheScreen();
  expect(screen.getByText('Ada Cole')).toBeOnTheScreen();
  expect(screen.queryByText('Mary Venn')).not.toBeOnTheScreen();
});

test('the hierarchy leads from a country to a cemetery', async () => {
  await openPlaces();

  await pressButton('England · 3 events');
  await selectView('Places');
  await pressButton('Ludlow · Old Cemetery · 3 events');
  await selectView('Places');

  expect(await screen.findByLabelText('Old Cemetery · 2 events')).toBeOnTheScreen();
});

test('the people of a place open Person details', async () => {
  await openPlaces();

  await pressButton('France · 1 event');
  await pressText('Mary Venn');

  expect(await screen.findByRole('heading', { name: 'Mary Venn' })).toBeOnTheScreen();
});

test('the events of a place can be filtered by type', async () => {
  await openPlaces();
  await pressButton('England · 3 events');
  await selectView('Events');

  await pressButton('Birth · 1');

  expect(screen.queryByText('John Smith')).not.toBeOnTheScreen();
});

test('a place with events of one type has no filter', async () => {
  await openPlaces();
  await pressButton('France · 1 event');

  await selectView('Events');

  await screen.findByText('In date order');
  expect(screen.queryByText('All · 1')).not.toBeOnTheScreen();
});

test('six taps from More list what is missing for my ancestors in a county of the sample', async () => {
  await renderApp();
  await pressButton('Explore a sample tree');
  await waitForTreeTab();
  await pressTab('More');

  await pressText('Places');
  await pressButton(/^Shropshire/);
  await pressButton(/^Showing/);
  await pressText('My ancestors');
  await pickPerson('Which person are you?', 'Eleanor Ashby');
  await selectView('To find');

  expect(await screen.findByText(/11 of your ancestors/)).toBeOnTheScreen();
  expect(await screen.findByText('A source for his death, 1948')).toBeOnTheScreen();
});

test('a place on Person details opens that place', async () => {
  await renderAppWithFile(TREE);
  await openPersonDetails('Ada Cole');

  await pressButton('Old Cemetery');

  expect(await screen.findByText('John Smith')).toBeOnTheScreen();
});

test('a search without matches offers all places again', async () => {
  await openPlaces();

  await typeQuery('atlantis');
  await pressButton('Show all places');

  expect(await screen.findByText('5 places')).toBeOnTheScreen();
});

test('a file without places shows the empty state', async () => {
  await openPlaces({ people: { ada: {} } });

  expect(await screen.findByText('No places in this file')).toBeOnTheScreen();
});

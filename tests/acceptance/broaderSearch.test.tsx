import { screen } from '@testing-library/react-native';

import { pressText, typeQuery } from '@tests/support/peopleActions';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

beforeEach(async () => {
  await renderAppWithFile({
    people: {
      ludlow: { name: 'Mary /Smith/', deathDate: '1887', deathPlace: 'Ludlow, England' },
      clun: { name: 'Mary /Smith/', deathDate: '1887', deathPlace: 'Clun, England' },
      wife: { name: 'Mary /Jones/', lines: ['1 NOTE Baptized at St John'] },
      husband: { name: 'John /Smith/' },
    },
    families: [{ husband: 'husband', wife: 'wife' }],
  });
  await pressTab('People');
});

test('a search without matches offers the broader search, whose row shows the match reason', async () => {
  await typeQuery('mary smyth 1887 ludlow');
  await pressButton('Try a broader search');

  expect(
    await screen.findByText(/Similar spelling: Smith · Death: 1887, Ludlow$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 of 4')).toBeOnTheScreen();
});

test('the chip adds a wife who is recorded under her birth name', async () => {
  await typeQuery('mary smith');
  await screen.findByText('2 of 4');

  await pressButton('Broader search');

  expect(await screen.findByText(/Spouse of John Smith$/)).toBeOnTheScreen();
  expect(screen.getByText('3 of 4')).toBeOnTheScreen();
});

test('a broader search without matches shows the empty state', async () => {
  await pressButton('Broader search');

  await typeQuery('mary 1066');

  expect(await screen.findByText('No one matches')).toBeOnTheScreen();
});

test('the plain search ends with a row that leads to the matches in facts', async () => {
  await typeQuery('john');

  await pressText('Broader search for “john”');

  expect(await screen.findByText(/Note: “Baptized at St John”/)).toBeOnTheScreen();
});

test('a matching place is listed with its events', async () => {
  await pressButton('Broader search');

  await typeQuery('clun');

  expect(await screen.findByText('England · 1 event')).toBeOnTheScreen();
});

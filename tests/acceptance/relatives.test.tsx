import { screen } from '@testing-library/react-native';

import { openPersonDetails } from '@tests/support/peopleActions';
import { renderAppWithFile } from '@tests/support/renderApp';

const PEOPLE = { ada: { name: 'Ada /Cole/', sex: 'F' }, john: { name: 'John /Smith/', sex: 'M' } };

test('an unmarried couple are partners without a wedding', async () => {
  const lines = ['1 MARR', '2 TYPE not married', '2 DATE 1904'];
  await renderAppWithFile({ people: PEOPLE, families: [{ husband: 'john', wife: 'ada', lines }] });

  await openPersonDetails('Ada Cole');

  expect(screen.getByRole('heading', { name: 'Partner' })).toBeOnTheScreen();
  expect(screen.queryByText(/^(Married|Marriage)/)).not.toBeOnTheScreen();
});

test('a couple who remarried have both marriages on their card', async () => {
  const lines = ['1 MARR', '2 DATE 1904', '1 DIV', '2 DATE 1908', '1 MARR', '2 DATE 1912'];
  await renderAppWithFile({ people: PEOPLE, families: [{ husband: 'john', wife: 'ada', lines }] });

  await openPersonDetails('Ada Cole');

  expect(screen.getAllByText(/^Marriage · (1904|1912)$/)).toHaveLength(2);
});

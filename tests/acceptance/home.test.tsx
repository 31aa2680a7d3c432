import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { pickPerson } from '@tests/support/pickPerson';
import {
  pressButton,
  pressTab,
  renderAppWithFile,
  restartApp,
  waitForTreeTab,
} from '@tests/support/renderApp';

// Today is Monday, 15 June 2026.
const FAMILY: TreeSpec = {
  people: {
    orla: { name: 'Orla /Venn/', sex: 'F', birthDate: '18 JUN 1960' },
    tam: { name: 'Tam /Venn/', sex: 'M', birthDate: '2 JAN 1930', deathDate: '1999' },
  },
  families: [{ husband: 'tam', children: ['orla'] }],
};

async function openHome() {
  const services = await renderAppWithFile(FAMILY);
  await pressTab('Home');
  return services;
}

test('the family card describes the open tree', async () => {
  await openHome();

  expect(await screen.findByText('1930–1999')).toBeVisible();
  expect(screen.getByRole('heading', { name: 'Venn family' })).toBeVisible();
  expect(screen.getByLabelText('1 of the nearest 62 ancestors of Orla is known')).toBeVisible();
});

test('"Continue with" opens the Tree tab', async () => {
  await openHome();

  await pressButton('Continue with Orla');

  await waitForTreeTab();
});

test('a viewed person is listed after a restart', async () => {
  const services = await openHome();
  await pressButton(/Tam Venn, born/);
  await screen.findByRole('heading', { name: 'Tam Venn' });

  await restartApp(services);

  expect(await screen.findByRole('button', { name: /^Recently viewed: Tam Venn/ })).toBeVisible();
});

test('Coming up gives the day and the relationship to the home person', async () => {
  await openHome();
  await pressButton('Find me in this tree');
  await pickPerson('Which person are you?', 'Tam Venn');

  expect(await screen.findByText('Thursday · Daughter')).toBeVisible();
  expect(screen.getByText('Orla Venn’s 66th birthday')).toBeVisible();
});

describe('the Coming up screen', () => {
  beforeEach(async () => {
    await openHome();
    await pressButton('See all birthdays and anniversaries');
  });

  test('lists the year month by month', async () => {
    expect(await screen.findByText('January 2027')).toBeVisible();
    expect(screen.getByText('Tam Venn, born 97 years ago')).toBeVisible();
  });

  test('can be narrowed to a scope', async () => {
    await pressButton(/Everyone/);
    await fireEvent.press(screen.getByRole('radio', { name: /My ancestors/ }));
    await pickPerson('Which person are you?', 'Orla Venn');

    await waitFor(() => expect(screen.queryByText('Orla Venn’s 66th birthday')).toBeNull());
    expect(await screen.findByText('Tam Venn, born 97 years ago')).toBeVisible();
  });
});

import { screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { selectMenuItem } from '@tests/support/chartActions';
import { pickPerson } from '@tests/support/pickPerson';
import {
  openFile,
  pressButton,
  pressTab,
  renderAppWithFile,
  restartApp,
} from '@tests/support/renderApp';

const SUGGESTION_ACTION = 'Find me in this tree';

// Eleanor is the initial focus person, and her birthday is the date of the test clock.
const FAMILY: TreeSpec = {
  people: {
    eleanor: { name: 'Eleanor /Ashby/', sex: 'F', birthDate: '15 JUN 1904' },
    ruth: { name: 'Ruth /Okafor/', sex: 'F' },
    karin: { name: 'Karin /Lind/', sex: 'F' },
    nora: { name: 'Nora /Cole/', sex: 'F' },
  },
  families: [
    { wife: 'eleanor', children: ['ruth'] },
    { wife: 'ruth', children: ['karin'] },
  ],
};

/** Ends on Home. */
async function renderAppWithHomePerson(name = 'Karin Lind') {
  const services = await renderAppWithFile(FAMILY);
  await pressTab('Home');
  await pressButton(SUGGESTION_ACTION);
  await pickPerson('Which person are you?', name);
  return services;
}

async function openDetailsOfEleanor() {
  await pressTab('Tree');
  await pressButton('Open details of Eleanor Ashby');
}

test('Person details shows the relationship to the user and opens the path', async () => {
  await renderAppWithHomePerson();
  await openDetailsOfEleanor();

  await pressButton('Your grandmother');

  expect(
    await screen.findByText('Eleanor is Karin’s grandmother, on her mother’s side.'),
  ).toBeVisible();
});

test('the relationship on the Tree tab opens the path', async () => {
  await renderAppWithHomePerson();
  await pressTab('Tree');

  await pressButton(/Your grandmother/);

  expect(await screen.findByRole('button', { name: 'Ruth Okafor · Mother' })).toBeVisible();
});

test('Person details shows a message when no relationship was found', async () => {
  await renderAppWithHomePerson('Nora Cole');

  await openDetailsOfEleanor();

  expect(await screen.findByText('No relationship to you found')).toBeVisible();
});

test('the calculator starts with the home person', async () => {
  await renderAppWithHomePerson();
  await pressTab('More');

  await pressButton(/Relationship calculator/);

  expect(await screen.findByHintText('Changes the first person')).toHaveTextContent(/Karin Lind/);
});

test('"This is me" replaces the home person, with Undo', async () => {
  await renderAppWithHomePerson();
  await openDetailsOfEleanor();
  await selectMenuItem('More options', 'This is me');
  await screen.findByText('This is you');

  await pressButton('Undo');

  expect(await screen.findByText('Your grandmother')).toBeVisible();
});

test('"This is not me" clears the home person', async () => {
  await renderAppWithHomePerson('Eleanor Ashby');
  await openDetailsOfEleanor();
  await screen.findByText('This is you');

  await selectMenuItem('More options', 'This is not me');

  expect(screen.queryByText('This is you')).toBeNull();
});

test('the home person persists across a restart', async () => {
  await restartApp(await renderAppWithHomePerson());

  expect(await screen.findByText('Grandmother')).toBeVisible();
});

test('another file with the same xrefs has no home person', async () => {
  const services = await renderAppWithHomePerson();

  await openFile(services, { ...FAMILY, version: '7.0' }, 'Other.ged');
  await pressButton('Not now');
  await pressTab('Home');

  expect(await screen.findByText(SUGGESTION_ACTION)).toBeOnTheScreen();
  expect(screen.queryByText('Grandmother')).toBeNull();
});

test('a declined suggestion does not return after a restart', async () => {
  const services = await renderAppWithFile(FAMILY);
  await pressTab('Home');
  await pressButton('Dismiss');

  await restartApp(services);
  await screen.findByText('Eleanor Ashby was born');

  expect(screen.queryByText(SUGGESTION_ACTION)).toBeNull();
});

test.each(['Eleanor Ashby 1904–? · Grandmother', /^Karin Lind Daughter of .* · You$/, 'Nora Cole'])(
  'People has the row "%s"',
  async (name) => {
    await renderAppWithHomePerson();

    await pressTab('People');

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  },
);

import { screen, waitFor, within } from '@testing-library/react-native';

import { getListedNames, pressText, typeQuery } from '@tests/support/peopleActions';
import { pickPerson } from '@tests/support/pickPerson';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

beforeEach(async () => {
  await renderAppWithFile({
    people: {
      me: { name: 'Ada /Venn/', birthDate: '1950' },
      father: { name: 'Tam /Venn/', birthDate: '1920' },
      stranger: { name: 'Orla /Cole/', birthDate: '1930' },
    },
    families: [{ husband: 'father', children: ['me'] }],
  });
});

async function chooseScope(title: string) {
  await pressButton('Showing: Everyone');
  await pressText(title);
}

async function chooseMyAncestors() {
  await chooseScope('My ancestors');
  await pickPerson('Which person are you?', 'Ada Venn');
}

test('My ancestors asks who the user is, and narrows People', async () => {
  await pressTab('People');

  await chooseMyAncestors();

  await screen.findByText('1 of 3');
  expect(getListedNames()).toEqual(['Tam Venn']);
});

test('a scope without people offers everyone', async () => {
  await pressTab('People');
  await chooseScope('Descendants of…');
  await pickPerson('Whose descendants?', 'Orla Cole');

  await pressButton('Show everyone');

  expect(await screen.findByText('Tam Venn')).toBeOnTheScreen();
});

test('a surname keeps the scope under which it is opened', async () => {
  await pressTab('People');
  await chooseMyAncestors();
  await pressButton('Surnames');

  await pressButton('Venn, 1 of 2 people');

  await screen.findByText('Tam Venn');
  expect(getListedNames()).toEqual(['Tam Venn']);
});

test('a surname keeps the query under which it is opened', async () => {
  await pressTab('People');
  await pressButton('Surnames');
  await typeQuery('ada');

  await pressButton('Venn, 1 of 2 people');

  await screen.findByText('“ada”');
  await screen.findByText('Ada Venn');
  expect(getListedNames()).toEqual(['Ada Venn']);
});

test('the Timeline lists only the events of the scope', async () => {
  await pressTab('More');
  await pressText('Timeline');
  await screen.findByText('Orla Cole');

  await chooseMyAncestors();

  await waitFor(() => expect(screen.queryByText('Orla Cole')).toBeNull());
  expect(screen.getByText('Tam Venn')).toBeOnTheScreen();
});

test('People sorts by birth', async () => {
  await pressTab('People');

  await pressButton('Sort people');
  await pressText('Birth');

  await screen.findByRole('heading', { name: 'Earliest birth first' });
  expect(getListedNames()).toEqual(['Tam Venn', 'Orla Cole', 'Ada Venn']);
});

test('a picker starts with the home person and the bookmarks', async () => {
  await pressTab('People');
  await pressButton('Bookmark Orla Cole');
  await chooseMyAncestors();

  await pressButton('Showing: My ancestors');
  await pressText('Ancestors of…');

  const picker = within(await screen.findByLabelText('Whose ancestors?'));
  await picker.findByText('Everyone');
  const names = picker.getAllByText(/^(Ada Venn|Orla Cole|Tam Venn)$/);
  expect(names[0]).toHaveTextContent('Ada Venn');
  expect(names[1]).toHaveTextContent('Orla Cole');
});

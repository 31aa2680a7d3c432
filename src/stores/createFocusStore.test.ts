import { getPerson } from '@tests/builders/buildTree';
import { createTestServices } from '@tests/support/createTestServices';
import { launchStores } from '@tests/support/launchStores';

const FAMILY = {
  people: { isolated: {} },
  families: [{ husband: 'hugh', wife: 'ivy', children: ['ada'] }],
};

async function openFamily(services = createTestServices()) {
  const { stores, openContent } = await launchStores(services);
  const file = await openContent(FAMILY);
  return {
    services,
    stores,
    openContent,
    getFocusXref: () => stores.focus.getState().focusPerson?.xref,
    setFocus: (id: string) => stores.focus.getState().setFocusPerson(getPerson(file.tree, id)),
    setHomePerson: (id: string) =>
      stores.annotations.getState().setHomePerson(file, getPerson(file.tree, id)),
  };
}

test('starts on the first person who has a family link', async () => {
  expect((await openFamily()).getFocusXref()).toBe('@hugh@');
});

test('does not start on the only member of a family', async () => {
  const app = await openFamily();

  await app.openContent({ families: [{ wife: 'zoe' }, { husband: 'ben', wife: 'eve' }] });

  expect(app.getFocusXref()).toBe('@ben@');
});

test('starts on the home person when there is one', async () => {
  const app = await openFamily();

  await app.setHomePerson('ada');

  expect((await openFamily(app.services)).getFocusXref()).toBe('@ada@');
});

test('prefers the last focus to the home person', async () => {
  const app = await openFamily();

  app.setFocus('ivy');
  await app.setHomePerson('ada');

  expect((await openFamily(app.services)).getFocusXref()).toBe('@ivy@');
});

test('returns to the previous focus', async () => {
  const app = await openFamily();
  app.setFocus('ivy');
  app.setFocus('ada');

  app.stores.focus.getState().returnToPreviousFocus();

  expect(app.getFocusXref()).toBe('@ivy@');
});

test('ignores a person of a file that is no longer open', async () => {
  const app = await openFamily();
  await app.openContent({ people: { zoe: {} } });

  app.setFocus('ivy');

  expect(app.getFocusXref()).toBe('@zoe@');
});

test('requests centering for a person who already is the focus', async () => {
  const app = await openFamily();

  app.setFocus('hugh');

  expect(app.stores.focus.getState()).toMatchObject({ centerRequestCount: 1, history: [] });
});

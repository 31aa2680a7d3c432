import { fireEvent, screen } from '@testing-library/react-native';

import { selectMenuItem } from '@tests/support/chartActions';
import { openPersonDetails } from '@tests/support/peopleActions';
import { pressButton, renderAppWithFile } from '@tests/support/renderApp';

beforeEach(() =>
  renderAppWithFile({
    people: { ada: { name: 'Ada /Cole/' }, hugh: { name: 'Hugh /Cole/' } },
    families: [{ husband: 'hugh', children: ['ada'] }],
  }),
);

test.each([/Hugh Cole/, /Relate to/])('a double tap on %s pushes one screen', async (name) => {
  await openPersonDetails('Ada Cole');
  const button = screen.getByRole('button', { name });

  await fireEvent.press(button);
  await fireEvent.press(button);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Ada Cole' })).toBeVisible();
});

test('a person who is lower in the stack is pushed again', async () => {
  await openPersonDetails('Ada Cole');
  await pressButton(/Hugh Cole/);

  await pressButton(/Ada Cole/);
  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Hugh Cole' })).toBeVisible();
});

test('the menu of Person details returns straight to the tab', async () => {
  await openPersonDetails('Ada Cole');
  await pressButton(/Hugh Cole/);

  await selectMenuItem('More options', 'Back to People');

  expect(screen.getByRole('heading', { name: 'People' })).toBeVisible();
});

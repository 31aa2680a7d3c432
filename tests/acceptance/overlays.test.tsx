import { fireEvent, isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';

import { ELEANOR_FAMILY } from '@tests/builders/eleanorFamily';
import { findFocusNode, selectMenuItem, tapNode } from '@tests/support/chartActions';
import { pressButton, renderAppWithFile } from '@tests/support/renderApp';
import { pressAndroidBackButton } from '@tests/support/systemEvents';

const openMenu = () => pressButton('More options');
const openModal = () => pressButton('Find a person');
const openDialog = () => selectMenuItem('More options', 'How to read the tree');

beforeEach(() => renderAppWithFile(ELEANOR_FAMILY));

test.each([
  ['menu', openMenu],
  ['modal', openModal],
  ['dialog', openDialog],
])('a %s hides the screen behind it from screen readers', async (_kind, openOverlay) => {
  const focusNode = await findFocusNode();

  await openOverlay();

  expect(isHiddenFromAccessibility(focusNode)).toBe(true);
});

test('a dialog closes the keyboard, which would cover its buttons', async () => {
  await openMenu();
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await fireEvent.press(await screen.findByRole('menuitem', { name: 'How to read the tree' }));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("the system's back action closes a modal and keeps the tree's focus", async () => {
  await tapNode('Thomas Ashby');
  await openModal();

  if (Platform.OS === 'android') await pressAndroidBackButton();
  else await fireEvent(screen.getByLabelText('Find a person'), 'accessibilityEscape');

  expect(await findFocusNode()).toHaveAccessibleName(/^Thomas Ashby/);
});

import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Platform } from 'react-native';

import { findFocusNode, tapNode } from '@tests/support/chartActions';
import { pressText } from '@tests/support/peopleActions';
import { pressButton, renderAppWithFile } from '@tests/support/renderApp';
import { pressAndroidBackButton } from '@tests/support/systemEvents';

const INITIAL_WINDOW = Dimensions.get('window');
const TABLET_LANDSCAPE = { width: 1180, height: 820 };
const TABLET_PORTRAIT = { width: 820, height: 1180 };
const PHONE_LANDSCAPE = { width: 932, height: 430 };

async function resizeWindow(size: { width: number; height: number }) {
  await act(() => Dimensions.set({ window: { ...INITIAL_WINDOW, ...size } }));
}

async function pressRailTab(name: string) {
  await fireEvent.press(screen.getByLabelText(name));
}

async function openFromList(fullName: string) {
  await pressRailTab('People');
  await pressText(fullName);
}

function queryHeading(name: string) {
  return screen.queryByRole('heading', { name });
}

beforeEach(async () => {
  await resizeWindow(TABLET_PORTRAIT);
  await renderAppWithFile({
    people: {
      ada: { name: 'Ada /Cole/' },
      hugh: { name: 'Hugh /Cole/' },
      tam: { name: 'Tam /Venn/' },
    },
    families: [{ husband: 'hugh', children: ['ada'] }],
  });
  await resizeWindow(TABLET_LANDSCAPE);
});

test('a person opens beside the list', async () => {
  await openFromList('Tam Venn');

  expect(queryHeading('Tam Venn')).toBeVisible();
  expect(queryHeading('People')).toBeVisible();
});

test('another person from the list replaces the open one', async () => {
  await openFromList('Ada Cole');
  await pressText('Tam Venn');

  await pressButton('Back');

  expect(queryHeading('Ada Cole')).toBeNull();
  expect(queryHeading('Tam Venn')).toBeNull();
});

test('Back in the pane returns to the previous relative', async () => {
  await pressButton('Open details of Ada Cole');
  await pressButton(/Hugh Cole Parent/);

  await pressButton('Back');

  expect(queryHeading('Ada Cole')).toBeVisible();
});

test('going back closes the pane before it changes the focus of the tree', async () => {
  await tapNode('Hugh Cole');
  await pressButton('Open details of Hugh Cole');

  if (Platform.OS === 'android') await pressAndroidBackButton();
  else await pressButton('Back');

  expect(queryHeading('Hugh Cole')).toBeNull();
  expect(await findFocusNode()).toHaveAccessibleName(/^Hugh Cole/);
});

test('"Center tree here" keeps the pane open beside the tree', async () => {
  await pressButton('Open details of Ada Cole');

  await pressButton('Center tree here');

  expect(queryHeading('Ada Cole')).toBeVisible();
});

test('selecting another tab closes the pane', async () => {
  await openFromList('Tam Venn');

  await pressRailTab('More');

  expect(queryHeading('Tam Venn')).toBeNull();
});

test.each([TABLET_PORTRAIT, PHONE_LANDSCAPE])('at %j the person fills the window', async (size) => {
  await openFromList('Tam Venn');

  await resizeWindow(size);

  expect(queryHeading('Tam Venn')).toBeVisible();
  expect(queryHeading('People')).toBeNull();
});

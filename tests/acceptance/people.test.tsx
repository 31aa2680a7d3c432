import { act, fireEvent, screen } from '@testing-library/react-native';

import { getListedNames, typeQuery } from '@tests/support/peopleActions';
import { pressButton, pressTab, renderApp, renderAppWithFile } from '@tests/support/renderApp';

const people = {
  john: { name: 'John /Smith/', birthDate: '1881', birthPlace: 'Ludlow', deathDate: '1944' },
  mary: { name: 'Mary /Smith/' },
  jasmine: { name: 'Jasmine /Cole/' },
  ada: { name: 'Ada /Ashby/' },
  orla: { name: 'Orla' },
};

async function openPeopleTab() {
  await renderAppWithFile({ people });
  await pressTab('People');
  await screen.findByText('Ada Ashby');
}

test('acceptance check 4: only names containing "smi" remain, within 300 ms', async () => {
  await openPeopleTab();

  await typeQuery('smi');
  await act(() => jest.advanceTimersByTimeAsync(300));

  expect(getListedNames()).toEqual(['Jasmine Cole', 'John Smith', 'Mary Smith']);
  expect(screen.getByText('3 of 5')).toBeOnTheScreen();
});

test('the list is unchanged until the 150 ms debounce has passed', async () => {
  await openPeopleTab();

  await typeQuery('smi');
  await act(() => jest.advanceTimersByTimeAsync(140));

  expect(getListedNames()).toHaveLength(5);
});

test('a row shows the life span and the birthplace', async () => {
  await openPeopleTab();

  expect(screen.getByText('1881–1944 · Ludlow')).toBeOnTheScreen();
});

test('the Bookmarked chip narrows the list to starred people', async () => {
  await openPeopleTab();

  await pressButton('Bookmark Mary Smith');
  await pressButton('Bookmarked');

  await screen.findByText('1 of 5');
  expect(getListedNames()).toEqual(['Mary Smith']);
});

test('the Bookmarked chip without bookmarks offers to clear the filter', async () => {
  await openPeopleTab();

  await pressButton('Bookmarked');
  await pressButton('Show everyone');

  expect(await screen.findByText('Ada Ashby')).toBeOnTheScreen();
});

test('a surname in the index opens its people', async () => {
  await openPeopleTab();

  await pressButton('Surnames');
  await pressButton('Smith, 2 people');

  await screen.findByText('2 people');
  expect(getListedNames()).toEqual(['John Smith', 'Mary Smith']);
});

test('a person without a surname is indexed under "(No surname)"', async () => {
  await openPeopleTab();

  await pressButton('Surnames');
  await pressButton('(No surname), 1 person');

  await screen.findByText('1 person');
  expect(getListedNames()).toEqual(['Orla']);
});

test('a screen reader steps through the initials of the index bar', async () => {
  await openPeopleTab();
  await pressButton('Surnames');
  const indexBar = await screen.findByRole('adjustable', { name: 'Jump to a letter' });

  await fireEvent(indexBar, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(indexBar).toHaveAccessibilityValue({ text: 'C' });
});

test('People without an open file shows the empty state', async () => {
  await renderApp();

  await pressTab('People');

  expect(await screen.findByText('No file open')).toBeOnTheScreen();
});

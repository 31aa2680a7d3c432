import { act, fireEvent, screen } from '@testing-library/react-native';

import { injectFailure } from '@tests/support/createTestServices';
import { pressText } from '@tests/support/peopleActions';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

async function openLocation(birthPlace: string, chipLabel: string) {
  const services = await renderAppWithFile({ people: { ada: { name: 'Ada /Cole/', birthPlace } } });
  await pressTab('More');
  await pressText('Places');
  await pressText(birthPlace);
  await pressText(chipLabel);
  return services;
}

async function chooseClun() {
  await fireEvent.changeText(await screen.findByRole('searchbox', { name: /right town/ }), 'clun');
  await pressButton(/^Pin at Clun, Shropshire/);
}

test('a place is pinned at the town that the user searches for', async () => {
  await openLocation('Nethercombe', 'Put on the map');

  await chooseClun();
  await pressText('Change pin');

  expect(await screen.findByText('Pinned at the town you chose')).toBeOnTheScreen();
});

test('a removed pin can be put back', async () => {
  await openLocation('Lyon', 'Change pin');

  await pressText('Remove the pin');
  await screen.findByText('You removed its pin');
  await act(() => jest.advanceTimersByTimeAsync(1000));
  await pressText('Undo my change');

  expect(await screen.findByText('Pinned at this town')).toBeOnTheScreen();
});

test('a double tap on "Remove the pin" does not press the row that replaces it', async () => {
  await openLocation('Lyon', 'Change pin');

  await pressText('Remove the pin');
  await pressText('Undo my change');

  expect(screen.getByText('You removed its pin')).toBeOnTheScreen();
});

describe('a chosen town whose write fails', () => {
  beforeEach(async () => {
    const services = await openLocation('Nethercombe', 'Put on the map');
    injectFailure(services.keyValueStorage, 'setItems');
    await chooseClun();
    await screen.findByText('Could not save');
  });

  test('is not confirmed', () => {
    expect(screen.queryByText(/is now pinned at/)).toBeNull();
  });

  test('stays in effect', async () => {
    expect(await screen.findByText('Change pin')).toBeOnTheScreen();
  });
});

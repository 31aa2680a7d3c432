import { fireEvent, screen } from '@testing-library/react-native';

import { pressText } from '@tests/support/peopleActions';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

async function openLocation(birthPlace: string, chipLabel: string) {
  await renderAppWithFile({ people: { ada: { name: 'Ada /Cole/', birthPlace } } });
  await pressTab('More');
  await pressText('Places');
  await pressText(birthPlace);
  await pressText(chipLabel);
}

test('a place is pinned at the town that the user searches for', async () => {
  await openLocation('Nethercombe', 'Put on the map');

  await fireEvent.changeText(await screen.findByRole('searchbox', { name: /right town/ }), 'clun');
  await pressButton(/^Pin at Clun, Shropshire/);
  await pressText('Change pin');

  expect(await screen.findByText('Pinned at the town you chose')).toBeOnTheScreen();
});

test('a removed pin can be put back', async () => {
  await openLocation('Lyon', 'Change pin');

  await pressText('Remove the pin');
  await screen.findByText('You removed its pin');
  await pressText('Undo my change');

  expect(await screen.findByText('Pinned at this town')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { pressTab } from './renderApp';

/** Replaces the text of the visible search field. */
export async function typeQuery(query: string) {
  await fireEvent.changeText(await screen.findByRole('searchbox'), query);
}

/** Presses the row that shows `text`. */
export async function pressText(text: string) {
  await fireEvent.press(await screen.findByText(text));
}

/** Opens Person details from the People tab, and waits until the person's record is read. */
export async function openPersonDetails(fullName: string) {
  await pressTab('People');
  await pressText(fullName);
  await screen.findByRole('heading', { name: 'Sources' });
}

/** Returns the names in list order. Each row has one star, whose label names its person. */
export function getListedNames() {
  const starLabel = /^(?:Bookmark|Remove bookmark from) /;
  return screen
    .getAllByLabelText(starLabel)
    .map((star) => star.props.accessibilityLabel.replace(starLabel, ''));
}

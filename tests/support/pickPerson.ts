import { fireEvent, screen, within } from '@testing-library/react-native';

/** Selects the person named `name` in the open person picker whose title is `pickerTitle`. */
export async function pickPerson(pickerTitle: string, name: string) {
  const picker = within(await screen.findByLabelText(pickerTitle));
  // A suggested person is also in the full list.
  const [row] = await picker.findAllByText(name);
  await fireEvent.press(row);
}

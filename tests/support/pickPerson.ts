import { fireEvent, screen, within } from '@testing-library/react-native';

/** Selects the person named `name` in the open person picker whose title is `pickerTitle`. */
export async function pickPerson(pickerTitle: string, name: string) {
  const picker = within(await screen.findByLabelText(pickerTitle));
  await fireEvent.press(await picker.findByText(name));
}

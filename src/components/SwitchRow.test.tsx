import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { LIGHT_THEME } from '@/theme/themes';

import { SwitchRow } from './SwitchRow';

const TITLE = 'Hide details of living people';
const NATIVE_VALUE_PROP = Platform.OS === 'android' ? 'on' : 'value';

async function renderSwitchRow(value: boolean) {
  const onChange = jest.fn();
  await render(
    <ThemeProvider theme={LIGHT_THEME}>
      <SwitchRow title={TITLE} value={value} onChange={onChange} />
    </ThemeProvider>,
  );
  return onChange;
}

describe.each([true, false])('with the value %s', (value) => {
  test('the switch shows the value', async () => {
    await renderSwitchRow(value);

    expect(screen.getByLabelText(TITLE)).toHaveProp(NATIVE_VALUE_PROP, value);
  });

  test('a tap on the title reports the opposite value', async () => {
    const onChange = await renderSwitchRow(value);

    await fireEvent.press(screen.getByText(TITLE));

    expect(onChange.mock.calls).toEqual([[!value]]);
  });

  test('a change of the switch reports its new value', async () => {
    const onChange = await renderSwitchRow(value);

    await fireEvent(screen.getByLabelText(TITLE), 'valueChange', !value);

    expect(onChange.mock.calls).toEqual([[!value]]);
  });
});

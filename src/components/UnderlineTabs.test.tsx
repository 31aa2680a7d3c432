import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { LIGHT_THEME } from '@/theme/themes';

import { UnderlineTabs } from './UnderlineTabs';

const OPTIONS = [
  { value: 'life', label: 'Life' },
  { value: 'sources', label: 'Sources' },
];

function createTabs(value: string) {
  return (
    <ThemeProvider theme={LIGHT_THEME}>
      <UnderlineTabs options={OPTIONS} value={value} onChange={jest.fn()} />
    </ThemeProvider>
  );
}

test('scrolls a newly selected tab into view', async () => {
  await render(createTabs('life'));
  await fireEvent(screen.getByRole('tab', { name: 'Sources' }), 'layout', {
    nativeEvent: { layout: { x: 400, y: 0, width: 80, height: 48 } },
  });

  await screen.rerender(createTabs('sources'));

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: 352 }),
  );
});

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef, type Ref } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { i18n } from '@/i18n/i18n';
import { LIGHT_THEME } from '@/theme/themes';

import { PagedList, type PagedListRef } from './PagedList';

const ROWS = Array.from({ length: 200_000 }, (_, index) => `Row ${index}`);

function TestList({ rows = ROWS, ref }: { rows?: string[]; ref?: Ref<PagedListRef> }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider theme={LIGHT_THEME}>
        <PagedList
          ref={ref}
          data={rows}
          renderItem={({ item, index }) => <Text>{`${item} at index ${index}`}</Text>}
        />
      </ThemeProvider>
    </I18nextProvider>
  );
}

test('the next page continues where the first one ends', async () => {
  await render(<TestList />);

  await fireEvent.press(screen.getByText('Show the next 5,000'));

  expect(screen.getByText('Row 5000 at index 5000')).toBeOnTheScreen();
});

test('the previous page opens at its last row', async () => {
  await render(<TestList />);
  await fireEvent.press(screen.getByText('Show the next 5,000'));

  await fireEvent.press(screen.getByText('Show the previous 5,000'));

  expect(screen.getByText('Row 4999 at index 4999')).toBeOnTheScreen();
});

test('jumpToIndex reaches a row outside the page', async () => {
  const ref = createRef<PagedListRef>();
  await render(<TestList ref={ref} />);

  await act(() => ref.current?.jumpToIndex(199_999));

  expect(screen.getByText('Row 199999 at index 199999')).toBeOnTheScreen();
});

test('new data returns to the first page', async () => {
  await render(<TestList />);
  await fireEvent.press(screen.getByText('Show the next 5,000'));

  await screen.rerender(<TestList rows={ROWS.slice(1)} />);

  expect(screen.getByText('Row 1 at index 0')).toBeOnTheScreen();
});

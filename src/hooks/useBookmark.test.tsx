import { act, renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { StoresProvider } from '@/stores/StoresContext';
import { getPerson } from '@tests/builders/buildTree';
import { launchStores } from '@tests/support/launchStores';

import { useBookmark } from './useBookmark';

jest.useRealTimers();

test('a bookmark re-renders only the component of its person', async () => {
  const { services, stores, openContent } = await launchStores();
  const { tree } = await openContent({ people: { ada: {}, ben: {} } });
  const wrapper = ({ children }: PropsWithChildren) => (
    <StoresProvider stores={stores} services={services}>
      {children}
    </StoresProvider>
  );
  const useObservedBookmark = jest.fn(useBookmark);
  await renderHook(useObservedBookmark, { wrapper, initialProps: getPerson(tree, 'ben') });
  const { result } = await renderHook(useBookmark, {
    wrapper,
    initialProps: getPerson(tree, 'ada'),
  });

  await act(() => result.current.toggleBookmark());

  expect(result.current.isBookmarked).toBe(true);
  expect(useObservedBookmark).toHaveBeenCalledTimes(1);
});

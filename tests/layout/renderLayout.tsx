import { act, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import type { TestInstance } from 'test-renderer';
import { loadYoga } from 'yoga-layout/load';

import { AppThemeProvider } from '@/components/AppThemeProvider';
import { OverlayHost } from '@/components/OverlayHost';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { SnackbarProvider } from '@/components/SnackbarProvider';
import { i18n } from '@/i18n/i18n';
import { createStores } from '@/stores/createStores';
import { StoresProvider } from '@/stores/StoresContext';
import { createTestServices } from '@tests/support/createTestServices';

import { computeLayout, type Layout } from './computeLayout';
import { findLayoutFaults } from './findLayoutFaults';

const STATUS_BAR_INSETS = { top: 24, right: 0, bottom: 0, left: 0 };

export const SMALL_PHONE = { width: 320, height: 568, fontScale: 1, insets: STATUS_BAR_INSETS };
export const PHONE = {
  width: 390,
  height: 844,
  fontScale: 1,
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};
const LANDSCAPE_PHONE = {
  width: 844,
  height: 390,
  fontScale: 1,
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};
export const TABLET = { width: 820, height: 1180, fontScale: 1, insets: STATUS_BAR_INSETS };

export const DISPLAYS = [SMALL_PHONE, PHONE, LANDSCAPE_PHONE, TABLET].flatMap((display) => [
  display,
  { ...display, fontScale: 2 },
]);

const yogaLoading = loadYoga();

/** Renders `content` in a scrolling screen of the app, and lays it out with Yoga on `display`. */
export async function renderLayout(content: ReactNode, display: (typeof DISPLAYS)[number]) {
  const { insets, ...window } = display;
  const services = createTestServices();
  Dimensions.set({ window: { ...window, scale: 3 } });
  await render(
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={{ insets, frame: { x: 0, y: 0, ...window } }}>
        <I18nextProvider i18n={i18n}>
          <StoresProvider stores={createStores(services)} services={services}>
            <AppThemeProvider>
              <SnackbarProvider>
                <OverlayHost>
                  <ScreenFrame>
                    <ScreenScrollView>{content}</ScreenScrollView>
                  </ScreenFrame>
                </OverlayHost>
              </SnackbarProvider>
            </AppThemeProvider>
          </StoresProvider>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  const yoga = await yogaLoading;
  await act(async () => dispatchLayoutEvents(computeLayout(yoga, screen.container)));
  const layout = computeLayout(yoga, screen.container);

  return {
    faults: findLayoutFaults(layout),
    getFrame: (element: TestInstance) => layout.get(element)!.frame,
  };
}

function dispatchLayoutEvents(layout: Layout) {
  for (const [{ props, parent }, { frame }] of layout) {
    if (!props.onLayout) continue;
    const origin = layout.get(parent!)!.frame;
    const { width, height } = frame;
    const position = { x: frame.left - origin.left, y: frame.top - origin.top };
    props.onLayout({ persist: jest.fn(), nativeEvent: { layout: { ...position, width, height } } });
  }
}

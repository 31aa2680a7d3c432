import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '@/App';
import type { TabParamList } from '@/navigation/routes';

import type { FileContent } from './createTestFileServices';
import { createTestServices, type TestServices } from './createTestServices';

const TAB_BAR_TEST_ID = 'bottom-navigation-bar';

/** Renders the whole app and waits for its first screen. */
export async function renderApp(services = createTestServices()) {
  await render(<App services={services} />);
  await screen.findByTestId(TAB_BAR_TEST_ID, { includeHiddenElements: true });
  return services;
}

/** Renders the app, opens `content` through the picker and waits for the Tree tab. */
export async function renderAppWithFile(content: FileContent, services = createTestServices()) {
  await renderApp(services);
  await openFile(services, content);
  return services;
}

/** Unmounts the app and renders a new one on the same storage. */
export async function restartApp(services: TestServices) {
  await screen.unmount();
  await renderApp(services);
}

/** Chooses `content` in the picker on Home, without waiting for the result of the import. */
export async function pickFile(services: TestServices, content: FileContent, fileName?: string) {
  services.setPickedFile(content, fileName);
  await pressButton('Open a GEDCOM file');
}

/** Opens `content` through the picker on Home and waits for the Tree tab. */
export async function openFile(services: TestServices, content: FileContent, fileName?: string) {
  await pickFile(services, content, fileName);
  await waitForTreeTab();
}

/** The tab may be behind a dialog, such as a carry-over offer. */
export async function waitForTreeTab() {
  await waitFor(() => expect(getTab('Tree', { includeHiddenElements: true })).toBeSelected());
}

export async function pressTab(name: keyof TabParamList) {
  // Paper's tab bar ignores touches until it is measured, and Jest runs no layout.
  await fireEvent(screen.getByTestId(TAB_BAR_TEST_ID), 'layout', {
    nativeEvent: { layout: { width: 390, height: 80 } },
  });
  await fireEvent.press(getTab(name));
}

/** Waits for the one visible button whose label or text matches `name`, and presses it. */
export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

function getTab(name: keyof TabParamList, options?: { includeHiddenElements: boolean }) {
  // Paper gives a tab the button role on iOS, so its label identifies it on both platforms.
  return screen.getByLabelText(name, options);
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import type { TestInstance } from 'test-renderer';

import { pressButton } from './renderApp';

/** Waits for the chart node of the person named `fullName`. */
export function findNode(fullName: string) {
  return screen.findByLabelText(new RegExp(`^${fullName}, `));
}

export function findFocusNode() {
  return screen.findByLabelText(/, center of the tree/);
}

export async function tapNode(fullName: string) {
  await fireGestureOnItem('chart-tap', () => findNode(fullName));
}

export async function tapChartButton(label: string) {
  await fireGestureOnItem('chart-tap', () => screen.findByLabelText(label));
}

/** Drags the chart through each of `translationsX`. */
export async function panChart(translationsX: number[]) {
  const events = translationsX.map((translationX) => ({ translationX, velocityX: 0 }));
  await act(() => fireGestureHandler(getByGestureTestId('chart-pan'), events));
}

export async function getChartOffsetX() {
  return getAnimatedStyle(await findOnlyScene()).transform[0].translateX;
}

export async function longPressNode(fullName: string) {
  await fireGestureOnItem('chart-long-press', () => findNode(fullName));
}

export async function selectMenuItem(buttonName: string | RegExp, itemName: string) {
  await pressButton(buttonName);
  await fireEvent.press(await screen.findByRole('menuitem', { name: itemName }));
}

export async function selectTreeView(name: string) {
  await pressButton('Change view');
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

/** Presses each of `buttonNames` in the view sheet, and closes it. */
export async function pressViewOptions(...buttonNames: string[]) {
  await pressButton('Change view');
  for (const name of buttonNames) await pressButton(name);
  await pressButton('Close');
}

/** Waits until the previous scene of a transition is gone. */
function findOnlyScene() {
  return screen.findByTestId('chart-scene', { includeHiddenElements: true });
}

/** Waits for any transition to end, and fires the gesture where the button is then drawn. */
async function fireGestureOnItem(gestureTestId: string, findButton: () => Promise<TestInstance>) {
  await findOnlyScene();
  const item = (await findButton()).parent;
  const scene = item?.parent;
  await waitFor(() => expect(getAnimatedStyle(scene).opacity).toBe(1));

  const [{ translateX }, { translateY }, { scale }] = getAnimatedStyle(scene).transform;
  const { marginLeft, marginTop, width, height } = StyleSheet.flatten(item?.props.style);
  // Without a layout event, the chart's viewport has the size of the window.
  const viewport = Dimensions.get('window');
  const point = {
    x: viewport.width / 2 + translateX + (marginLeft + width / 2) * scale,
    y: viewport.height / 2 + translateY + (marginTop + height / 2) * scale,
  };
  const events = [State.BEGAN, State.ACTIVE].map((state) => ({ state, ...point }));
  await act(() => fireGestureHandler(getByGestureTestId(gestureTestId), events));
}

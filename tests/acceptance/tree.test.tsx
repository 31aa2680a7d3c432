import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { App } from '@/App';
import { MIN_SCALE } from '@/components/canvas/cameraPose';
import { getResolution } from '@/components/canvas/ChartItem';
import { ELEANOR_FAMILY } from '@tests/builders/eleanorFamily';
import {
  findFocusNode,
  findNode,
  getChartOffsetX,
  longPressNode,
  panChart,
  pressViewOptions,
  selectMenuItem,
  selectTreeView,
  tapChartButton,
  tapNode,
} from '@tests/support/chartActions';
import { createTestServices } from '@tests/support/createTestServices';
import {
  openFile,
  pressButton,
  pressTab,
  renderApp,
  renderAppWithFile,
  restartApp,
} from '@tests/support/renderApp';
import { pressAndroidBackButton } from '@tests/support/systemEvents';

function findDetailsHeading(fullName: string) {
  return screen.findByRole('heading', { name: fullName });
}

async function performAccessibilityAction(fullName: string, actionName: string) {
  await fireEvent(await findNode(fullName), 'accessibilityAction', { nativeEvent: { actionName } });
}

test('without a file, the tab leads to Home', async () => {
  await renderApp();
  await pressTab('Tree');
  expect(await screen.findByText('No file open')).toBeOnTheScreen();

  await pressButton('Go to Home');

  expect(await screen.findByRole('button', { name: 'Open a GEDCOM file' })).toBeOnTheScreen();
});

test('acceptance check 5: a tapped grandparent becomes the focus with an outline', async () => {
  await renderAppWithFile(ELEANOR_FAMILY);

  await tapNode('Samuel Ashby');

  const focusNode = await findFocusNode();
  expect(focusNode).toHaveAccessibleName(/^Samuel Ashby/);
  expect(
    within(focusNode.parent).getByTestId('focus-outline', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('re-centering plays one haptic', async () => {
  const { haptics } = await renderAppWithFile(ELEANOR_FAMILY);

  await tapNode('Thomas Ashby');

  expect(haptics.playLightImpact).toHaveBeenCalledTimes(1);
});

test('the back button returns through the previous focus people', async () => {
  await renderAppWithFile(ELEANOR_FAMILY);
  await tapNode('Thomas Ashby');
  await tapNode('Samuel Ashby');

  await pressButton('Back to Thomas Ashby');
  await pressButton('Back to Eleanor Ashby');

  expect(await findFocusNode()).toHaveAccessibleName(/^Eleanor Ashby/);
});

if (Platform.OS === 'android') {
  test('the hardware back button returns to the previous focus', async () => {
    await renderAppWithFile(ELEANOR_FAMILY);
    await tapNode('Thomas Ashby');

    await pressAndroidBackButton();

    expect(await findFocusNode()).toHaveAccessibleName(/^Eleanor Ashby/);
  });
}

test.each([
  ['a long-press on a relative', () => longPressNode('Thomas Ashby'), 'Thomas Ashby'],
  ['a tap on the focus node', () => tapNode('Eleanor Ashby'), 'Eleanor Ashby'],
  ['the bottom bar', () => pressButton('Open details of Eleanor Ashby'), 'Eleanor Ashby'],
  [
    'a screen reader action',
    () => performAccessibilityAction('Ruth Okafor', 'openDetails'),
    'Ruth Okafor',
  ],
])('%s opens Person details', async (_trigger, openDetails, expectedName) => {
  await renderAppWithFile(ELEANOR_FAMILY);

  await openDetails();

  expect(await findDetailsHeading(expectedName)).toBeOnTheScreen();
});

test('a screen reader action re-centers, and the labels follow the new focus', async () => {
  await renderAppWithFile(ELEANOR_FAMILY);

  await performAccessibilityAction('Thomas Ashby', 'activate');

  expect(await findNode('Samuel Ashby')).toHaveAccessibleName('Samuel Ashby, father, 1848 to 1911');
});

test('a row of the list re-centers the tree', async () => {
  await renderAppWithFile(ELEANOR_FAMILY);
  await selectMenuItem('More options', 'Show as a list');

  await fireEvent.press(await screen.findByText('1848–1911 · grandfather'));

  expect(await findFocusNode()).toHaveAccessibleName(/^Samuel Ashby/);
});

test('a search result becomes the focus', async () => {
  await renderAppWithFile(ELEANOR_FAMILY);
  await pressButton('Find a person');

  await fireEvent.press(await screen.findByText('Hélène Marchand'));

  expect(await findFocusNode()).toHaveAccessibleName(/^Hélène Marchand/);
});

describe('the view sheet', () => {
  test('fewer generations up remove the grandparents', async () => {
    await renderAppWithFile(ELEANOR_FAMILY);

    await pressViewOptions('Decrease Generations up', 'Decrease Generations up');

    await waitFor(() => expect(screen.queryByLabelText(/^Samuel Ashby, /)).toBeNull());
  });

  test('a drag down closes it', async () => {
    await renderAppWithFile(ELEANOR_FAMILY);
    await pressButton('Change view');
    await screen.findByRole('heading', { name: 'View' });

    await act(() => fireGestureHandler(getByGestureTestId('sheet-drag'), [{ translationY: 200 }]));

    await waitFor(() => expect(screen.queryByRole('heading', { name: 'View' })).toBeNull());
  });

  test('the view and its options persist across a restart', async () => {
    const services = await renderAppWithFile(ELEANOR_FAMILY);
    await selectTreeView('Fan');
    await pressViewOptions('Increase Generations');

    await restartApp(services);
    await pressTab('Tree');

    expect(await screen.findByRole('heading', { name: 'Fan' })).toBeOnTheScreen();
    expect(screen.getByText('5 generations')).toBeOnTheScreen();
  });
});

test.each([
  ['it is closed', () => pressButton('Hide these tips')],
  ['a tap', () => tapNode('Thomas Ashby')],
])('the gesture hint does not return after %s', async (_trigger, finishHint) => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await screen.findByText('Hold for details');
  await finishHint();

  await restartApp(services);
  await pressTab('Tree');

  await findFocusNode();
  expect(screen.queryByText('Hold for details')).toBeNull();
});

test('a node at the highest zoom adds the birthplace', async () => {
  await renderAppWithFile(ELEANOR_FAMILY);
  await tapNode('Thomas Ashby');

  await pressButton('Zoom in');

  expect((await findFocusNode()).parent).toHaveTextContent('Thomas Ashby1875–1948Ludlow');
});

test('"Other parents" switches to the adoptive parents', async () => {
  await renderAppWithFile({
    people: { Alice: { lines: ['1 FAMC @F1@', '2 PEDI adopted'] }, Adam: { sex: 'M' } },
    families: [
      { husband: 'Adam', children: ['Alice'] },
      { wife: 'Beth', children: ['Alice'] },
    ],
  });
  await tapChartButton('Other parents of Alice Test');

  await fireEvent.press(await screen.findByRole('radio', { name: /Adoptive father/ }));

  expect(await findNode('Adam Test')).toHaveAccessibleName('Adam Test, adoptive father');
});

test('the first chart is opaque in the commit that mounts its viewport', async () => {
  const opacities: unknown[] = [];
  const onRender = jest.fn();
  const services = createTestServices();
  await render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  onRender.mockImplementation(() => {
    if (!screen.queryByTestId('chart-viewport', { includeHiddenElements: true })) return;
    const scene = screen.queryByTestId('chart-scene', { includeHiddenElements: true });
    opacities.push(StyleSheet.flatten(scene?.props.style)?.opacity);
  });

  await openFile(services, ELEANOR_FAMILY);
  await findFocusNode();

  expect(opacities[0]).toBe(1);
});

test('a name is at least 7 points high at the smallest zoom', async () => {
  await renderAppWithFile(ELEANOR_FAMILY);

  for (let pressCount = 0; pressCount < 3; pressCount++) await pressButton('Zoom out');

  const name = screen.getByText('Eleanor', { includeHiddenElements: true });
  const { fontSize } = StyleSheet.flatten(name.props.style);
  expect((fontSize / getResolution(MIN_SCALE)) * MIN_SCALE).toBeCloseTo(7);
});

test('a short pan causes no render', async () => {
  const onRender = jest.fn();
  const services = createTestServices();
  await render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await openFile(services, ELEANOR_FAMILY);
  await findFocusNode();
  // Background tasks and the tab's transition render too, until they are done.
  await waitFor(async () => {
    onRender.mockClear();
    await new Promise((resolve) => setTimeout(resolve, 200));
    expect(onRender).not.toHaveBeenCalled();
  });
  const startX = await getChartOffsetX();

  await panChart(Array.from({ length: 20 }, (_, index) => index * 2));

  expect(onRender).not.toHaveBeenCalled();
  await waitFor(async () => expect(await getChartOffsetX()).toBeGreaterThan(startX));
});

describe('with a home person', () => {
  beforeEach(async () => {
    await renderAppWithFile(ELEANOR_FAMILY);
    await selectMenuItem('More options', 'Find me in this tree');
    await fireEvent.press(await screen.findByText('Ruth Okafor'));
    await tapNode('Thomas Ashby');
  });

  test('the menu jumps to the home person', async () => {
    await selectMenuItem('More options', 'Center on me');

    expect(await findFocusNode()).toHaveAccessibleName(/^Ruth Okafor/);
  });

  test('their node is tagged "You"', async () => {
    expect(await findNode('Ruth Okafor')).toHaveAccessibleName(/, You$/);
  });

  test('the relationship in the bottom bar opens its path', async () => {
    await pressButton('Your grandfather');

    expect(await screen.findByText(/^Thomas is Ruth’s grandfather/)).toBeOnTheScreen();
  });
});

test('a family of 5,000 children mounts few nodes, also at the smallest scale', async () => {
  const children = Array.from({ length: 5000 }, (_, index) => `child${index}`);
  await renderAppWithFile({ families: [{ husband: 'father', children }] });

  for (let count = 0; count < 4; count++) await pressButton('Zoom out');

  await waitFor(() => expect(screen.getByLabelText('Zoom out')).toBeDisabled());
  expect(screen.getAllByLabelText(/, child$/).length).toBeLessThan(100);
});

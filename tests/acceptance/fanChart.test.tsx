import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as sourcesModule from '@/domain/analysis/evidence/findSourcedXrefs';
import { ELEANOR_FAMILY } from '@tests/builders/eleanorFamily';
import {
  findFocusNode,
  findNode,
  longPressNode,
  pressViewOptions,
  selectMenuItem,
  selectTreeView,
  tapNode,
} from '@tests/support/chartActions';
import { pressButton, renderAppWithFile } from '@tests/support/renderApp';

beforeEach(async () => {
  await renderAppWithFile(ELEANOR_FAMILY);
  await selectTreeView('Fan');
});

test('counts the known ancestors of four generations', () => {
  expect(screen.getByText('3 of 30 ancestors known')).toBeOnTheScreen();
});

test('shows each unknown ancestor as a gap', () => {
  expect(screen.getAllByTestId('fan-gap', { includeHiddenElements: true })).toHaveLength(27);
});

test('extends to seven generations', async () => {
  await pressViewOptions(...Array(3).fill('Increase Generations'));

  expect(screen.getByText('3 of 254 ancestors known')).toBeOnTheScreen();
});

test('a tap re-centers, and the family tree shares that focus', async () => {
  await tapNode('Samuel Ashby');

  await selectTreeView('Family');

  expect(await findFocusNode()).toHaveAccessibleName(/^Samuel Ashby/);
});

test('a long-press opens Person details', async () => {
  await longPressNode('Hélène Marchand');

  expect(await screen.findByRole('heading', { name: 'Hélène Marchand' })).toBeOnTheScreen();
});

test('a label gains the surname and the years on zooming in', async () => {
  await pressButton('Zoom out');
  expect((await findNode('Samuel Ashby')).parent).toHaveTextContent('Samuel');

  await pressButton('Zoom in');
  await pressButton('Zoom in');

  expect((await findNode('Samuel Ashby')).parent).toHaveTextContent('SamuelAshby1848–1911');
});

test.each([
  ['Family line', ['Ashby', 'Marchand']],
  ['Sex', ['Male', 'Female']],
  ['Birthplace', ['Ludlow', 'No birthplace']],
  ['Sources', ['Has sources', 'No sources']],
])('colouring by %s has a legend', async (modeName, expectedLabels) => {
  await pressViewOptions(modeName);

  await waitFor(() =>
    expect(screen.getByLabelText('Legend')).toHaveTextContent(expectedLabels.join('')),
  );
});

describe('when the sources cannot be read', () => {
  beforeEach(async () => {
    jest.spyOn(sourcesModule, 'findSourcedXrefs').mockImplementation(function* () {
      yield 0;
      throw new Error('Injected task failure');
    });
    await pressViewOptions('Sources');
  });

  afterEach(() => jest.restoreAllMocks());

  test('a message replaces the legend', async () => {
    expect(await screen.findByText('Could not read the sources.')).toBeVisible();
  });

  test('"Try again" colors the fan', async () => {
    await screen.findByText('Could not read the sources.');
    jest.restoreAllMocks();

    await pressButton('Try again');

    expect(await screen.findAllByRole('button', { name: /Has sources$/ })).not.toHaveLength(0);
  });
});

test('lists where each line ends', async () => {
  await pressButton(/See the 3 people with a parent to find/);

  expect(
    await screen.findByRole('button', { name: /Thomas Ashby 1875–1948 · father\s+Mother unknown/ }),
  ).toBeOnTheScreen();
});

test('the key explains the current colors', async () => {
  await selectMenuItem('More options', 'How to read the tree');

  expect(await screen.findByText(/^Each color is the line of one grandparent/)).toBeOnTheScreen();
});

test('switches to the other parents of the focus person', async () => {
  await renderAppWithFile({
    people: { Alice: { lines: ['1 FAMC @F1@', '2 PEDI adopted'] }, Adam: { sex: 'M' } },
    families: [
      { husband: 'Adam', children: ['Alice'] },
      { wife: 'Beth', children: ['Alice'] },
    ],
  });
  await selectTreeView('Fan');

  await pressButton('Alice’s other parents');
  await fireEvent.press(await screen.findByRole('radio', { name: /Adoptive father/ }));

  expect(await findNode('Adam Test')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { findFocusNode, findNode, selectTreeView, tapNode } from '@tests/support/chartActions';
import { pressButton, renderAppWithFile } from '@tests/support/renderApp';

// Thomas is the initial focus person.
const FAMILY: TreeSpec = {
  people: {
    thomas: { name: 'Thomas /Ashby/', sex: 'M' },
    samuel: { name: 'Samuel /Ashby/', sex: 'M', birthDate: '3 OCT 1848', birthPlace: 'Ludlow' },
    eleanor: { name: 'Eleanor /Ashby/', sex: 'F' },
    james: { name: 'James /Okafor/', sex: 'M' },
    ruth: { name: 'Ruth /Okafor/', sex: 'F' },
  },
  families: [
    { husband: 'samuel', children: ['thomas'] },
    { husband: 'thomas', children: ['eleanor'] },
    { husband: 'james', wife: 'eleanor', children: ['ruth'] },
  ],
};

beforeEach(async () => {
  await renderAppWithFile(FAMILY);
});

describe('Pedigree', () => {
  beforeEach(() => selectTreeView('Pedigree'));

  test('has an empty box for each unknown mother', async () => {
    expect(await screen.findAllByText('Mother unknown')).toHaveLength(2);
  });

  test('a tap re-centers', async () => {
    await tapNode('Samuel Ashby');

    expect(await findFocusNode()).toHaveAccessibleName(/^Samuel Ashby/);
  });

  test('numbers the ancestors on request', async () => {
    await pressButton('Change view');
    await fireEvent(await screen.findByLabelText('Ancestor numbers'), 'valueChange', true);
    await pressButton('Close');

    expect(await findNode('Samuel Ashby')).toHaveAccessibleName(/Number 2$/);
  });
});

describe('Descendants', () => {
  beforeEach(() => selectTreeView('Descendants'));

  test('lists a child with their partner', async () => {
    expect(
      await screen.findByRole('button', { name: /^Eleanor Ashby.*James Okafor/ }),
    ).toBeVisible();
  });

  test('a collapsed row counts the descendants that it hides', async () => {
    await pressButton('Children of Eleanor Ashby');

    expect(await screen.findByLabelText('Show the 1 descendant of Eleanor Ashby')).toBeVisible();
    expect(screen.queryByText('Ruth Okafor')).toBeNull();
  });
});

test('Father’s line gives the date and place of a birth', async () => {
  await selectTreeView('Father’s line');

  expect(await screen.findByText('Birth: 3 October 1848 · Ludlow')).toBeVisible();
});

test('Mother’s line ends with where it stops', async () => {
  await selectTreeView('Mother’s line');

  expect(await screen.findByText(/no birth or adoptive mother for Thomas Ashby/)).toBeVisible();
});

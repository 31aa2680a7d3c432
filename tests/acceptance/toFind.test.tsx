import { fireEvent, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { pressText } from '@tests/support/peopleActions';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

const TREE: TreeSpec = {
  people: {
    zoe: { name: 'Zoe /Cole/', sex: 'F', birthDate: '1990' },
    tom: { name: 'Tom /Cole/', sex: 'M', birthDate: '1960' },
    sam: { name: 'Sam /Cole/', sex: 'M', birthDate: '1910', deathDate: '1980' },
    ann: { name: 'Ann /Venn/', sex: 'F', birthDate: '1800' },
  },
  families: [
    { husband: 'tom', children: ['zoe'] },
    { husband: 'sam', children: ['tom'] },
  ],
};

async function openToFind() {
  await renderAppWithFile(TREE);
  await pressTab('More');
  await pressText('To find');
  await screen.findByText('Closest first');
}

test('starts with the ancestors of the focus person', async () => {
  await openToFind();

  expect(screen.getByText('Ancestors of Zoe Cole')).toBeOnTheScreen();
  expect(screen.getByText('The exact date of his death')).toBeOnTheScreen();
  expect(screen.queryByText('Ann Venn')).not.toBeOnTheScreen();
});

test('the shared text has living people only after the switch is turned off', async () => {
  await openToFind();
  await pressButton('Share this list');
  await pressText('Share as text');
  expect(await screen.findByText(/^To find.*Sam Cole/s)).not.toHaveTextContent(/Tom|Zoe/);

  await fireEvent(screen.getByLabelText('Hide details of living people'), 'valueChange', false);

  expect(await screen.findByText(/^To find.*Tom Cole/s)).toBeOnTheScreen();
});

async function writeNoteOnSam() {
  await openToFind();
  await pressText('Sam Cole');
  const input = await screen.findByLabelText('Your note');
  await fireEvent.changeText(input, 'Ask for the tithe map');
  await fireEvent(input, 'blur');
  await pressButton('Back');
}

test('a note that was just written is listed', async () => {
  await writeNoteOnSam();

  expect(await screen.findByText('Ask for the tithe map')).toBeOnTheScreen();
});

test('the shared text has a note after its switch is turned on', async () => {
  await writeNoteOnSam();
  await pressButton('Share this list');

  await fireEvent(await screen.findByLabelText('Include my notes'), 'valueChange', true);
  await pressText('Share as text');

  expect(await screen.findByText(/My note: Ask for the tithe map/)).toBeOnTheScreen();
});

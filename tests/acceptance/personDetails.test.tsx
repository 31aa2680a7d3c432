import { fireEvent, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { findFocusNode } from '@tests/support/chartActions';
import { injectFailure } from '@tests/support/createTestServices';
import { openPersonDetails } from '@tests/support/peopleActions';
import { pressButton, renderAppWithFile, waitForTreeTab } from '@tests/support/renderApp';

const TREE: TreeSpec = {
  people: {
    stranger: { name: 'Tam /Venn/' },
    ada: {
      name: 'Ada /Cole/',
      sex: 'F',
      birthDate: '3 MAR 1880',
      deathDate: '5 MAY 1950',
      lines: ['1 NOTE Kept bees'],
    },
    father: { name: 'Hugh /Cole/', sex: 'M' },
    halfSister: { name: 'Ivy /Cole/', sex: 'F' },
    husband: { name: 'John /Smith/', sex: 'M' },
    son: { name: 'Ben /Smith/', sex: 'M', lines: ['1 FAMC @F1@', '2 PEDI adopted'] },
  },
  families: [
    { husband: 'husband', wife: 'ada', marriageDate: '4 JUN 1904', marriagePlace: 'Clun' },
    { husband: 'father', children: ['ada'] },
    { husband: 'father', children: ['halfSister'] },
    { husband: 'stranger', wife: 'strangersWife' },
  ],
};

async function openAda(spec = TREE) {
  const services = await renderAppWithFile(spec);
  await openPersonDetails('Ada Cole');
  return services;
}

async function writeUserNote(text: string) {
  const input = screen.getByLabelText('Your note');
  await fireEvent.changeText(input, text);
  await fireEvent(input, 'blur');
}

test('the header shows the sex, the life span and the age at death', async () => {
  await openAda();

  expect(screen.getByText('Female · 1880–1950 · aged 70')).toBeOnTheScreen();
});

test('a parent in the header opens their details', async () => {
  await openAda();

  await fireEvent.press(screen.getByRole('link', { name: 'Hugh Cole' }));

  expect(await screen.findByRole('heading', { name: 'Hugh Cole' })).toBeOnTheScreen();
});

test('the death of a relative in the life opens that relative', async () => {
  const father = { name: 'Hugh /Cole/', sex: 'M', deathDate: '1911' } as const;
  await openAda({ ...TREE, people: { ...TREE.people, father } });

  await pressButton(/1911.*Father Hugh died/);

  expect(await screen.findByRole('heading', { name: 'Hugh Cole' })).toBeOnTheScreen();
});

test('a life event shows the age at that event', async () => {
  await openAda();

  expect(screen.getByRole('button', { name: /Married John Smith/ })).toHaveTextContent(/age 24/);
});

test('shows the notes in the file', async () => {
  await openAda();

  expect(screen.getByText('Kept bees')).toBeOnTheScreen();
});

test.each([
  [/Father/, /Hugh Cole/],
  [/Half-sister/, /Ivy Cole/],
  [/Husband/, /John Smith/],
  [/Adopted son/, /Ben Smith/],
])('lists a relative with the role %s', async (role, name) => {
  await openAda();

  expect(screen.getByRole('button', { name: role })).toHaveTextContent(name);
});

test('lists the marriage under the spouse', async () => {
  await openAda();

  expect(screen.getByText('Marriage · 4 June 1904 · Clun')).toBeOnTheScreen();
});

test('a relative opens their own details', async () => {
  await openAda();

  await pressButton(/Hugh Cole/);

  expect(await screen.findByRole('heading', { name: 'Hugh Cole' })).toBeOnTheScreen();
});

test('"Center tree here" makes the person the focus of the tree', async () => {
  await openAda();

  await pressButton('Center tree here');

  await waitForTreeTab();
  expect(await findFocusNode()).toHaveAccessibleName(/^Ada Cole/);
});

test.each([
  ['Relate to…', 'Relationship'],
  ['Export branch…', 'Export a branch'],
])('"%s" opens its tool with the person chosen', async (action, title) => {
  await openAda();

  await pressButton(action);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
  expect(await screen.findByText('Ada Cole')).toBeOnTheScreen();
});

test('a family of 5,000 children shows more of them only on request', async () => {
  const children = Array.from({ length: 5000 }, (_, index) => `child${index}`);
  await openAda({ people: { ada: { name: 'Ada /Cole/' } }, families: [{ wife: 'ada', children }] });
  expect(screen.getAllByText('Child')).toHaveLength(20);

  await fireEvent.press(screen.getByText('Show more (4,980)'));

  expect(screen.getAllByText('Child')).toHaveLength(80);
});

test('a long note shows its end after "Read more"', async () => {
  const lines = [`1 NOTE ${'A long story. '.repeat(500)}The end.`];
  await openAda({ people: { ada: { name: 'Ada /Cole/', lines } } });
  expect(screen.queryByText(/The end/)).not.toBeOnTheScreen();

  await pressButton('Read more');

  expect(screen.getByText(/The end/)).toBeOnTheScreen();
});

describe('sharing', () => {
  test('sends the previewed summary', async () => {
    const { sharedTexts } = await openAda();
    await pressButton('Share');
    const previewText = screen.getByText(/• Hugh Cole/).props.children;

    await pressButton('Share…');

    expect(sharedTexts).toEqual([previewText]);
  });

  test("leaves the user's note out by default", async () => {
    const { sharedTexts } = await openAda();
    await writeUserNote('Ask about the locket');

    await pressButton('Share');
    await pressButton('Share…');

    expect(sharedTexts).toEqual([expect.not.stringContaining('locket')]);
  });

  test("includes the user's note once its switch is on", async () => {
    const { sharedTexts } = await openAda();
    await writeUserNote('Ask about the locket');

    await pressButton('Share');
    await fireEvent(screen.getByLabelText('Include my note'), 'valueChange', true);
    await pressButton('Share…');

    expect(sharedTexts).toEqual([expect.stringContaining('My note\nAsk about the locket')]);
  });

  test('a tap on the label of the note switch turns it on', async () => {
    await openAda();
    await writeUserNote('Ask about the locket');
    await pressButton('Share');

    await fireEvent.press(screen.getByText('Include my note'));

    expect(screen.getByText(/My note\s+Ask about the locket/)).toBeOnTheScreen();
  });

  test('"Copy summary" copies the text', async () => {
    const { copiedTexts } = await openAda();

    await pressButton('Share');
    await pressButton('Copy summary');

    expect(copiedTexts).toEqual([expect.stringContaining('Ada Cole\n1880–1950')]);
  });

  test('"Copy summary" confirms the copy', async () => {
    await openAda();

    await pressButton('Share');
    await pressButton('Copy summary');

    expect(await screen.findByText('Summary copied')).toBeOnTheScreen();
  });

  test.each([
    ['Share…', 'shareText', 'Could not share the summary'],
    ['Copy summary', 'copyText', 'Could not copy the summary'],
  ] as const)('a failure of "%s" is shown', async (action, methodName, message) => {
    const { sharing } = await openAda();
    injectFailure(sharing, methodName);

    await pressButton('Share');
    await pressButton(action);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});

import { fireEvent, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { selectMenuItem } from '@tests/support/chartActions';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

const CITED_FAMILY: TreeSpec = {
  people: {
    clara: {
      name: 'Clara /Venn/',
      lines: [
        '2 NICK Clarrie',
        ...['1 BIRT', '2 DATE 9 JAN 1852', '2 SOUR @S1@', '3 PAGE Folio 31', '3 QUAY 3'],
        ...['3 DATA', '4 TEXT Clara, daughter of Edwin', '3 _LINK https://example.org/31'],
        ...['1 BIRT', '2 DATE ABT 1854', '2 SOUR @S2@'],
        ...['1 ASSO @ada@', '2 RELA godmother'],
      ],
    },
    ada: { name: 'Ada /Cole/' },
  },
  recordLines: [
    ...['0 @S1@ SOUR', '1 TITL Parish register', '1 AUTH The vicar', '1 REPO @R1@'],
    ...['0 @S2@ SOUR', '1 TITL 1911 census'],
    ...['0 @R1@ REPO', '1 NAME County archive'],
  ],
};

async function openClara() {
  await renderAppWithFile(CITED_FAMILY);
  await pressTab('People');
  await fireEvent.press(await screen.findByText('Clara Venn'));
}

async function searchSources(query: string) {
  await renderAppWithFile(CITED_FAMILY);
  await pressTab('More');
  await pressButton(/Sources/);
  await fireEvent.changeText(await screen.findByLabelText('Search titles and authors'), query);
}

test('an event with a citation count opens where the fact comes from', async () => {
  await openClara();
  await screen.findAllByLabelText('2 citations');

  await pressButton(/9 January 1852/);

  await screen.findByText('Parish register');
  for (const text of [
    'The vicar',
    'Folio 31',
    'Primary evidence',
    'Clara, daughter of Edwin',
    'County archive',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the web address of a citation is selectable text', async () => {
  await openClara();

  await pressButton(/9 January 1852/);

  expect(await screen.findByText('https://example.org/31')).toHaveProp('selectable', true);
});

test('conflicting births are listed on one screen', async () => {
  await openClara();

  await pressButton(/c\. 1854/);

  expect(await screen.findByText(/2 versions of this fact/)).toBeOnTheScreen();
  expect(screen.getAllByText('9 January 1852')).not.toHaveLength(0);
});

test('a source on Person details opens only its own citations', async () => {
  await openClara();

  await pressButton(/Parish register/);

  expect(await screen.findByText('Folio 31')).toBeOnTheScreen();
  expect(screen.queryByText('1911 census')).toBeNull();
});

test('"Show all citations" lists the citations of every event', async () => {
  await openClara();

  await pressButton(/Show all citations/);

  expect(await screen.findByRole('heading', { name: 'Birth · 1852' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Birth (alternative) · c. 1854' })).toBeOnTheScreen();
});

test('Person details lists other names', async () => {
  await openClara();

  expect(await screen.findByText('Clarrie')).toBeOnTheScreen();
});

test('Person details lists associated people with their role', async () => {
  await openClara();

  expect(await screen.findByRole('button', { name: /Ada Cole/ })).toHaveTextContent(/Godmother/);
});

test('the raw record follows a pointer to another record', async () => {
  await openClara();

  await selectMenuItem('More options', 'Raw record');
  await pressButton(/2 SOUR @S1@/);

  expect(await screen.findByText('1 AUTH The vicar')).toBeOnTheScreen();
});

test('a source found by its author shows who cites it', async () => {
  await searchSources('vicar');
  await screen.findByText('Matches');

  await pressButton(/Parish register/);

  expect(await screen.findByRole('button', { name: /Clara Venn/ })).toHaveTextContent(/Birth/);
});

test('a source search without a match shows the empty state', async () => {
  await searchSources('probate');

  expect(await screen.findByText('No matching sources')).toBeOnTheScreen();
});

test('a file without sources shows the empty state', async () => {
  await renderAppWithFile({ people: { ada: {} } });
  await pressTab('More');

  await pressButton(/Sources/);

  expect(await screen.findByText('No sources in this file')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { openPersonDetails } from '@tests/support/peopleActions';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';

async function openNora(lines: string[], recordLines: string[] = []) {
  await renderAppWithFile({ people: { nora: { name: 'Nora /Pike/', lines } }, recordLines });
  await openPersonDetails('Nora Pike');
}

async function openIvo(noraLines: string[]) {
  const spec: TreeSpec = {
    people: { nora: { name: 'Nora /Pike/', lines: noraLines }, ivo: { name: 'Ivo /Marsh/' } },
  };
  await renderAppWithFile(spec);
  await openPersonDetails('Ivo Marsh');
}

describe('Person details', () => {
  test('lists a value of an unknown tag as "Other detail"', async () => {
    await openNora(['1 _GUILD Glovers']);

    expect(screen.getByText('Other detail').parent).toHaveTextContent(/Glovers/);
  });

  test('shows the note of a name', async () => {
    await openNora(['2 NOTE Written Pyke in the register']);

    expect(screen.getByText('Written Pyke in the register')).toBeOnTheScreen();
  });

  test('opens the citation of a linked note', async () => {
    await openNora(
      ['1 NOTE @N1@'],
      ['0 @N1@ NOTE Wove linen', '1 SOUR @S1@', '2 PAGE Back cover', '0 @S1@ SOUR', '1 TITL Diary'],
    );

    await pressButton(/Diary Source of this note/);

    expect(await screen.findByText('Back cover')).toBeOnTheScreen();
  });
});

describe('Evidence', () => {
  test('lists the coordinates of a place under "More details"', async () => {
    await openNora(['1 BIRT', '2 PLAC Clun', '3 MAP', '4 LATI N52.42', '4 LONG W3.03']);

    await pressButton(/Birth/);

    expect((await screen.findByText('More details')).parent).toHaveTextContent(/52\.42° N/);
  });

  test('lists an unknown value of a citation under "More details"', async () => {
    await openNora(['1 BIRT', '2 DATE 1850', '2 SOUR Register', '3 _SHELF Top left']);

    await pressButton(/^1850.*Birth/);

    expect((await screen.findByText('More details')).parent).toHaveTextContent(/Top left/);
  });
});

test('the Timeline opens the evidence for an event of a family without members', async () => {
  await renderAppWithFile({
    people: { nora: {} },
    families: [{ lines: ['1 MARR', '2 DATE 1802', '2 NOTE The names are illegible'] }],
  });
  await pressTab('More');
  await pressButton(/Timeline/);

  await pressButton(/Unknown couple/);
  await pressButton('Show the evidence');

  expect(await screen.findByText('The names are illegible')).toBeOnTheScreen();
});

describe('an associate', () => {
  const CHRISTENING_LINES = ['1 CHR', '2 DATE 1850', '2 _ASSO @ivo@', '3 RELA GODF'];

  test('has the event and their role among their life events', async () => {
    await openIvo(CHRISTENING_LINES);

    const row = await screen.findByRole('button', { name: /Christening · Nora Pike/ });

    expect(row).toHaveTextContent(/Role: Godfather/);
  });

  test('reaches the main person through the event', async () => {
    await openIvo(CHRISTENING_LINES);

    await pressButton(/Christening · Nora Pike/);
    await pressButton(/Main person/);

    expect(await screen.findByRole('heading', { name: 'Nora Pike' })).toBeOnTheScreen();
  });

  test('has a role without an event on their own details', async () => {
    await openIvo(['1 ASSO @ivo@', '2 RELA Guardian']);

    const row = await screen.findByRole('button', { name: /Ivo’s role: Guardian/ });

    expect(row).toHaveTextContent(/Nora Pike/);
  });
});

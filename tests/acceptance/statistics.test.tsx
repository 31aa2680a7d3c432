import { screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { pressButton, pressTab, renderApp, renderAppWithFile } from '@tests/support/renderApp';

const FAMILY: TreeSpec = {
  people: {
    tam: { name: 'Tam /Venn/', birthDate: '1875', birthPlace: 'Clun, England' },
    ada: { name: 'Ada /Cole/', birthDate: '1879', deathDate: '1961' },
    orla: { name: 'Orla /Venn/', birthDate: '1904', birthPlace: 'Clun, England' },
  },
  families: [{ husband: 'tam', wife: 'ada', children: ['orla'] }],
};

async function openStatistics(spec: TreeSpec) {
  await renderAppWithFile(spec);
  await pressTab('More');
  await pressButton(/Statistics/);
}

test('the totals describe the file', async () => {
  await openStatistics(FAMILY);

  expect(await screen.findByLabelText('People: 3')).toBeVisible();
  expect(screen.getByLabelText('Family: 1')).toBeVisible();
  expect(screen.getByLabelText('Events: 4')).toBeVisible();
  expect(screen.getByLabelText('Years covered: 1875–1961')).toBeVisible();
});

test('each century has a labelled bar', async () => {
  await openStatistics(FAMILY);

  expect(await screen.findByLabelText('1800s: 2 births')).toBeVisible();
  expect(screen.getByLabelText('1900s: 1 birth')).toBeVisible();
});

describe('a file that spans 30 centuries from BCE', () => {
  beforeEach(async () => {
    const years = Array.from({ length: 30 }, (_, index) => index * 100 - 950);
    const entries = years.map((year, index) => [`I${index}`, { birthDate: String(year) }]);
    await openStatistics({ people: Object.fromEntries(entries) });
  });

  test('starts with the latest eight', async () => {
    expect(await screen.findAllByLabelText(/: 1 birth$/)).toHaveLength(8);
    expect(screen.getByLabelText('1900s: 1 birth')).toBeVisible();
  });

  test('shows every one on request', async () => {
    await pressButton('Show 22 more centuries');

    expect(screen.getAllByLabelText(/: 1 birth$/)).toHaveLength(30);
  });
});

test('the longest life opens its person', async () => {
  await openStatistics(FAMILY);
  await screen.findByLabelText('Longest life: About 82 years');

  await pressButton(/Ada Cole/);

  expect(await screen.findByRole('heading', { name: 'Ada Cole' })).toBeVisible();
});

test('a surname opens its people', async () => {
  await openStatistics(FAMILY);

  await pressButton('Venn: 2 people');

  expect(await screen.findByText('Orla Venn')).toBeVisible();
});

test('a place opens its events', async () => {
  await openStatistics(FAMILY);

  await pressButton('Clun, England: 2 events');

  expect(await screen.findByText('Orla Venn')).toBeVisible();
});

test('the figure of a place agrees with the screen that it opens', async () => {
  await openStatistics({ people: { ada: { birthPlace: 'London', deathPlace: 'Soho, London' } } });

  await pressButton('London: 2 events');

  expect(await screen.findByText(/2 events/)).toBeVisible();
});

test('a chart without data names the missing data', async () => {
  await openStatistics({ people: { orla: { name: 'Orla' } } });

  expect(await screen.findByText('None of these people has a year of birth.')).toBeVisible();
  expect(await screen.findByText('None of these people has a surname.')).toBeVisible();
  expect(screen.getByText('No event of these people has a place.')).toBeVisible();
});

test('Statistics asks for a file when none is open', async () => {
  await renderApp();
  await pressTab('More');

  await pressButton(/Statistics/);

  expect(await screen.findByRole('heading', { name: 'No file open' })).toBeVisible();
});

import { act, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { selectMenuItem } from '@tests/support/chartActions';
import { createTestServices } from '@tests/support/createTestServices';
import { pressButton, pressTab, renderAppWithFile } from '@tests/support/renderApp';
import { changeAppState } from '@tests/support/systemEvents';

const JUNE_15_NOON = new Date(2026, 5, 15, 12);
const JUNE_16_MIDNIGHT = new Date(2026, 5, 16);

const FAMILY: TreeSpec = {
  people: {
    ada: { name: 'Ada /Cole/', sex: 'F', birthDate: '15 JUN 1904', birthPlace: 'Clun, England' },
    tam: { name: 'Tam /Venn/', deathDate: '16 JUN 1999' },
  },
  families: [{ wife: 'ada', children: ['tam'] }],
};

// The AppState mock would otherwise keep the listeners of earlier tests.
beforeEach(() => jest.clearAllMocks());

async function openHome(spec: TreeSpec, currentDate = JUNE_15_NOON) {
  const services = createTestServices();
  services.setCurrentDate(currentDate);
  await renderAppWithFile(spec, services);
  await pressTab('Home');
  return services;
}

test("acceptance check 11: Home shows a birth that is dated today's day and month", async () => {
  await openHome(FAMILY);

  expect(await screen.findByRole('button', { name: /Ada Cole was born/ })).toHaveTextContent(
    /1904 · Clun · 122 years ago/,
  );
});

test('an event opens its person', async () => {
  await openHome(FAMILY);

  await pressButton(/Ada Cole was born/);

  expect(await screen.findByRole('heading', { name: 'Ada Cole' })).toBeVisible();
});

test('a day without events shows the next anniversary', async () => {
  await openHome(FAMILY, new Date(2026, 5, 12));

  expect(await screen.findByText(/next anniversary is on 15 June, in 3 days/)).toBeVisible();
  expect(screen.getByText('1904 · Clun · 122nd anniversary')).toBeVisible();
});

test('a file without exact days has an empty state', async () => {
  await openHome({ people: { ada: { birthDate: '1904' } } });

  expect(await screen.findByText('No anniversaries')).toBeVisible();
});

test('the card follows the local date across midnight', async () => {
  const services = await openHome(FAMILY, new Date(2026, 5, 15, 23, 59));
  await screen.findByText('Ada Cole was born');

  services.setCurrentDate(JUNE_16_MIDNIGHT);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(await screen.findByText('Tam Venn died')).toBeVisible();
});

test('the card follows the local date when the app resumes', async () => {
  const services = await openHome(FAMILY);
  await screen.findByText('Ada Cole was born');

  services.setCurrentDate(JUNE_16_MIDNIGHT);
  await changeAppState('active');

  expect(await screen.findByText('Tam Venn died')).toBeVisible();
});

test('"See all" lists the events that the card omits', async () => {
  const entries = [...'abcde'].map((id) => [id, { birthDate: '15 JUN 1904' }]);
  await openHome({ people: Object.fromEntries(entries) });
  expect(await screen.findAllByText(/was born$/)).toHaveLength(3);

  await pressButton(/See all/);

  expect(await screen.findAllByText(/was born$/)).toHaveLength(5);
});

test('the relationship to the home person opens its path', async () => {
  const tam = { name: 'Tam /Venn/', birthDate: '15 JUN 1930' };
  await openHome({ ...FAMILY, people: { ...FAMILY.people, tam } });
  await pressButton(/Tam Venn was born/);
  await selectMenuItem('More options', 'This is me');
  await pressButton('Back');

  await pressButton('Your mother');

  expect(await screen.findByRole('heading', { name: 'Mother' })).toBeVisible();
});

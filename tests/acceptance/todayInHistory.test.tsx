import { act, screen } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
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

test('a day without events says so', async () => {
  await openHome(FAMILY, new Date(2026, 5, 12));

  expect(await screen.findByText('No anniversaries today.')).toBeVisible();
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

  await pressButton('See all 5');

  expect(await screen.findAllByText(/was born$/)).toHaveLength(5);
});

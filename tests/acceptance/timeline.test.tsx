import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TreeSpec } from '@tests/builders/buildGedcomText';
import { pressButton, pressTab, renderApp, renderAppWithFile } from '@tests/support/renderApp';

const COUPLE: TreeSpec = {
  people: {
    tam: { name: 'Tam /Venn/', deathDate: '1972', deathPlace: 'Bath' },
    ada: { name: 'Ada /Cole/', birthDate: '12 MAR 1904', birthPlace: 'Clun', deathPlace: 'Lyon' },
  },
  families: [{ husband: 'tam', wife: 'ada', marriageDate: '4 JUN 1927', marriagePlace: 'Ludlow' }],
};

async function openTimeline(spec: TreeSpec) {
  await renderAppWithFile(spec);
  await pressTab('More');
  await pressButton(/Timeline/);
}

/** Each event of `COUPLE` has a place of its own, which identifies its row. */
function getListedPlaces() {
  return screen.getAllByText(/^(Bath|Clun|Ludlow|Lyon)$/).map((text) => text.props.children);
}

async function toggleFilter(label: string) {
  await fireEvent.press(await screen.findByLabelText(label));
}

test('dated events are listed in ascending order', async () => {
  await openTimeline(COUPLE);

  await waitFor(() => expect(getListedPlaces()).toEqual(['Clun', 'Ludlow', 'Bath']));
});

test('a filter chip hides its type of event', async () => {
  await openTimeline(COUPLE);

  await toggleFilter('Death');

  await waitFor(() => expect(getListedPlaces()).toEqual(['Clun', 'Ludlow']));
});

test('filters that match nothing can be reset', async () => {
  await openTimeline({ people: { ada: { birthDate: '1904', birthPlace: 'Clun' } } });
  await toggleFilter('Birth');

  await pressButton('Show all types');

  await waitFor(() => expect(getListedPlaces()).toEqual(['Clun']));
});

test('an event opens its person', async () => {
  await openTimeline(COUPLE);

  await pressButton(/Bath/);

  expect(await screen.findByRole('heading', { name: 'Tam Venn' })).toBeVisible();
});

test('a family event offers each spouse', async () => {
  await openTimeline(COUPLE);
  await pressButton(/Tam Venn & Ada Cole/);

  await pressButton(/1904–\?/);

  expect(await screen.findByRole('heading', { name: 'Ada Cole' })).toBeVisible();
});

test('a screen reader moves the histogram to the next period that has events', async () => {
  await openTimeline(COUPLE);
  const histogram = await screen.findByLabelText('Jump to a period');

  await fireEvent(histogram, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(histogram).toHaveAccessibilityValue({ text: '1920–1929 · 1 event' });
});

test('a file without dated events has an empty state', async () => {
  await openTimeline({ people: { ada: { birthPlace: 'Clun' } } });

  expect(await screen.findByText('No dated events')).toBeVisible();
});

test('Timeline asks for a file when none is open', async () => {
  await renderApp();
  await pressTab('More');

  await pressButton(/Timeline/);

  expect(await screen.findByRole('heading', { name: 'No file open' })).toBeVisible();
});

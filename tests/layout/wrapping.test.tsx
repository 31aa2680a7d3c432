import { screen } from '@testing-library/react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { EventRow } from '@/components/events/EventRow';
import { buildPerson } from '@tests/builders/buildTree';

import { PHONE, renderLayout, SMALL_PHONE, TABLET } from './renderLayout';

const LEADING_TEXT = 'Are you in this tree? Choose yourself from its people.';
const TRAILING_TEXT = 'Find me in this tree';

const ROWS = {
  "a banner's action": (
    <Banner message={LEADING_TEXT} action={{ label: TRAILING_TEXT, onPress: jest.fn() }} />
  ),
  "an event row's trailing content": (
    <EventRow
      event={buildPerson({ birthDate: '1900' }).events[0]!}
      title={LEADING_TEXT}
      trailing={<AppText>{TRAILING_TEXT}</AppText>}
      isFirst
      isLast
    />
  ),
};

describe.each(Object.entries(ROWS))('%s', (_name, row) => {
  test.each([SMALL_PHONE, { ...PHONE, fontScale: 2 }])(
    'is below the text at a width of $width and font scale $fontScale',
    async (display) => {
      const { getFrame } = await renderLayout(row, display);

      expect(getFrame(screen.getByText(TRAILING_TEXT)).top).toBeGreaterThanOrEqual(
        getFrame(screen.getByText(LEADING_TEXT)).bottom,
      );
    },
  );

  test('is beside the text on a tablet', async () => {
    const { getFrame } = await renderLayout(row, TABLET);

    expect(getFrame(screen.getByText(TRAILING_TEXT)).left).toBeGreaterThanOrEqual(
      getFrame(screen.getByText(LEADING_TEXT)).right,
    );
  });
});

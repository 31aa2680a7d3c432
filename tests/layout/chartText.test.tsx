import { screen } from '@testing-library/react-native';

import { TAG_HEIGHT } from '@/domain/layout/familyChart/nodeGeometry';
import { Pill } from '@/screens/tree/canvas/Pill';

import { PHONE, renderLayout } from './renderLayout';

const PILL_BORDER_WIDTH = 1;

// Android rounds a line's height up to whole pixels, and shrinks a font whose line does not fit.
test("a pill's line of text is lower than the space inside its border", async () => {
  const { getFrame } = await renderLayout(<Pill text="+1" hasBorder />, PHONE);

  const { top, bottom } = getFrame(screen.getByText('+1', { includeHiddenElements: true }));

  expect(bottom - top).toBeLessThan(TAG_HEIGHT - 2 * PILL_BORDER_WIDTH);
});

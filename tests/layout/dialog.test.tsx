import { screen } from '@testing-library/react-native';

import { AppDialog } from '@/components/AppDialog';

import { PHONE, renderLayout, TABLET } from './renderLayout';

const TITLE = 'Delete all app data?';
const MESSAGE = 'This deletes every note, bookmark and setting. It cannot be undone. '.repeat(2);
const DIALOG = <AppDialog title={TITLE} message={MESSAGE} actions={null} onDismiss={jest.fn()} />;

describe.each([PHONE, TABLET])('at a width of $width', (display) => {
  test('a dialog shows its whole message without scrolling', async () => {
    const { getFrame } = await renderLayout(DIALOG, display);

    const scrollContent = screen.getByText(MESSAGE).parent!;
    expect(getFrame(scrollContent.parent!).height).toBeCloseTo(getFrame(scrollContent).height);
  });

  test("a dialog's content is centered in the window", async () => {
    const { getFrame } = await renderLayout(DIALOG, display);

    const { left, right } = getFrame(screen.getByText(TITLE));
    expect(left).toBeCloseTo(display.width - right);
  });
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { UnderlineTabs } from './UnderlineTabs';

const OPTIONS = [
  { value: 'life', label: 'Life' },
  { value: 'sources', label: 'Sources' },
];

test('scrolls a newly selected tab into view', async () => {
  await render(<UnderlineTabs options={OPTIONS} value="life" onChange={jest.fn()} />);
  await fireEvent(screen.getByRole('tab', { name: 'Sources' }), 'layout', {
    nativeEvent: { layout: { x: 400, y: 0, width: 80, height: 48 } },
  });

  await screen.rerender(<UnderlineTabs options={OPTIONS} value="sources" onChange={jest.fn()} />);

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith(
    expect.objectContaining({ x: 352 }),
  );
});

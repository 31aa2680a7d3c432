import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/theme/themes';

interface DividerProps {
  readonly inset?: number;
}

export const Divider = memo(function Divider({ inset = 0 }: DividerProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={{ height: 1, marginHorizontal: inset, backgroundColor: palette.outlineVariant }} />
  );
});

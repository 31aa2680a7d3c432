import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { NODE_RADIUS } from '@/theme/chartStyles';
import { usePalette } from '@/theme/themes';

interface EmptyBoxProps extends ViewProps {
  readonly resolution?: number;
}

/** The dashed outline that stands for a parent who is not in the file. */
export function EmptyBox({ resolution = 1, style, ...viewProps }: EmptyBoxProps): ReactNode {
  const borderStyle = {
    borderStyle: 'dashed',
    borderWidth: resolution,
    borderRadius: NODE_RADIUS * resolution,
    borderColor: usePalette().outline,
  } as const;
  return <View style={[borderStyle, style]} {...viewProps} />;
}

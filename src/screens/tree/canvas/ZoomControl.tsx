import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { applyOpacity } from '@/theme/colors';
import { MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { MAX_SCALE, MIN_SCALE } from './cameraPose';

const ZOOM_FACTOR = 1.5;

interface ZoomControlProps {
  readonly scale: number;
  readonly onZoom: (factor: number) => void;
  readonly onFit: () => void;
  readonly style: StyleProp<ViewStyle>;
}

export function ZoomControl({ scale, onZoom, onFit, style }: ZoomControlProps): ReactNode {
  const { t } = useTranslation('tree');
  const palette = usePalette();

  const colors = {
    backgroundColor: palette.surface,
    borderColor: applyOpacity(palette.primary, 0.45),
  };
  return (
    <View style={[styles.control, style]}>
      <View style={[styles.pill, colors]} />
      <IconButton
        icon="add"
        color="onSurface"
        label={t('zoom.in')}
        disabled={scale >= MAX_SCALE}
        onPress={() => onZoom(ZOOM_FACTOR)}
      />
      <IconButton
        icon="remove"
        color="onSurface"
        label={t('zoom.out')}
        disabled={scale <= MIN_SCALE}
        onPress={() => onZoom(1 / ZOOM_FACTOR)}
      />
      <IconButton icon="scan-outline" label={t('zoom.fit')} onPress={onFit} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { position: 'absolute' },
  // Narrower than the touch targets, to cover less of the chart.
  pill: { position: 'absolute', inset: 4, borderWidth: 1, borderRadius: MIN_TOUCH_TARGET_SIZE },
});

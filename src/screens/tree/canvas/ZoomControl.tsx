import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/IconButton';

import { MAX_SCALE, MIN_SCALE } from './cameraPose';
import { ControlSurface } from './ControlSurface';

const ZOOM_FACTOR = 1.75;

interface ZoomControlProps {
  readonly scale: number;
  readonly onZoom: (targetScale: number) => void;
  readonly onCenter: () => void;
}

export function ZoomControl({ scale, onZoom, onCenter }: ZoomControlProps): ReactNode {
  const { t } = useTranslation('tree');
  return (
    <ControlSurface>
      <IconButton
        icon="remove"
        color="onSurface"
        label={t('zoom.out')}
        disabled={scale <= MIN_SCALE}
        onPress={() => onZoom(scale / ZOOM_FACTOR)}
        style={styles.button}
      />
      <IconButton
        icon="add"
        color="onSurface"
        label={t('zoom.in')}
        disabled={scale >= MAX_SCALE}
        onPress={() => onZoom(scale * ZOOM_FACTOR)}
        style={styles.button}
      />
      <IconButton
        icon="locate-outline"
        label={t('zoom.center')}
        onPress={onCenter}
        style={styles.button}
      />
    </ControlSurface>
  );
}

const styles = StyleSheet.create({
  button: { width: 44 },
});

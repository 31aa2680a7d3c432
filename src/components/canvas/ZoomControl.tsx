import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/Icon';

import { IconButton } from '../IconButton';
import { MAX_SCALE, MIN_SCALE } from './cameraPose';
import { ControlSurface } from './ControlSurface';

const ZOOM_FACTOR = 1.75;

interface ZoomControlProps {
  readonly scale: number;
  readonly minScale?: number;
  readonly centerIcon?: IconName;
  readonly centerLabel?: string;
  readonly onZoom: (targetScale: number) => void;
  readonly onCenter: () => void;
}

export function ZoomControl({
  scale,
  minScale = MIN_SCALE,
  centerIcon = 'locate-outline',
  centerLabel,
  onZoom,
  onCenter,
}: ZoomControlProps): ReactNode {
  const { t } = useTranslation('tree');
  return (
    <ControlSurface>
      <IconButton
        icon="remove"
        color="onSurface"
        label={t('zoom.out')}
        disabled={scale <= minScale}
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
        icon={centerIcon}
        label={centerLabel ?? t('zoom.center')}
        onPress={onCenter}
        style={styles.button}
      />
    </ControlSurface>
  );
}

const styles = StyleSheet.create({
  button: { width: 44 },
});

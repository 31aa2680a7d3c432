import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Rect } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { getFanGapStyle, getLinkStyle } from '@/theme/chartStyles';
import { usePalette } from '@/theme/themes';

import { Swatch } from './FanLegend';
import { useFanChart } from './useFanChart';
import { useFanLegend } from './useFanLegend';
import { KeyDialog, KeyRow, KeySymbol } from '../KeyDialog';
import type { TreeOverlayProps } from '../TreeView';

const SEGMENT_PROPS = { x: -14, y: -10, width: 28, height: 20, rx: 3 };

/** Explains the colours that the fan has now. */
export function FanKeyDialog(props: TreeOverlayProps): ReactNode {
  const { t } = useTranslation('fan');
  const palette = usePalette();
  const colorMode = props.options.fanColorMode;
  const { legend } = useFanLegend(props, useFanChart(props));
  return (
    <KeyDialog onDismiss={props.onDismiss}>
      <AppText align="center">{t(`key.colorModes.${colorMode}`)}</AppText>
      {legend.map(({ label, color }) => (
        <KeyRow key={color} label={label}>
          <Swatch color={color} />
        </KeyRow>
      ))}
      <Divider />
      <KeyRow label={t('key.gap')}>
        <KeySymbol>
          <Rect {...SEGMENT_PROPS} {...getFanGapStyle(palette)} />
        </KeySymbol>
      </KeyRow>
      <KeyRow label={t('key.nonBirth')}>
        <KeySymbol>
          <Rect {...SEGMENT_PROPS} {...getLinkStyle('nonBirth', palette)} />
        </KeySymbol>
      </KeyRow>
    </KeyDialog>
  );
}

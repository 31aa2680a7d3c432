import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { LINK_KINDS } from '@/domain/layout/familyChart/FamilyChart';
import { getLinkStyle } from '@/theme/chartStyles';
import { SEX_COLOR_ROLES } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { MoreRelativesMarker } from './NodeShape';
import { OccurrenceBadge } from './OccurrenceBadge';

const SYMBOL_PROPS = { width: 36, height: 16, viewBox: '-18 -10 36 16' };

/** Explains the family tree's gestures and symbols. */
export function ChartKeyDialog({ onDismiss }: { readonly onDismiss: () => void }): ReactNode {
  const { t } = useTranslation(['tree', 'common']);
  const palette = usePalette();
  return (
    <AppDialog
      visible
      title={t('menu.key')}
      message={t('key.gestures')}
      actions={<AppButton mode="text" label={t('common:actions.close')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Divider />
      <KeyRow label={t('key.colors')}>
        <Svg {...SYMBOL_PROPS}>
          {Object.values(SEX_COLOR_ROLES).map((role, index) => (
            <Circle key={role} cx={12 * (index - 1)} cy={-2} r={5} fill={palette[role]} />
          ))}
        </Svg>
      </KeyRow>
      {LINK_KINDS.map((kind) => (
        <KeyRow key={kind} label={t(`key.${kind}`)}>
          <Svg {...SYMBOL_PROPS}>
            <Path d="M-16,-2H16" {...getLinkStyle(kind, palette)} />
          </Svg>
        </KeyRow>
      ))}
      <KeyRow label={t('key.marker')}>
        <Svg {...SYMBOL_PROPS}>
          <MoreRelativesMarker color={palette.male} />
        </Svg>
      </KeyRow>
      <KeyRow label={t('key.badge')}>
        <OccurrenceBadge count={2} />
      </KeyRow>
    </AppDialog>
  );
}

interface KeyRowProps {
  readonly label: string;
  readonly children: ReactNode;
}

function KeyRow({ label, children }: KeyRowProps): ReactNode {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.symbol}>
        {children}
      </View>
      <AppText color="onSurface" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  symbol: { width: SYMBOL_PROPS.width, alignItems: 'center' },
  label: { flex: 1 },
});

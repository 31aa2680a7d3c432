import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import type { LinkKind } from '@/domain/layout/familyChart/FamilyChart';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { getLinkStyle } from '@/theme/chartStyles';
import { SEX_COLOR_ROLES } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

interface KeyDialogProps extends PropsWithChildren {
  readonly onDismiss: () => void;
}

/** Explains a chart's gestures, and its symbols with the `KeyRow`s in `children`. */
export function KeyDialog({ onDismiss, children }: KeyDialogProps): ReactNode {
  const { t } = useTranslation(['tree', 'common']);
  return (
    <AppDialog
      title={t('menu.key')}
      message={t('key.gestures')}
      actions={<AppButton mode="text" label={t('common:actions.close')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      <Divider />
      {children}
    </AppDialog>
  );
}

export function KeyRow({
  label,
  children,
}: PropsWithChildren<{ readonly label: string }>): ReactNode {
  const isCompact = useIsCompactLayout();
  return (
    <View style={isCompact ? styles.compactRow : styles.row}>
      <View aria-hidden style={!isCompact && styles.symbol}>
        {children}
      </View>
      <AppText color="onSurface" style={!isCompact && styles.label}>
        {label}
      </AppText>
    </View>
  );
}

/** A small drawing, 36 by 24 units around the origin. */
export function KeySymbol({ children }: PropsWithChildren): ReactNode {
  return (
    <Svg width={36} height={24} viewBox="-18 -12 36 24">
      {children}
    </Svg>
  );
}

export function SexColorsKeyRow(): ReactNode {
  const { t } = useTranslation('tree');
  const palette = usePalette();
  return (
    <KeyRow label={t('key.colors')}>
      <KeySymbol>
        {Object.values(SEX_COLOR_ROLES).map((role, index) => (
          <Circle key={role} cx={12 * (index - 1)} r={5} fill={palette[role]} />
        ))}
      </KeySymbol>
    </KeyRow>
  );
}

export function LinkKeyRow({ kind }: { readonly kind: LinkKind }): ReactNode {
  const { t } = useTranslation('tree');
  const palette = usePalette();
  return (
    <KeyRow label={t(`key.${kind}`)}>
      <KeySymbol>
        <Path d="M-16,0H16" {...getLinkStyle(kind, palette)} />
      </KeySymbol>
    </KeyRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  compactRow: { alignItems: 'flex-start', gap: 4 },
  symbol: { width: 96, alignItems: 'center' },
  label: { flex: 1 },
});

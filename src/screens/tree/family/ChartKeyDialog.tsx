import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import { Divider } from '@/components/Divider';
import { LINK_KINDS } from '@/domain/layout/familyChart/FamilyChart';
import { getLinkStyle, getNodeColors } from '@/theme/chartStyles';
import { SEX_COLOR_ROLES } from '@/theme/colors';
import { usePalette } from '@/theme/themes';

import { TagPill } from './TagPill';

const SYMBOL_PROPS = { width: 36, height: 24, viewBox: '-18 -12 36 24' };

/** Explains the family chart's gestures and symbols. */
export function ChartKeyDialog({ onDismiss }: { readonly onDismiss: () => void }): ReactNode {
  const { t } = useTranslation(['tree', 'common']);
  const palette = usePalette();
  const marriedInColors = getNodeColors('M', palette, true);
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
            <Circle key={role} cx={12 * (index - 1)} r={5} fill={palette[role]} />
          ))}
        </Svg>
      </KeyRow>
      <KeyRow label={t('key.marriedIn')}>
        <Svg {...SYMBOL_PROPS}>
          <Rect
            x={-14}
            y={-11}
            width={28}
            height={22}
            rx={6}
            fill={marriedInColors.fill[0]}
            stroke={marriedInColors.border}
          />
        </Svg>
      </KeyRow>
      {LINK_KINDS.map((kind) => (
        <KeyRow key={kind} label={t(`key.${kind}`)}>
          <Svg {...SYMBOL_PROPS}>
            <Path d="M-16,0H16" {...getLinkStyle(kind, palette)} />
          </Svg>
        </KeyRow>
      ))}
      <KeyRow label={t('key.continuation')}>
        <Svg {...SYMBOL_PROPS}>
          <Path d="M0,-11V-3A7,7 0 1 0 0.1,-3" {...getLinkStyle('birth', palette)} />
        </Svg>
      </KeyRow>
      <KeyRow label={t('key.children')}>
        <TagPill tag={{ kind: 'children', count: 3 }} />
      </KeyRow>
      <KeyRow label={t('key.otherParents')}>
        <TagPill tag={{ kind: 'otherParents' }} />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  symbol: { width: 88, alignItems: 'center' },
  label: { flex: 1 },
});

import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { CARD_RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { useTreeOptions, useUpdateTreeOptions } from '../useTreeOptions';

const GESTURES = [
  { name: 'tap', icon: 'hand-left-outline' },
  { name: 'hold', icon: 'finger-print-outline' },
  { name: 'pinch', icon: 'resize-outline' },
] as const satisfies readonly { name: string; icon: IconName }[];

const MAX_FONT_SCALE = 1.2;
/** In a narrower window, measured in units of the font scale, the words take the icons' space. */
const MIN_WIDTH_FOR_ICONS = 360;

/**
 * Explains the gestures once. After `hasTapped` it is not shown on a later visit, but it stays until
 * it is closed, since its removal would shift the chart in the middle of a transition.
 */
export function GestureHint({ hasTapped }: { readonly hasTapped: boolean }): ReactNode {
  const { t } = useTranslation('tree');
  const backgroundColor = usePalette().primaryContainer;
  const { width, fontScale } = useWindowDimensions();
  const isCompact = useIsCompactLayout();
  const { isGestureHintDismissed } = useTreeOptions();
  const updateOptions = useUpdateTreeOptions();
  const [isVisible, setIsVisible] = useState(!isGestureHintDismissed);

  const needsSaving = !isGestureHintDismissed && (hasTapped || !isVisible);
  useEffect(() => {
    if (needsSaving) updateOptions({ isGestureHintDismissed: true });
  }, [needsSaving, updateOptions]);

  // In the compact layout, the chart needs the height. The chart's key also lists the gestures.
  if (!isVisible || isCompact) return null;
  return (
    <View style={[styles.hint, { backgroundColor }]}>
      {GESTURES.map(({ name, icon }) => (
        <View key={name} style={styles.gesture}>
          {width / fontScale >= MIN_WIDTH_FOR_ICONS && <Icon name={icon} size={18} />}
          <AppText
            variant="smallLabel"
            color="primary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.label}
          >
            {t(`hint.${name}`)}
          </AppText>
        </View>
      ))}
      <IconButton icon="close" label={t('hint.dismiss')} onPress={() => setIsVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: 4,
    width: '100%',
    maxWidth: 504,
    paddingLeft: 12,
    borderRadius: CARD_RADIUS,
  },
  gesture: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6, paddingVertical: 4 },
  label: { flex: 1 },
});

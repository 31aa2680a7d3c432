import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { CARD_RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

/** Releasing the row beyond this distance removes it. */
const REMOVE_THRESHOLD = 120;

interface SwipeToRemoveProps {
  readonly onRemove: () => void;
  readonly children: ReactNode;
}

export function SwipeToRemove({ onRemove, children }: SwipeToRemoveProps): ReactNode {
  return (
    <Swipeable
      renderRightActions={(_progress, translation) => <RemoveIndicator translation={translation} />}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpen={onRemove}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

interface RemoveIndicatorProps {
  readonly translation: SharedValue<number>;
}

/** Fades in behind the row, and is opaque from the distance at which a release removes it. */
function RemoveIndicator({ translation }: RemoveIndicatorProps): ReactNode {
  const { t } = useTranslation('home');
  const backgroundColor = usePalette().error;
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(Math.abs(translation.get()) / REMOVE_THRESHOLD, 1),
  }));
  return (
    <Animated.View style={[styles.indicator, { backgroundColor }, fadeStyle]} aria-hidden>
      <Icon name="trash-outline" color="background" />
      <AppText variant="label" color="background">
        {t('recents.remove')}
      </AppText>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: CARD_RADIUS },
  indicator: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: 20,
  },
});

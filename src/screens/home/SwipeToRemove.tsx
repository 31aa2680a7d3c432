import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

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
      renderRightActions={() => <RemoveIndicator />}
      rightThreshold={REMOVE_THRESHOLD}
      overshootRight={false}
      onSwipeableOpen={onRemove}
      containerStyle={styles.container}
    >
      {children}
    </Swipeable>
  );
}

function RemoveIndicator(): ReactNode {
  const { t } = useTranslation('home');
  const backgroundColor = usePalette().error;
  return (
    <View style={[styles.indicator, { backgroundColor }]} aria-hidden>
      <Icon name="trash-outline" color="background" />
      <AppText variant="label" color="background">
        {t('recents.remove')}
      </AppText>
    </View>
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

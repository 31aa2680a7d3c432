import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { CARD_RADIUS, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { Touchable } from '../Touchable';

interface MediaProgressCardProps {
  readonly title: string;
  readonly progress: number;
  readonly action: { readonly label: string; readonly onPress: () => void };
  readonly style?: StyleProp<ViewStyle>;
  readonly children?: ReactNode;
}

/** A count of media with its action, above a bar. */
export function MediaProgressCard({
  title,
  progress,
  action,
  style,
  children,
}: MediaProgressCardProps): ReactNode {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.titleLine}>
        <AppText variant="rowTitle" style={styles.title}>
          {title}
        </AppText>
        <Touchable onPress={action.onPress} style={styles.action}>
          <AppText variant="label" color="primary" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
            {action.label}
          </AppText>
        </Touchable>
      </View>
      <ProgressBar progress={progress} label={title} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  title: { maxWidth: '100%' },
  // The negative margins keep the touch target from adding to the height of the line.
  action: {
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginHorizontal: -8,
    marginVertical: -13,
    paddingHorizontal: 8,
    borderRadius: CARD_RADIUS,
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { MAX_FLOATING_WIDTH, SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';
import { ModalPortal } from './ModalPortal';

const SHEET_RADIUS = 24;
/** The part of the backdrop that stays visible above the tallest sheet. */
const TOP_GAP = 32;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;

const SLIDE_IN = {
  animationName: { from: { transform: [{ translateY: 160 }] } },
  animationDuration: 200,
};

interface SheetProps {
  readonly title: string;
  readonly onDismiss: () => void;
  /** Rendered in a portal, outside the screen's navigation context, without side margins. */
  readonly children: ReactNode;
}

/** A modal panel on the bottom edge, shown for as long as it is mounted. Its content scrolls. */
export function Sheet({ title, onDismiss, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const backdropColor = useTheme().colors.backdrop;
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();

  const dragDistance = useSharedValue(0);
  const drag = usePanGesture({
    testID: 'sheet-drag',
    onUpdate: ({ translationY }) => dragDistance.set(Math.max(translationY, 0)),
    onDeactivate: ({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      else dragDistance.set(withTiming(0));
    },
  });
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  const panelStyle = {
    maxHeight: height - insets.top - TOP_GAP,
    paddingBottom: insets.bottom,
    backgroundColor: palette.surface,
  };
  return (
    <ModalPortal
      label={title}
      onDismiss={onDismiss}
      style={[styles.overlay, { backgroundColor: backdropColor }]}
    >
      <Pressable
        role="button"
        aria-label={t('actions.close')}
        onPress={onDismiss}
        style={styles.backdrop}
      />
      <Animated.View style={[styles.frame, !isMotionReduced && SLIDE_IN]}>
        <Animated.View style={[styles.panel, panelStyle, dragStyle]}>
          <GestureDetector gesture={drag}>
            <View collapsable={false} style={styles.header}>
              <View style={[styles.handle, { backgroundColor: palette.outline }]} />
              <AppText variant="heading" role="heading">
                {title}
              </AppText>
            </View>
          </GestureDetector>
          <ScrollView style={styles.scrollView} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </Animated.View>
      </Animated.View>
    </ModalPortal>
  );
}

const styles = StyleSheet.create({
  overlay: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    overflow: 'hidden',
  },
  backdrop: { position: 'absolute', inset: 0 },
  frame: { width: '100%', maxWidth: MAX_FLOATING_WIDTH },
  panel: { borderTopLeftRadius: SHEET_RADIUS, borderTopRightRadius: SHEET_RADIUS },
  header: { gap: 12, paddingHorizontal: SCREEN_MARGIN, paddingTop: 10, paddingBottom: 12 },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, opacity: 0.6 },
  scrollView: { flexGrow: 0 },
  content: { paddingBottom: 16 },
});

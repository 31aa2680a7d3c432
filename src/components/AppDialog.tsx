import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type TextStyle,
  type ViewStyle,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useOverlay } from '@/hooks/useOverlay';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { applyOpacity } from '@/theme/colors';
import { MAX_FLOATING_WIDTH } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';

const MAX_PORTRAIT_WIDTH = 420;
const MAX_SAFE_AREA_RATIO = 0.9;

interface AppDialogProps {
  readonly title: string;
  readonly message?: string;
  /** Rendered in a portal, outside the screen's navigation context. */
  readonly children?: ReactNode;
  /** Buttons, with the primary one first. They are stacked, or share a row in landscape. */
  readonly actions: ReactNode;
  readonly onDismiss: () => void;
}

/** A dialog that is shown for as long as it is mounted. */
export function AppDialog({
  title,
  message,
  children,
  actions,
  onDismiss,
}: AppDialogProps): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: applyOpacity(palette.gold, 0.3) };
  const isLandscape = useIsLandscape();
  const sizeStyle = useDialogSize(isLandscape ? MAX_FLOATING_WIDTH : MAX_PORTRAIT_WIDTH);
  useOverlay();
  // At large text, a fixed title would leave no height for the content.
  const isCompact = useIsCompactLayout();

  function renderTitle(style: TextStyle): ReactNode {
    return (
      <AppText variant="heading" role="heading" align="center" style={style}>
        {title}
      </AppText>
    );
  }

  return (
    <Portal>
      {/* Paper's Dialog cannot replace the English label of its backdrop. */}
      <Modal
        visible
        overlayAccessibilityLabel={t('actions.closeDialog')}
        onDismiss={onDismiss}
        contentContainerStyle={[styles.dialog, sizeStyle, colors]}
      >
        {!isCompact && renderTitle(styles.title)}
        <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.content}>
          {isCompact && renderTitle(styles.scrollingTitle)}
          {message !== undefined && <AppText align="center">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={[styles.actions, isLandscape && styles.landscapeActions]}>{actions}</View>
      </Modal>
    </Portal>
  );
}

/**
 * On iOS, Paper puts `width` on an outer view, and `maxWidth` and `maxHeight` on an inner one. A
 * percentage there would refer to the dialog itself, so the size is computed in points.
 */
function useDialogSize(maxWidth: number): ViewStyle {
  const { width, height } = useWindowDimensions();
  const { top, right, bottom, left } = useSafeAreaInsets();
  return {
    width: Math.min((width - left - right) * MAX_SAFE_AREA_RATIO, maxWidth),
    maxHeight: (height - top - bottom) * MAX_SAFE_AREA_RATIO,
  };
}

const styles = StyleSheet.create({
  dialog: { alignSelf: 'center', justifyContent: 'flex-start', borderRadius: 16, borderWidth: 1 },
  title: { marginTop: 24, marginHorizontal: 20, marginBottom: 12 },
  scrollingTitle: { marginTop: 24 },
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: 20 },
  actions: { gap: 8, paddingHorizontal: 20, paddingTop: 20, paddingBottom: 16 },
  landscapeActions: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'center' },
});

import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useOverlay } from '@/hooks/useOverlay';
import { applyOpacity } from '@/theme/colors';
import { MAX_FLOATING_WIDTH } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from './AppText';

interface AppDialogProps {
  readonly visible: boolean;
  readonly title: string;
  readonly message?: string;
  /** Rendered in a portal, outside the screen's navigation context. */
  readonly children?: ReactNode;
  /** Buttons, with the primary one first. They are stacked, or share a row in landscape. */
  readonly actions: ReactNode;
  readonly onDismiss: () => void;
}

export function AppDialog({
  visible,
  title,
  message,
  children,
  actions,
  onDismiss,
}: AppDialogProps): ReactNode {
  const borderColor = applyOpacity(usePalette().gold, 0.3);
  const isLandscape = useIsLandscape();
  useOverlay(visible);
  if (!visible) return null;
  return (
    <Portal>
      <Dialog
        visible
        onDismiss={onDismiss}
        style={[styles.dialog, isLandscape && styles.landscapeDialog, { borderColor }]}
      >
        <AppText variant="heading" role="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.content}>
          {message !== undefined && <AppText align="center">{message}</AppText>}
          {children}
        </ScrollView>
        <View style={[styles.actions, isLandscape && styles.landscapeActions]}>{actions}</View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '90%',
    maxWidth: 420,
    maxHeight: '90%',
    marginHorizontal: 0,
    borderRadius: 16,
    borderWidth: 1,
  },
  landscapeDialog: { maxWidth: MAX_FLOATING_WIDTH },
  title: { marginHorizontal: 20, marginBottom: 12 },
  scrollView: { flexGrow: 0 },
  content: { gap: 12, paddingHorizontal: 20 },
  actions: { gap: 8, paddingHorizontal: 20, paddingTop: 20, paddingBottom: 16 },
  landscapeActions: { flexDirection: 'row-reverse', flexWrap: 'wrap', justifyContent: 'center' },
});

import { useReducer, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

import { OverlayCountContext } from '@/hooks/useOverlay';

/**
 * Shows dialogs, menus and modals above `children`. Paper's portals alone leave `children` open to
 * TalkBack and, behind a transparent backdrop on Android, to Gesture Handler.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [overlayCount, changeOverlayCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const isCovered = overlayCount > 0;
  return (
    <OverlayCountContext value={changeOverlayCount}>
      <Portal.Host>
        <View
          // Flattening that changes with the props would detach the native screens.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={[styles.content, isCovered && styles.covered]}
        >
          {children}
        </View>
      </Portal.Host>
    </OverlayCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  covered: { pointerEvents: 'none' },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SidePaneContext } from '@/hooks/useIsInSidePane';
import { usePalette } from '@/theme/themes';

interface SplitViewProps {
  /** False while the pane is closed. */
  readonly sidePane: ReactNode;
  readonly children: ReactNode;
}

/** Shows `sidePane` to the right of `children`, which stay mounted when it opens and closes. */
export function SplitView({ sidePane, children }: SplitViewProps): ReactNode {
  const borderColor = usePalette().outlineVariant;
  return (
    <View style={styles.row}>
      <View style={styles.main}>{children}</View>
      {sidePane && (
        <View style={[styles.sidePane, { borderColor }]}>
          <SidePaneContext value>{sidePane}</SidePaneContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  sidePane: { width: '36%', minWidth: 380, maxWidth: 480, borderLeftWidth: 1, overflow: 'hidden' },
});

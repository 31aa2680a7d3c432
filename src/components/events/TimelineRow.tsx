import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import { CARD_PADDING, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { Touchable } from '../Touchable';

/** The width of the marker column, and the size of a full marker. */
export const MARKER_SIZE = 30;
const DATE_COLUMN_WIDTH = 58;
/** The centre of the marker and of the first line of text, from the top of the row. */
const MARKER_CENTER_OFFSET = 25;
const TEXT_TOP_OFFSET = 14;

interface TimelineRowProps {
  readonly date: ReactNode;
  readonly marker: ReactNode;
  readonly markerSize?: number;
  readonly children: ReactNode;
  /** The connector line starts at the marker of the first row and ends at that of the last. */
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onPress?: () => void;
}

/**
 * Three columns: a date, a marker on a vertical line, and `children`. The compact layout shows the
 * date above `children`.
 */
export function TimelineRow({
  date,
  marker,
  markerSize = MARKER_SIZE,
  children,
  isFirst,
  isLast,
  onPress,
}: TimelineRowProps): ReactNode {
  const lineColor = { backgroundColor: usePalette().outlineVariant };
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const isCompact = useIsCompactLayout();
  const rowStyle = [styles.row, isCompact && styles.compactRow];
  const lineAboveHeight = { height: MARKER_CENTER_OFFSET - markerSize / 2 };
  const content = (
    <>
      {!isCompact && (
        <View style={[styles.column, { width: DATE_COLUMN_WIDTH * fontScale }]}>{date}</View>
      )}
      <View style={styles.connector}>
        <View style={[styles.lineAbove, lineAboveHeight, !isFirst && lineColor]} />
        {marker}
        <View style={[styles.lineBelow, !isLast && lineColor]} />
      </View>
      <View style={[styles.column, styles.texts]}>
        {isCompact && <View style={styles.dateLine}>{date}</View>}
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={rowStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={rowStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingLeft: 4, paddingRight: CARD_PADDING },
  compactRow: { paddingLeft: 10 },
  dateLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 },
  column: { paddingTop: TEXT_TOP_OFFSET, paddingBottom: 10 },
  connector: { alignItems: 'center', width: MARKER_SIZE },
  lineAbove: { width: 2 },
  lineBelow: { width: 2, flexGrow: 1, minHeight: 10 },
  texts: { flex: 1 },
});

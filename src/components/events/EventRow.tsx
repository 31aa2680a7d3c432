import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getEventDate } from '@/domain/model/events';
import { hasYear } from '@/domain/model/GedDate';
import type { GedEvent } from '@/domain/model/records';
import { formatYear } from '@/i18n/format/formatDate';
import { CARD_PADDING, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from '../AppText';
import { EventIcon } from './EventIcon';
import { Touchable } from '../Touchable';

const DATE_COLUMN_WIDTH = 58;
/** `trailing` wraps below a title that it would leave narrower than this. */
const MIN_TITLE_WIDTH = 92;
const ICON_SIZE = 30;
const ICON_TOP_OFFSET = 10;
/** Centres the first line of text on the icon. */
const TEXT_TOP_OFFSET = 14;
const NO_YEAR_TEXT = '–';

interface EventRowProps {
  readonly event: GedEvent;
  readonly title: ReactNode;
  readonly subtitle?: ReactNode;
  /** Shown under the subtitle. */
  readonly children?: ReactNode;
  /** Shown under the year, such as an age or a day and month. */
  readonly dateCaption?: string | null;
  /** It may be a button only when the row has no `onPress`, since buttons must not nest. */
  readonly trailing?: ReactNode;
  /** The connector line starts at the icon of the first row and ends at that of the last. */
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly onPress?: () => void;
}

export function EventRow({
  event,
  title,
  subtitle,
  children,
  dateCaption,
  trailing,
  isFirst,
  isLast,
  onPress,
}: EventRowProps): ReactNode {
  const palette = usePalette();
  const lineColor = { backgroundColor: palette.outlineVariant };
  const titleWidth = { flexBasis: MIN_TITLE_WIDTH * useWindowDimensions().fontScale };
  const content = (
    <>
      <DateColumn event={event} dateCaption={dateCaption} />
      <View style={styles.connector}>
        <View style={[styles.lineAbove, !isFirst && lineColor]} />
        <EventIcon event={event} size={ICON_SIZE} isRound />
        <View style={[styles.lineBelow, !isLast && lineColor]} />
      </View>
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" numberOfLines={6} style={[styles.title, titleWidth]}>
            {title}
          </AppText>
          {trailing}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="caption" numberOfLines={6}>
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

function DateColumn({
  event,
  dateCaption,
}: Pick<EventRowProps, 'event' | 'dateCaption'>): ReactNode {
  const date = getEventDate(event);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_CONTROL_FONT_SCALE);
  const textProps = { align: 'right', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE } as const;
  return (
    <View style={[styles.dateColumn, { width: DATE_COLUMN_WIDTH * fontScale }]}>
      {hasYear(date) ? (
        <AppText variant="figure" {...textProps}>
          {formatYear(date.year)}
        </AppText>
      ) : (
        <AppText variant="figure" color="caption" aria-hidden {...textProps}>
          {NO_YEAR_TEXT}
        </AppText>
      )}
      {Boolean(dateCaption) && (
        <AppText variant="caption" style={styles.dateCaption} {...textProps}>
          {dateCaption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 10, paddingLeft: 4, paddingRight: CARD_PADDING },
  dateColumn: { paddingTop: TEXT_TOP_OFFSET, paddingBottom: 10 },
  dateCaption: { fontSize: 12 },
  connector: { alignItems: 'center' },
  lineAbove: { width: 2, height: ICON_TOP_OFFSET },
  lineBelow: { width: 2, flexGrow: 1, minHeight: ICON_TOP_OFFSET },
  texts: { flex: 1, paddingTop: TEXT_TOP_OFFSET, paddingBottom: 10 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: 8,
    rowGap: 2,
  },
  // Yoga gives a sole child with both `flexGrow` and `flexShrink` a basis of 0, so nothing wraps.
  title: { flexGrow: 1, maxWidth: '100%' },
});

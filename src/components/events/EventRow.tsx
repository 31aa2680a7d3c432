import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getEventDate } from '@/domain/model/events';
import { hasYear } from '@/domain/model/GedDate';
import type { GedEvent } from '@/domain/model/records';
import { formatYear } from '@/i18n/format/formatDate';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';

import { AppText } from '../AppText';
import { EventIcon } from './EventIcon';
import { MARKER_SIZE, TimelineRow } from './TimelineRow';

/** `trailing` wraps below a title that it would leave narrower than this. */
const MIN_TITLE_WIDTH = 92;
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
  ...rowProps
}: EventRowProps): ReactNode {
  const titleWidth = { flexBasis: MIN_TITLE_WIDTH * useWindowDimensions().fontScale };
  return (
    <TimelineRow
      date={<EventDate event={event} dateCaption={dateCaption} />}
      marker={<EventIcon event={event} size={MARKER_SIZE} />}
      {...rowProps}
    >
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
    </TimelineRow>
  );
}

function EventDate({
  event,
  dateCaption,
}: Pick<EventRowProps, 'event' | 'dateCaption'>): ReactNode {
  const date = getEventDate(event);
  const textProps = { align: 'right', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE } as const;
  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  dateCaption: { fontSize: 12 },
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

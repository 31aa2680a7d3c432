import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { TimelineRow } from '@/components/events/TimelineRow';
import { useExpandableList } from '@/components/useExpandableList';
import type { RelativeEvent } from '@/domain/analysis/person/listRelativeEvents';
import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatDateYear } from '@/i18n/format/formatDate';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { formatRelativeEvent } from './formatRelatives';

/** The limit holds for each run of rows, so that a large family hides no life event. */
const INITIAL_EVENT_COUNT = 16;
const DOT_SIZE = 10;

interface RelativeEventRowsProps {
  readonly subject: Person;
  readonly events: readonly RelativeEvent[];
  readonly isFirst: boolean;
  readonly isLast: boolean;
}

/** The births and deaths of relatives between two life events. Each row opens its relative. */
export const RelativeEventRows = memo(function RelativeEventRows({
  subject,
  events,
  isFirst,
  isLast,
}: RelativeEventRowsProps): ReactNode {
  const openPerson = useOpenPerson();
  const dot = <View style={[styles.dot, { borderColor: usePalette().outline }]} />;
  const { visibleItems, showMoreButton } = useExpandableList(events, INITIAL_EVENT_COUNT);
  return (
    <>
      {visibleItems.map((event, index) => (
        <TimelineRow
          key={index}
          date={
            <AppText
              variant="figure"
              color="caption"
              align="right"
              maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
              style={styles.year}
            >
              {formatDateYear(event.date)}
            </AppText>
          }
          marker={dot}
          markerSize={DOT_SIZE}
          isFirst={isFirst && index === 0}
          isLast={isLast && index === events.length - 1}
          onPress={() => openPerson(event.relative.person)}
        >
          <AppText variant="caption" numberOfLines={6} style={styles.text}>
            {formatRelativeEvent(subject, event)}
          </AppText>
        </TimelineRow>
      ))}
      {showMoreButton}
    </>
  );
});

const styles = StyleSheet.create({
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2, borderWidth: 2 },
  // "1510/1511" fits the date column at this size.
  year: { fontSize: 12, lineHeight: 20 },
  text: { lineHeight: 20 },
});

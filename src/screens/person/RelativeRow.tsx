import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EventIcon } from '@/components/events/EventIcon';
import { PersonRow } from '@/components/people/PersonRow';
import type { GedEvent, Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { joinDetails } from '@/i18n/format/formatText';
import { CARD_PADDING } from '@/theme/metrics';

import { formatUnionEvent } from './formatRelatives';

interface RelativeRowProps {
  readonly relative: Person;
  /** Such as "Father" or "Half-sister". */
  readonly roleLabel: string;
  /** The marriages and divorces that are listed under a spouse. */
  readonly unionEvents: readonly GedEvent[];
}

export function RelativeRow({ relative, roleLabel, unionEvents }: RelativeRowProps): ReactNode {
  const openPerson = useOpenPerson();
  return (
    <View>
      <PersonRow
        person={relative}
        subtitle={joinDetails([roleLabel, formatLifeSpan(relative)])}
        hasRole
        onPress={() => openPerson(relative)}
      />
      {unionEvents.map((event) => (
        <View key={event.nodeIndex} style={styles.eventLine}>
          <EventIcon event={event} size={28} />
          <AppText variant="caption" color="onSurfaceVariant" style={styles.eventText}>
            {formatUnionEvent(event)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The icon is centred under the spouse's avatar, and the text aligns with their name.
  eventLine: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 18,
    paddingLeft: CARD_PADDING + 6,
    paddingRight: CARD_PADDING,
    paddingBottom: 12,
  },
  eventText: { flex: 1 },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Anniversaries } from '@/domain/analysis/anniversaries/findNextAnniversaries';
import type { GedEvent, Person } from '@/domain/model/records';
import { getEventPeople } from '@/domain/model/relatives';
import { useHomeRelationship } from '@/hooks/useHomeRelationship';
import { formatAnniversaryDetails, formatEventHeadline } from '@/i18n/format/formatAnniversary';
import { formatShortName } from '@/i18n/format/formatRelationship';
import { joinDetails } from '@/i18n/format/formatText';
import { CARD_PADDING, CARD_RADIUS, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { Badge } from '../Badge';
import { EventIcon } from './EventIcon';
import { ListRow } from '../ListRow';
import { Touchable } from '../Touchable';

/** The offset of a `ListRow` title: the padding, the icon and the gap. */
const TITLE_OFFSET = CARD_PADDING + 40 + 12;

interface AnniversaryRowProps {
  readonly event: GedEvent;
  readonly anniversaries: Anniversaries;
  readonly onPress: (event: GedEvent) => void;
}

export function AnniversaryRow({ event, anniversaries, onPress }: AnniversaryRowProps): ReactNode {
  const [person, partner] = getEventPeople(event);
  return (
    <View>
      <ListRow
        leading={<EventIcon event={event} />}
        title={formatEventHeadline(event)}
        subtitle={formatAnniversaryDetails(event, anniversaries)}
        onPress={() => onPress(event)}
      />
      {person && <RelationshipLink person={person} hasName={partner !== undefined} />}
      {partner && <RelationshipLink person={partner} hasName />}
    </View>
  );
}

interface RelationshipLinkProps {
  readonly person: Person;
  /** The label names the person, to tell two partners apart. */
  readonly hasName: boolean;
}

function RelationshipLink({ person, hasName }: RelationshipLinkProps): ReactNode {
  const relationship = useHomeRelationship(person);
  if (!relationship) return null;
  const name = hasName ? formatShortName(person) : null;
  const label = joinDetails([name, relationship.label]);
  return (
    <Touchable aria-label={label} onPress={relationship.openPath} style={styles.link}>
      <Badge icon="git-branch-outline" label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginTop: -14,
    marginLeft: TITLE_OFFSET,
    marginRight: CARD_PADDING,
    paddingVertical: 10,
    borderRadius: CARD_RADIUS,
  },
});

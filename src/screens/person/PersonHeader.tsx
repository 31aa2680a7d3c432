import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import type { Person } from '@/domain/model/records';
import { formatPersonName } from '@/i18n/format/formatText';

import { formatPersonHeaderCaption } from './formatPersonHeaderCaption';
import { HomeRelationshipBadge } from './HomeRelationshipBadge';
import { ParentageLine } from './ParentageLine';

const AVATAR_SIZE = 84;

/** The scroll offset at which the first line of the name has left the screen. */
export const NAME_END_OFFSET = AVATAR_SIZE + 44;

export const PersonHeader = memo(function PersonHeader({
  person,
}: {
  readonly person: Person;
}): ReactNode {
  return (
    <View style={styles.header}>
      <PersonAvatar person={person} size={AVATAR_SIZE} />
      <AppText variant="title" role="heading" align="center" numberOfLines={8} style={styles.name}>
        {formatPersonName(person)}
      </AppText>
      <AppText align="center">{formatPersonHeaderCaption(person)}</AppText>
      <ParentageLine person={person} />
      <HomeRelationshipBadge person={person} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: 8 },
});

import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PersonAvatar } from '@/components/people/PersonAvatar';
import { computeAgeAtDeath } from '@/domain/model/lifeSpan';
import type { Person } from '@/domain/model/records';
import { formatAgeAtDeath } from '@/i18n/format/formatAge';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';

import { HomeRelationshipBadge } from './HomeRelationshipBadge';

const AVATAR_SIZE = 84;

/** The scroll offset at which the first line of the name has left the screen. */
export const NAME_END_OFFSET = AVATAR_SIZE + 44;

export const PersonHeader = memo(function PersonHeader({
  person,
}: {
  readonly person: Person;
}): ReactNode {
  const { t } = useTranslation('person');
  const ageAtDeath = computeAgeAtDeath(person);
  return (
    <View style={styles.header}>
      <PersonAvatar person={person} size={AVATAR_SIZE} />
      <AppText variant="title" role="heading" align="center" numberOfLines={8} style={styles.name}>
        {formatPersonName(person)}
      </AppText>
      <AppText align="center">
        {joinDetails([
          t(`sex.${person.sex}`),
          formatLifeSpan(person),
          ageAtDeath && formatAgeAtDeath(ageAtDeath),
        ])}
      </AppText>
      <HomeRelationshipBadge person={person} />
    </View>
  );
});

const styles = StyleSheet.create({
  header: { alignItems: 'center', marginBottom: -8 },
  name: { alignSelf: 'stretch', marginTop: 8 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import type { Person } from '@/domain/model/records';
import { useHomePerson } from '@/hooks/useHomePerson';
import { useHomeRelationshipResult } from '@/hooks/useHomeRelationship';
import { MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface HomeRelationshipBadgeProps {
  readonly person: Person;
}

/** Names what `person` is to the home person, and opens the path between them. */
export function HomeRelationshipBadge({ person }: HomeRelationshipBadgeProps): ReactNode {
  const { t } = useTranslation('homePerson');
  const homePerson = useHomePerson();
  const relationship = useHomeRelationshipResult(person);
  if (!homePerson) return null;

  return (
    <View style={styles.container}>
      {relationship?.isRelated ? (
        <Touchable
          aria-label={relationship.label}
          accessibilityHint={t('pathHint')}
          onPress={relationship.openPath}
          style={styles.button}
        >
          <Badge
            label={relationship.label}
            icon={person === homePerson ? 'home-outline' : 'git-branch-outline'}
          />
        </Touchable>
      ) : (
        <AppText variant="caption" align="center">
          {relationship?.label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The height is reserved during the search, so that the content below does not move.
  container: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    marginBottom: -12,
  },
  button: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET_SIZE,
    borderRadius: MIN_TOUCH_TARGET_SIZE / 2,
    paddingHorizontal: 12,
  },
});

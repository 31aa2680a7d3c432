import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatPersonName } from '@/i18n/format/formatText';
import { MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** A column heading of `ComparisonTable` that opens the person. */
export function NameButton({ person }: { readonly person: Person }): ReactNode {
  const openPerson = useOpenPerson();
  return (
    <Touchable onPress={() => openPerson(person)} style={styles.heading}>
      <Name person={person} />
      <Icon name="chevron-forward" size={14} color="caption" />
    </Touchable>
  );
}

interface NameProps {
  readonly person: Pick<Person, 'fullName'>;
}

/** The same heading for a person whom the open file lacks. */
export function NameLabel({ person }: NameProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Name person={person} />
    </View>
  );
}

function Name({ person }: NameProps): ReactNode {
  return (
    <AppText variant="rowTitle" numberOfLines={6} style={styles.name}>
      {formatPersonName(person)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: MIN_TOUCH_TARGET_SIZE,
    paddingVertical: 8,
    borderRadius: 8,
  },
  name: { flexShrink: 1, fontSize: 15, lineHeight: 20 },
});

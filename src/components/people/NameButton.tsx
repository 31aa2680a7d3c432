import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/domain/model/records';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatPersonName } from '@/i18n/format/formatText';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Avatar } from './Avatar';
import { PersonAvatar } from './PersonAvatar';

/** A column heading of `ComparisonTable` that opens the person. */
export function NameButton({ person }: { readonly person: Person }): ReactNode {
  const openPerson = useOpenPerson();
  return (
    <Touchable onPress={() => openPerson(person)} style={styles.heading}>
      <View style={styles.portraitLine}>
        <PersonAvatar person={person} />
        <Icon name="chevron-forward" size={16} color="caption" />
      </View>
      <Name person={person} />
    </Touchable>
  );
}

interface NameProps {
  readonly person: Pick<Person, 'fullName' | 'sex'>;
}

/** The same heading for a person whom the open file lacks. */
export function NameLabel({ person }: NameProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Avatar person={person} />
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
  heading: { gap: 4, paddingVertical: 12, borderRadius: 8 },
  portraitLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  name: { fontSize: 15, lineHeight: 20 },
});

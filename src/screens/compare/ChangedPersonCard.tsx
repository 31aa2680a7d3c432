import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { PersonRow } from '@/components/people/PersonRow';
import type { ChangedPerson } from '@/domain/analysis/changes/Change';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { CARD_PADDING } from '@/theme/metrics';

import { ChangeRow } from './ChangeRow';
import { formatChange } from './formatChange';

/** A card is not virtualised, and one parent can gain thousands of children. */
const MAX_VISIBLE_CHANGE_COUNT = 30;

export function ChangedPersonCard({ person, changes }: ChangedPerson): ReactNode {
  const { t } = useTranslation('changes');
  const openPerson = useOpenPerson();
  const rows = changes.slice(0, MAX_VISIBLE_CHANGE_COUNT).map(formatChange);
  const hiddenCount = changes.length - rows.length;
  return (
    <RowGroup style={styles.card}>
      <PersonRow person={person} onPress={() => openPerson(person)} />
      <View style={styles.changes}>
        {rows.map((row, index) => (
          <ChangeRow key={index} {...row} showsSubject={row.subject !== rows[index - 1]?.subject} />
        ))}
        {hiddenCount > 0 && (
          <AppText variant="caption">{t('hiddenCount', { count: hiddenCount })}</AppText>
        )}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: 8 },
  changes: { paddingHorizontal: CARD_PADDING, paddingBottom: 14 },
});

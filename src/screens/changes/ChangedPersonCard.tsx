import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { PersonRow } from '@/components/PersonRow';
import type { ChangedPerson } from '@/domain/analysis/changes/Change';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { CARD_PADDING } from '@/theme/metrics';

import { ChangeRow } from './ChangeRow';

/** A card is not virtualised, and one parent can gain thousands of children. */
const MAX_VISIBLE_CHANGE_COUNT = 30;

export function ChangedPersonCard({ person, changes }: ChangedPerson): ReactNode {
  const { t } = useTranslation('changes');
  const openPerson = useOpenPerson();
  const hiddenCount = changes.length - MAX_VISIBLE_CHANGE_COUNT;
  return (
    <RowGroup style={styles.card}>
      <PersonRow person={person} onPress={() => openPerson(person)} />
      <View style={styles.changes}>
        {changes.slice(0, MAX_VISIBLE_CHANGE_COUNT).map((change, index) => (
          <ChangeRow key={index} change={change} />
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
  changes: { gap: 12, paddingHorizontal: CARD_PADDING, paddingTop: 12, paddingBottom: 14 },
});

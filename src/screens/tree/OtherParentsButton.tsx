import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { getParentSets } from '@/domain/model/parents';
import type { Person } from '@/domain/model/records';
import { formatShortName } from '@/i18n/format/formatNames';

import { ParentSetSheet } from './family/ParentSetSheet';

/** Offers the choice among the sets of parents of `person`, if there are several. */
export function OtherParentsButton({ person }: { readonly person: Person }): ReactNode {
  const { t } = useTranslation('lineage');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (getParentSets(person).length < 2) return null;
  return (
    <>
      <AppButton
        mode="text"
        icon="swap-vertical"
        label={t('otherParents', { name: formatShortName(person) })}
        onPress={() => setIsSheetOpen(true)}
        style={styles.button}
      />
      {isSheetOpen && <ParentSetSheet person={person} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});

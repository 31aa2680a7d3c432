import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { AnnotatedPersonRow } from '@/components/people/AnnotatedPersonRow';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { formatPersonName } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { hasNoteOrBookmark, isFlagSet } from '@/stores/annotations/annotatedPerson';
import type { CarryOverItem } from '@/stores/carryOver/planCarryOver';

import { formatTargetDetails } from './formatTargetDetails';

interface CarryOverItemCardProps {
  readonly item: CarryOverItem;
  readonly onChoose: () => void;
  readonly onSkip: () => void;
  readonly onUnlink: () => void;
}

/** An annotated person, their target in the open file, and the actions that their status allows. */
export function CarryOverItemCard({
  item: { person, fingerprint, status, target },
  onChoose,
  onSkip,
  onUnlink,
}: CarryOverItemCardProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const openPerson = useOpenPerson();
  const isOnlyInPair = !hasNoteOrBookmark(person) && !isFlagSet(person.home);

  function renderAction(
    action: 'choose' | 'change' | 'skip' | 'unlink',
    onPress: () => void,
  ): ReactNode {
    return (
      <AppButton
        mode="text"
        label={t(`actions.${action}.text`)}
        accessibilityLabel={t(`actions.${action}.label`, { name: formatPersonName(fingerprint) })}
        onPress={onPress}
      />
    );
  }

  return (
    <RowGroup>
      <AnnotatedPersonRow
        person={{ ...person, fingerprint }}
        showsRelatives
        remark={
          isOnlyInPair ? t('pairMember', { context: getSexContext(fingerprint.sex) }) : undefined
        }
      />
      {target && (
        <MenuRow
          icon="link-outline"
          title={t('target', { name: formatPersonName(target) })}
          subtitle={formatTargetDetails(target)}
          onPress={() => openPerson(target)}
        />
      )}
      <View style={styles.actions}>
        {renderAction(target ? 'change' : 'choose', onChoose)}
        {(status === 'matched' || status === 'unmatched') && renderAction('skip', onSkip)}
        {status === 'linked' && renderAction('unlink', onUnlink)}
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});

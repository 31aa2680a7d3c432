import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import type { RemovedPerson } from '@/domain/analysis/changes/Change';
import { formatDate } from '@/i18n/format/formatDate';
import { formatPersonName } from '@/i18n/format/formatText';

interface RemovedPersonDialogProps {
  readonly person: RemovedPerson;
  /** The name of the previous file. */
  readonly fileName: string;
  readonly onDismiss: () => void;
}

/** The details of a person whom the open file lacks, and who therefore has no Person details. */
export function RemovedPersonDialog({
  person,
  fileName,
  onDismiss,
}: RemovedPersonDialogProps): ReactNode {
  const { t } = useTranslation(['changes', 'common']);
  const facts = [
    { label: t('removedPerson.born'), value: formatDate(person.birthDate) },
    { label: t('removedPerson.died'), value: formatDate(person.deathDate) },
    { label: t('removedPerson.parents'), value: formatNames(person.relativeNames.parents) },
    { label: t('removedPerson.spouses'), value: formatNames(person.relativeNames.spouses) },
    { label: t('removedPerson.children'), value: formatNames(person.relativeNames.children) },
  ].filter(({ value }) => value !== '');
  return (
    <AppDialog
      visible
      title={formatPersonName(person)}
      message={t('removedPerson.message', { fileName })}
      actions={<AppButton mode="text" label={t('common:actions.close')} onPress={onDismiss} />}
      onDismiss={onDismiss}
    >
      {facts.map(({ label, value }) => (
        <View key={label} accessible>
          <AppText variant="sectionTitle">{label}</AppText>
          <AppText color="onSurface">{value}</AppText>
        </View>
      ))}
    </AppDialog>
  );
}

function formatNames(fullNames: readonly string[]): string {
  return fullNames.map((fullName) => formatPersonName({ fullName })).join(', ');
}

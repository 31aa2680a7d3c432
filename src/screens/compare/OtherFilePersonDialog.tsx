import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { AppText } from '@/components/AppText';
import {
  RELATIVE_KINDS,
  type PersonDescription,
} from '@/domain/analysis/comparison/describePerson';
import { formatPersonName, formatPersonNames } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';

import { formatEventFacts } from './formatFacts';

interface OtherFilePersonDialogProps {
  readonly person: PersonDescription;
  /** The name of the file that is not open. */
  readonly fileName: string;
  readonly onDismiss: () => void;
}

/** The details of a person whom the open file lacks, and who therefore has no Person details. */
export function OtherFilePersonDialog({
  person,
  fileName,
  onDismiss,
}: OtherFilePersonDialogProps): ReactNode {
  const { t } = useTranslation(['changes', 'common']);
  const context = getSexContext(person.sex);
  const facts = [
    {
      label: t('otherFilePerson.born', { context }),
      value: person.birth && formatEventFacts(person.birth),
    },
    {
      label: t('otherFilePerson.died', { context }),
      value: person.death && formatEventFacts(person.death),
    },
    ...RELATIVE_KINDS.map((kind) => ({
      label: t(`otherFilePerson.${kind}`),
      value: formatPersonNames(person[kind]),
    })),
  ].filter(({ value }) => value);
  return (
    <AppDialog
      title={formatPersonName(person)}
      message={t('otherFilePerson.message', { fileName })}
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

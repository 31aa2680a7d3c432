import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePickFile } from '@/hooks/usePickFile';
import type { ImportFailureReason } from '@/stores/fileImport/ImportError';

/** Says why the other file cannot be compared, and offers the picker. */
export function UnusableFileState({ reason }: { readonly reason: ImportFailureReason }): ReactNode {
  const { t } = useTranslation(['changes', 'fileImport']);
  const navigation = useAppNavigation();
  const pickFile = usePickFile((file) =>
    navigation.replace('Comparison', { file: { kind: 'picked', ...file } }),
  );
  const textKey =
    reason === 'copyUnavailable' ? 'unavailable' : (`fileImport:failure.${reason}` as const);
  return (
    <EmptyState
      icon="alert-circle-outline"
      iconColor="error"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={{ label: t('chooser.pickFile'), onPress: pickFile }}
    />
  );
}

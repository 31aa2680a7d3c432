import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { PersonPickerModal } from '@/components/people/PersonPickerModal';
import type { PersonFingerprint } from '@/domain/analysis/matching/PersonFingerprint';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { formatPersonName } from '@/i18n/format/formatText';

import { formatTargetDetails, formatTargetRelatives } from './formatTargetDetails';

interface AssignmentPickerProps {
  readonly source: PersonFingerprint;
  readonly tree: FamilyTree;
  readonly onAssign: (target: Person) => void;
  readonly onDismiss: () => void;
}

/** Asks who `source` is in `tree`. */
export function AssignmentPicker({
  source,
  tree,
  onAssign,
  onDismiss,
}: AssignmentPickerProps): ReactNode {
  const { t } = useTranslation('carryOver');
  const [target, setTarget] = useState<Person | null>(null);

  if (!target) {
    return (
      <PersonPickerModal
        tree={tree}
        title={t('assign.pickerTitle', { name: formatPersonName(source) })}
        initialQuery={source.fullName}
        formatReason={formatTargetRelatives}
        onSelect={setTarget}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ConfirmationDialog
      title={t('assign.confirmTitle', { name: formatPersonName(target) })}
      message={formatTargetDetails(target) || t('assign.noDetails')}
      confirmLabel={t('assign.confirm')}
      cancelLabel={t('assign.chooseAgain')}
      onConfirm={() => onAssign(target)}
      onDismiss={() => setTarget(null)}
    />
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationDialog } from '@/components/ConfirmationDialog';
import { PersonPickerModal } from '@/components/people/PersonPickerModal';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { getParents, getSpouses } from '@/domain/model/relatives';
import { formatFingerprintRelatives } from '@/i18n/format/formatAnnotations';
import { formatPersonCaption } from '@/i18n/format/formatPersonCaption';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import type { AnnotatedPerson } from '@/stores/annotations/groupAnnotationsByFile';

interface AssignmentPickerProps {
  readonly source: AnnotatedPerson;
  readonly tree: FamilyTree;
  readonly onAssign: (target: Person) => void;
  readonly onDismiss: () => void;
}

/** Asks who `source` is in `tree`. It names relatives, which tell undated namesakes apart. */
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
        visible
        tree={tree}
        title={t('assign.pickerTitle', { name: formatPersonName(source.fingerprint) })}
        initialQuery={source.fingerprint.fullName}
        formatReason={formatRelatives}
        onSelect={setTarget}
        onDismiss={onDismiss}
      />
    );
  }
  const details = joinDetails([formatPersonCaption(target), formatRelatives(target)]);
  return (
    <ConfirmationDialog
      visible
      title={t('assign.confirmTitle', { name: formatPersonName(target) })}
      message={details || t('assign.noDetails')}
      confirmLabel={t('assign.confirm')}
      cancelLabel={t('assign.chooseAgain')}
      onConfirm={() => onAssign(target)}
      onDismiss={() => setTarget(null)}
    />
  );
}

function formatRelatives(person: Person): string {
  return formatFingerprintRelatives({
    parentNames: getParents(person).map(formatPersonName),
    spouseNames: getSpouses(person).map(formatPersonName),
  });
}

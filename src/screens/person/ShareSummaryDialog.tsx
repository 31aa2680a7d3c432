import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { ShareTextDialog } from '@/components/ShareTextDialog';
import { SwitchRow } from '@/components/SwitchRow';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';

import { appendUserNote, formatPersonSummary } from './formatPersonSummary';
import { useUserNoteText } from './useUserNoteText';

interface ShareSummaryDialogProps {
  readonly tree: FamilyTree;
  readonly person: Person;
  readonly onDismiss: () => void;
}

/** Mounted only while it is open, so that the user's note is left out again each time. */
export function ShareSummaryDialog({
  tree,
  person,
  onDismiss,
}: ShareSummaryDialogProps): ReactNode {
  const { t } = useTranslation('person');
  const userNote = useUserNoteText(person).trim();
  const [includesNote, setIncludesNote] = useState(false);
  const summary = useMemo(() => formatPersonSummary(tree, person), [tree, person]);
  const text = includesNote && userNote ? appendUserNote(summary, userNote) : summary;

  return (
    <ShareTextDialog subject="personSummary" text={text} onDismiss={onDismiss}>
      <RowGroup>
        <SwitchRow
          title={t('share.includeNote')}
          subtitle={userNote ? undefined : t('share.noNote')}
          value={includesNote}
          onChange={setIncludesNote}
        />
      </RowGroup>
    </ShareTextDialog>
  );
}

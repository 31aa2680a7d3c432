import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Card, RowGroup } from '@/components/Card';
import { AnniversaryRow } from '@/components/events/AnniversaryRow';
import { useEventPersonChooser } from '@/components/events/useEventPersonChooser';
import { MenuRow } from '@/components/MenuRow';
import { ProgressCard } from '@/components/ProgressCard';
import type { Anniversary } from '@/domain/analysis/anniversaries/Anniversary';
import { getEventId } from '@/domain/model/events';
import type { TaskState } from '@/hooks/useAsyncTask';
import type { AnniversaryText } from '@/i18n/format/formatAnniversary';

export const MAX_CARD_ROW_COUNT = 3;

interface AnniversaryCardProps {
  readonly task: TaskState<readonly Anniversary[]>;
  readonly formatText: (anniversary: Anniversary) => AnniversaryText;
  readonly emptyMessage: string;
  readonly footer?: ReactNode;
}

/** The first anniversaries that `task` finds, or its progress or failure. */
export function AnniversaryCard({
  task,
  formatText,
  emptyMessage,
  footer,
}: AnniversaryCardProps): ReactNode {
  const { t } = useTranslation(['today', 'common']);
  const { openEventPerson, chooserDialog } = useEventPersonChooser();
  if (task.status === 'running')
    return <ProgressCard label={t('searching')} progress={task.progress} />;
  if (task.status === 'failed') {
    return (
      <RowGroup>
        <MenuRow
          icon="alert-circle-outline"
          iconColor="error"
          title={t('common:taskFailed.title')}
          subtitle={t('common:actions.retry')}
          onPress={task.retry}
        />
      </RowGroup>
    );
  }
  if (task.result.length === 0) {
    return (
      <Card>
        <AppText>{emptyMessage}</AppText>
      </Card>
    );
  }
  return (
    <>
      <RowGroup>
        {task.result.slice(0, MAX_CARD_ROW_COUNT).map((anniversary) => (
          <AnniversaryRow
            key={getEventId(anniversary.event)}
            anniversary={anniversary}
            text={formatText(anniversary)}
            onPress={openEventPerson}
          />
        ))}
        {footer}
      </RowGroup>
      {chooserDialog}
    </>
  );
}

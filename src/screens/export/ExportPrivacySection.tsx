import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { SwitchRow } from '@/components/SwitchRow';
import type { PrivacyOptions } from '@/domain/analysis/privacy/createRedactor';
import { planExport, type ExportPlan, type ExportRequest } from '@/domain/export/planExport';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useSearchTask } from '@/hooks/useSearchTask';
import { formatList } from '@/i18n/format/formatText';

const HIDDEN_REASONS = ['living', 'private'] as const;

interface DetailsSwitchProps {
  readonly tree: FamilyTree;
  readonly request: ExportRequest;
  readonly onChange: (changes: Partial<PrivacyOptions>) => void;
}

interface ExportPrivacySectionProps extends DetailsSwitchProps {
  /** Null while they are being counted. */
  readonly hiddenCounts: ExportPlan['hiddenCounts'] | null;
}

export function ExportPrivacySection({
  tree,
  request,
  hiddenCounts,
  onChange,
}: ExportPrivacySectionProps): ReactNode {
  const { t } = useTranslation('export');

  function formatHiddenCounts(): string {
    if (!request.hidesLivingPeople) return t('privacy.off');
    if (!hiddenCounts) return t('privacy.checking');
    const lines = HIDDEN_REASONS.filter((reason) => hiddenCounts[reason] > 0).map((reason) =>
      t(`privacy.${reason}`, { count: hiddenCounts[reason] }),
    );
    return lines.join('\n') || t('privacy.nobody');
  }

  return (
    <Section title={t('privacy.heading')}>
      <RowGroup>
        <SwitchRow
          title={t('privacy.title')}
          subtitle={formatHiddenCounts()}
          value={request.hidesLivingPeople}
          onChange={(hidesLivingPeople) => onChange({ hidesLivingPeople })}
        />
        {request.hidesLivingPeople && (
          <DetailsSwitch tree={tree} request={request} onChange={onChange} />
        )}
      </RowGroup>
      {request.hidesLivingPeople && <AppText variant="caption">{t('details.warning')}</AppText>}
    </Section>
  );
}

/** Counts what the switch adds by planning the export with it on, whatever its state. */
function DetailsSwitch({ tree, request, onChange }: DetailsSwitchProps): ReactNode {
  const { t } = useTranslation('export');
  const { root, scope, depth, includesSpouses, currentDate } = request;
  const planTask = useSearchTask(
    useCallback(() => {
      const branchRequest = { root, scope, depth, includesSpouses, currentDate };
      return planExport(tree, { ...branchRequest, hidesLivingPeople: true, includesDetails: true });
    }, [tree, root, scope, depth, includesSpouses, currentDate]),
  );

  function formatCounts(): string {
    if (planTask.status !== 'done') return t(`details.${planTask.status}`);
    const { notes, sources, otherFacts } = planTask.result.detailCounts;
    if (notes + sources + otherFacts === 0) return t('details.none');
    const items = formatList([
      t('details.noteCount', { count: notes }),
      t('details.sourceCount', { count: sources }),
      t('details.otherFactCount', { count: otherFacts }),
    ]);
    return t('details.counts', { items });
  }

  return (
    <SwitchRow
      title={t('details.title')}
      subtitle={formatCounts()}
      value={request.includesDetails}
      onChange={(includesDetails) => onChange({ includesDetails })}
    />
  );
}

import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { PersonPickerModal } from '@/components/people/PersonPickerModal';
import { PersonRow } from '@/components/people/PersonRow';
import { RetryBanner } from '@/components/RetryBanner';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { DEFAULT_EXPORT_OPTIONS, planExport, type ExportRequest } from '@/domain/export/planExport';
import { selectBranch } from '@/domain/export/selectBranch';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useSearchTask } from '@/hooks/useSearchTask';
import { useServices } from '@/stores/StoresContext';

import { ExportActions } from './ExportActions';
import { ExportOptionsSection } from './ExportOptionsSection';
import { ExportPrivacySection } from './ExportPrivacySection';
import { ExportSummary, type ExportActivity } from './ExportSummary';
import { useExportDelivery } from './useExportDelivery';

interface ExportFormProps {
  readonly tree: FamilyTree;
  readonly initialRoot: Person;
}

export function ExportForm({ tree, initialRoot }: ExportFormProps): ReactNode {
  const { t } = useTranslation('export');
  const { clock } = useServices();
  const delivery = useExportDelivery();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const [request, setRequest] = useState<ExportRequest>(() => ({
    ...DEFAULT_EXPORT_OPTIONS,
    root: initialRoot,
    currentDate: clock.getCurrentDate(),
  }));

  // The person count needs only the branch, so it does not wait for the plan to read every record.
  const selectionTask = useSearchTask(
    useCallback(() => selectBranch(request.root, request), [request]),
  );
  const planTask = useSearchTask(useCallback(() => planExport(tree, request), [tree, request]));
  const latestPlan = planTask.status === 'done' ? planTask.result : null;

  function updateRequest(changes: Partial<ExportRequest>): void {
    delivery.resetExport();
    setRequest({ ...request, ...changes });
  }

  function getActivity(): ExportActivity | null {
    const { state } = delivery;
    if (state.status === 'writing') return { name: 'writing', progress: state.progress };
    if (planTask.status !== 'running' || planTask.progress === 0) return null;
    return { name: 'preparing', progress: planTask.progress };
  }

  return (
    <>
      <ScreenScrollView>
        <Section title={t('root')}>
          <RowGroup>
            <PersonRow
              person={request.root}
              accessibilityHint={t('changeRootHint')}
              onPress={() => setIsPickerVisible(true)}
            />
          </RowGroup>
        </Section>
        <ExportOptionsSection options={request} onChange={updateRequest} />
        <ExportPrivacySection
          tree={tree}
          request={request}
          hiddenCounts={latestPlan?.redaction ? latestPlan.hiddenCounts : null}
          onChange={updateRequest}
        />
        <ExportSummary
          branch={selectionTask.status === 'done' ? selectionTask.result : null}
          options={request}
          sourceCount={latestPlan?.detailCounts.sources ?? 0}
          activity={getActivity()}
        />
        {planTask.status === 'failed' && (
          <RetryBanner message={t('failures.plan')} onRetry={planTask.retry} />
        )}
        <ExportActions
          plan={latestPlan?.request === request ? latestPlan : null}
          delivery={delivery}
        />
      </ScreenScrollView>
      {isPickerVisible && (
        <PersonPickerModal
          tree={tree}

          title={t('root')}
          onSelect={(root) => {
            setIsPickerVisible(false);
            updateRequest({ root });
          }}
          onDismiss={() => setIsPickerVisible(false)}
        />
      )}
    </>
  );
}

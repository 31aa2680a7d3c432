import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { SummaryCard } from '@/components/SummaryCard';
import type { QualityReport } from '@/domain/analysis/quality/checkQuality';

export function ReportSummary({ report }: { readonly report: QualityReport }): ReactNode {
  const { t } = useTranslation('quality');
  const title = t('issueCount', { count: report.issueCount });
  return report.issueCount === 0 ? (
    <SummaryCard
      icon="shield-checkmark-outline"
      iconColor="success"
      title={title}
      subtitle={t('allPassed', { count: report.ruleResults.length })}
    />
  ) : (
    <SummaryCard icon="alert-circle-outline" title={title}>
      <AppText variant="caption">{t('advice')}</AppText>
    </SummaryCard>
  );
}

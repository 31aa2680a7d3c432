import { useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { CardSegment } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { PersonRow } from '@/components/people/PersonRow';
import type { QualityReport } from '@/domain/analysis/quality/checkQuality';
import type { QualityRuleName } from '@/domain/analysis/quality/QualityIssue';
import { useOpenPerson } from '@/hooks/useAppNavigation';

import { buildReportRows, isIssueRow, type ReportRow } from './buildReportRows';
import { formatIssue } from './formatIssue';
import { ReportSummary } from './ReportSummary';
import { PassedRules, RuleHeader, ShowAllRow } from './RuleRows';

export function ReportList({ report }: { readonly report: QualityReport }): ReactNode {
  const openPerson = useOpenPerson();
  const [expandedRules, setExpandedRules] = useState<readonly QualityRuleName[]>([]);
  const rows = useMemo(() => buildReportRows(report, expandedRules), [report, expandedRules]);

  function renderRow(row: ReportRow, nextRow: ReportRow | undefined): ReactElement {
    if (isIssueRow(row)) {
      const isLast = !nextRow || !(isIssueRow(nextRow) || nextRow.kind === 'showAll');
      return (
        <CardSegment isFirst={false} isLast={isLast}>
          <PersonRow
            person={row.person}
            subtitle={formatIssue(row)}
            onPress={() => openPerson(row.person)}
          />
        </CardSegment>
      );
    }
    if (row.kind === 'passedRules') return <PassedRules results={row.results} />;

    const { rule } = row.result;
    const expandRule = (): void => setExpandedRules([...expandedRules, rule]);
    const collapseRule = (): void =>
      setExpandedRules(expandedRules.filter((other) => other !== rule));
    return row.kind === 'showAll' ? (
      <ShowAllRow result={row.result} onPress={expandRule} />
    ) : (
      <RuleHeader
        result={row.result}
        onCollapse={expandedRules.includes(rule) ? collapseRule : undefined}
      />
    );
  }

  return (
    <PagedList
      data={rows}
      resetKey={report}
      header={<ReportSummary report={report} />}
      renderItem={({ item, index }) => renderRow(item, rows[index + 1])}
    />
  );
}

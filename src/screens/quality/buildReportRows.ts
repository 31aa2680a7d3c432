import type { QualityReport, RuleResult } from '@/domain/analysis/quality/checkQuality';
import type { QualityIssue, QualityRuleName } from '@/domain/analysis/quality/QualityIssue';

const PREVIEW_ISSUE_COUNT = 3;

export type ReportRow =
  | QualityIssue
  | { readonly kind: 'ruleHeader' | 'showAll'; readonly result: RuleResult }
  | { readonly kind: 'passedRules'; readonly results: readonly RuleResult[] };

/** Returns a header and the first issues of each failed rule, followed by the passed rules. */
export function buildReportRows(
  { ruleResults }: QualityReport,
  expandedRules: readonly QualityRuleName[],
): ReportRow[] {
  let rows: ReportRow[] = [];
  for (const result of ruleResults.filter(({ issues }) => issues.length > 0)) {
    const { rule, issues } = result;
    const visibleIssues = expandedRules.includes(rule)
      ? issues
      : issues.slice(0, PREVIEW_ISSUE_COUNT);
    rows.push({ kind: 'ruleHeader', result });
    rows = rows.concat(visibleIssues);
    if (visibleIssues.length < issues.length) rows.push({ kind: 'showAll', result });
  }
  const results = ruleResults.filter(({ issues }) => issues.length === 0);
  if (results.length > 0) rows.push({ kind: 'passedRules', results });
  return rows;
}

export function isIssueRow(row: ReportRow): row is QualityIssue {
  return 'person' in row;
}

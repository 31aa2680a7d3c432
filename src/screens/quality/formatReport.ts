import type { QualityReport } from '@/domain/analysis/quality/checkQuality';
import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

import { formatIssue } from './formatIssue';

const ISSUE_BATCH_SIZE = 10;

/** Returns every rule and every issue of `report` as plain text. */
export function* formatReport(report: QualityReport, fileName: string): ChunkedTask<string> {
  const summary = i18n.t('quality:issueCount', { count: report.issueCount });
  const lines: string[] = [i18n.t('quality:share.heading', { fileName, summary })];
  let formattedCount = 0;
  for (const { rule, ruleId, issues } of report.ruleResults) {
    const title = i18n.t(`quality:rules.${rule}`);
    const count = issues.length;
    const result = count > 0 ? i18n.t('quality:issueCount', { count }) : i18n.t('quality:passed');
    lines.push('', i18n.t('quality:share.rule', { ruleId, title, result }));
    for (const issue of issues) {
      const name = formatPersonName(issue.person);
      lines.push(i18n.t('quality:share.issue', { name, message: formatIssue(issue) }));
      formattedCount += 1;
      if (formattedCount % ISSUE_BATCH_SIZE === 0) yield formattedCount / report.issueCount;
    }
  }
  return lines.join('\n');
}

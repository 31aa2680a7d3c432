import type { Finding } from '@/domain/analysis/peopleInCommon/Finding';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { getSexContext } from '@/i18n/getSexContext';
import { i18n } from '@/i18n/i18n';

import { formatEventFacts, formatNameAndLifeSpan } from './formatFacts';

/** Returns "A father for Sarah Bevan". */
export function formatFindingTitle(finding: Finding): string {
  const name = formatPersonName(finding.person);
  if ('relative' in finding) {
    const context = getSexContext(finding.relative.sex);
    return i18n.t(`changes:findings.${finding.kind}`, { name, context });
  }
  return finding.kind === 'event'
    ? i18n.t('changes:findings.event', { name, type: formatEventType(finding.event) })
    : i18n.t(`changes:findings.${finding.kind}`, { name });
}

/** Returns what the other tree has. */
export function formatFindingValue(finding: Finding): string {
  switch (finding.kind) {
    case 'father':
    case 'mother':
    case 'spouse':
    case 'child':
      return formatNameAndLifeSpan(finding.relative);
    case 'event':
      return formatEventFacts(finding.event);
    case 'date':
    case 'exactDate':
      return joinDetails([formatEventType(finding.event), formatDate(finding.event.date)]);
    case 'place':
      return joinDetails([formatEventType(finding.event), finding.event.place]);
  }
}

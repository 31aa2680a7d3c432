import { PARENT_ROLES, type Ancestor } from '@/domain/layout/ancestors/collectAncestors';
import { joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

/** Returns why the line ends at this ancestor, such as "Mother unknown". */
export function formatMissingParents({ parentStatuses }: Ancestor): string {
  if (PARENT_ROLES.every((role) => parentStatuses[role] === 'unknown')) {
    return i18n.t('fan:lineEnds.bothUnknown');
  }
  return joinDetails(
    PARENT_ROLES.map((role) => {
      const status = parentStatuses[role];
      return status === 'known' ? null : i18n.t(`lineage:missingParent.${status}.${role}`);
    }),
  );
}

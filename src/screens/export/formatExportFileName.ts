import { hasRestrictedName } from '@/domain/analysis/privacy/restrictions';
import type { ExportPlan } from '@/domain/export/planExport';
import { readRecord } from '@/domain/gedcom/readRecord';
import { i18n } from '@/i18n/i18n';

/** Names the file after its root, unless the export hides that name. */
export function formatExportFileName({ tree, request, redaction }: ExportPlan): string {
  const { root, scope } = request;
  const isNameHidden =
    redaction && (redaction.hiddenPeople.has(root) || hasRestrictedName(readRecord(tree, root)));
  if (root.fullName === '' || isNameHidden) return i18n.t('export:fileNames.anonymous');
  return i18n.t(`export:fileNames.${scope}`, { name: root.fullName });
}

import type { ExportPlan } from '@/domain/export/planExport';
import { i18n } from '@/i18n/i18n';

/** Names the file after its root, unless the export hides that person. */
export function formatExportFileName({ request, redaction }: ExportPlan): string {
  const { root, scope } = request;
  if (root.fullName === '' || redaction?.hiddenPeople.has(root)) {
    return i18n.t('export:fileNames.anonymous');
  }
  return i18n.t(`export:fileNames.${scope}`, { name: root.fullName });
}

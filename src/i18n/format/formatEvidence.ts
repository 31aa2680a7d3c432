import type { SourceUse } from '@/domain/analysis/evidence/forEachSourceUse';
import type { PersonName } from '@/domain/analysis/evidence/readNames';
import type { SourceLabel } from '@/domain/analysis/evidence/readSource';

import { i18n } from '../i18n';
import { formatEventType } from './formatEvent';
import { capitalizeText } from './formatText';

const ROLE_TAG = /^[A-Z]+$/;

export function formatSourceTitle({ title }: SourceLabel): string {
  return title ?? i18n.t('sources:untitledSource');
}

export function formatNameKind({ kind, typeDescription }: PersonName): string {
  if (typeDescription === null) return i18n.t(`sources:nameKinds.${kind}`);
  return capitalizeText(typeDescription);
}

/** Returns "Godparent" for GODP, and free text as written. An extension tag is never shown. */
export function formatRole(role: string | null): string {
  if (role === null || role.startsWith('_')) return i18n.t('sources:roles.OTHER');
  const label = ROLE_TAG.test(role) ? i18n.t(`sources:roles.${role}`, { defaultValue: '' }) : '';
  return label || capitalizeText(role);
}

/** Returns "Name, Birth, Census". A citation of a whole record names no subject. */
export function formatCitedSubjects(uses: readonly SourceUse[]): string {
  const labels = uses.flatMap(({ subject }) => {
    if (subject === 'record') return [];
    return subject === 'name' ? i18n.t('sources:source.nameSubject') : formatEventType(subject);
  });
  return [...new Set(labels)].join(i18n.t('sources:listSeparator'));
}

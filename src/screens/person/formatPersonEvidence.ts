import type { AssociationIndex } from '@/domain/analysis/evidence/associationIndex';
import { listAssociates, listRolesForOthers } from '@/domain/analysis/evidence/listAssociations';
import type { PersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import type { MediaCatalog } from '@/domain/analysis/photos/mediaCatalog';
import { omitShownMedia } from '@/domain/analysis/photos/omitShownMedia';
import type { GedNode } from '@/domain/model/GedNode';
import type { Family, Person } from '@/domain/model/records';
import {
  formatAssociate,
  formatRoleForOther,
  type AssociationTexts,
} from '@/i18n/format/formatAssociation';
import { formatDetail, type Field } from '@/i18n/format/formatDetails';
import { formatFamilyHeading, formatNameKind } from '@/i18n/format/formatEvidence';
import { i18n } from '@/i18n/i18n';

export interface NameTexts {
  readonly text: string;
  readonly kind: string;
  readonly citationCount: number;
  readonly fields: readonly Field[];
}

export interface NoteTexts {
  /** Null for the person's own note. */
  readonly caption: string | null;
  readonly text: string;
  readonly citationNodes: readonly GedNode[];
}

export interface DetailGroup {
  /** Null for the person's own details. */
  readonly title: string | null;
  readonly fields: readonly Field[];
}

interface AssociationSection {
  readonly title: string;
  readonly people: readonly AssociationTexts[];
}

/** Returns no rows for a primary name without details or citations, which the header shows. */
export function formatNames({ names }: PersonEvidence): NameTexts[] {
  const isInHeader = names.every(
    ({ kind, details, citationNodes, typeDescription }) =>
      kind === 'primary' && typeDescription === null && details.length + citationNodes.length === 0,
  );
  if (isInHeader) return [];
  return names.map((name) => ({
    text: name.text,
    kind: formatNameKind(name),
    citationCount: name.citationNodes.length,
    fields: name.details.map(formatDetail),
  }));
}

export function formatNotes(person: Person, { records }: PersonEvidence): NoteTexts[] {
  return records.flatMap(({ record, notes }) =>
    notes.map((note) => ({ ...note, caption: formatCaption(person, record) })),
  );
}

/** Leaves out the media links that the thumbnails of `catalog` show in full. */
export function formatDetailGroups(
  person: Person,
  { records }: PersonEvidence,
  catalog: MediaCatalog = new Map(),
): DetailGroup[] {
  return records
    .map(({ record, details }) => ({ record, details: omitShownMedia(details, catalog) }))
    .filter(({ details }) => details.length > 0)
    .map(({ record, details }) => ({
      title: formatCaption(person, record),
      fields: details.map(formatDetail),
    }));
}

export function formatAssociationSections(
  person: Person,
  index: AssociationIndex,
): AssociationSection[] {
  const associates = listAssociates(index, person).map((association) =>
    formatAssociate(association, association.event),
  );
  const subjects = listRolesForOthers(index, person).map((association) =>
    formatRoleForOther(association, person),
  );
  return [
    { title: i18n.t('sources:person.associates'), people: associates },
    { title: i18n.t('sources:person.rolesForOthers'), people: subjects },
  ].filter(({ people }) => people.length > 0);
}

function formatCaption(person: Person, record: Person | Family): string | null {
  return record.kind === 'family' ? formatFamilyHeading(person, record) : null;
}

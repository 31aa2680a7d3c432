import type { AssociationIndex } from '@/domain/analysis/evidence/associationIndex';
import { getSourceKey } from '@/domain/analysis/evidence/getSourceKey';
import { listEventAssociates } from '@/domain/analysis/evidence/listAssociations';
import type { EventEvidence } from '@/domain/analysis/evidence/readEventEvidence';
import type { FactVersion } from '@/domain/analysis/evidence/readFactVersion';
import type { PersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import type { GedNode } from '@/domain/model/GedNode';
import type { GedEvent, Person } from '@/domain/model/records';
import { getEventPeople } from '@/domain/model/relatives';
import {
  formatAssociate,
  formatPrincipal,
  type AssociationTexts,
} from '@/i18n/format/formatAssociation';
import { formatCitedFacts } from '@/i18n/format/formatCitedFacts';
import { i18n } from '@/i18n/i18n';

export type EvidenceRow =
  | { readonly kind: 'heading'; readonly title: string; readonly detail?: string }
  | { readonly kind: 'fact'; readonly version: FactVersion }
  | { readonly kind: 'people'; readonly people: readonly AssociationTexts[] }
  | { readonly kind: 'citation'; readonly node: GedNode }
  | { readonly kind: 'uncited' };

/** `associations` is null until the index is built. */
export function buildEventRows(
  { versions }: EventEvidence,
  associations: AssociationIndex | null,
): EvidenceRow[] {
  return versions.flatMap((version, index): EvidenceRow[] => {
    const factRows: EvidenceRow[] = [
      { kind: 'fact', version },
      ...(associations ? buildPeopleRows(version.event, associations) : []),
    ];
    if (versions.length === 1) {
      return [
        ...factRows,
        ...buildCitationRows(i18n.t('sources:evidence.citations'), version.citationNodes),
      ];
    }
    const number = index + 1;
    const title = i18n.t('sources:evidence.version', { number });
    const detail = index === 0 ? i18n.t('sources:evidence.preferred') : undefined;
    const citationsTitle = i18n.t('sources:evidence.versionCitations', { number });
    return [
      { kind: 'heading', title, detail },
      ...factRows,
      ...buildCitationRows(citationsTitle, version.citationNodes),
    ];
  });
}

/** Lists all citations of `person`, or only those with `sourceKey` (see `getSourceKey`). */
export function buildPersonRows(
  person: Person,
  evidence: PersonEvidence,
  sourceKey?: string,
): EvidenceRow[] {
  return formatCitedFacts(person, evidence).flatMap(({ heading, citationNodes }) => {
    const nodes = citationNodes.filter(
      (node) => sourceKey === undefined || getSourceKey(node) === sourceKey,
    );
    return nodes.length > 0 ? buildCitationRows(heading, nodes) : [];
  });
}

/** An event with associates lists its own people too, since an associate can open it. */
function buildPeopleRows(event: GedEvent, associations: AssociationIndex): EvidenceRow[] {
  const associates = listEventAssociates(associations, event);
  if (associates.length === 0) return [];
  const people = [
    ...getEventPeople(event).map(formatPrincipal),
    ...associates.map((association) => formatAssociate(association, null)),
  ];
  return [
    { kind: 'heading', title: i18n.t('sources:evidence.people') },
    { kind: 'people', people },
  ];
}

function buildCitationRows(title: string, nodes: readonly GedNode[]): EvidenceRow[] {
  if (nodes.length === 0) return [{ kind: 'heading', title }, { kind: 'uncited' }];
  const detail = i18n.t('sources:citationCount', { count: nodes.length });
  const citationRows = nodes.map((node): EvidenceRow => ({ kind: 'citation', node }));
  return [{ kind: 'heading', title, detail }, ...citationRows];
}

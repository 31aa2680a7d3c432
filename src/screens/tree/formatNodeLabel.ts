import {
  getLinealKinship,
  getSiblingKinship,
  getSpouseKinship,
  type Kinship,
} from '@/domain/analysis/relationship/kinship';
import type { ChartNode, ChartRelation } from '@/domain/layout/Chart';
import type { Person } from '@/domain/model/records';
import { formatLifeSpan } from '@/i18n/format/formatLifeSpan';
import { formatKinship } from '@/i18n/format/formatRelationship';
import { formatPersonName } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

/** Returns the accessibility label, such as "Thomas Ashby, father, 1875 to 1948". */
export function formatNodeLabel(node: ChartNode, focusPerson: Person, detail?: string): string {
  const spokenLifeSpan = formatLifeSpan(node.person)
    .replace('–', i18n.t('tree:node.spokenRangeSeparator'))
    .replace(i18n.t('dates:lifeSpan.unknown'), i18n.t('tree:node.spokenUnknownYear'));
  return [formatPersonName(node.person), formatRelation(node, focusPerson), spokenLifeSpan, detail]
    .filter(Boolean)
    .join(', ');
}

/** Returns, for example, "grandmother" or "wife of Arthur Ashby". */
export function formatRelation({ person, relation }: ChartNode, focusPerson: Person): string {
  if (!relation) return i18n.t('tree:node.focus');
  const term = formatKinship(getKinship(relation, person, relation.relative ?? focusPerson));
  return relation.relative
    ? i18n.t('tree:node.relationOf', { relation: term, name: formatPersonName(relation.relative) })
    : term;
}

function getKinship(relation: ChartRelation, person: Person, relative: Person): Kinship {
  switch (relation.kind) {
    case 'spouse':
      return getSpouseKinship(relative, person);
    case 'sibling':
      return getSiblingKinship(relative, person);
    case 'parent':
    case 'child':
      return getLinealKinship(person, relation.kind, relation.pedigree, relation.linkCount);
  }
}

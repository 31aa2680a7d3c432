import { getSourceKey } from '@/domain/analysis/evidence/getSourceKey';
import type { PersonEvidence } from '@/domain/analysis/evidence/readPersonEvidence';
import type { GedNode } from '@/domain/model/GedNode';
import type { Person } from '@/domain/model/records';
import { formatCitedFacts } from '@/i18n/format/formatCitedFacts';
import { joinWithCommas } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';

const MAX_LISTED_FACT_COUNT = 5;

export interface CitedSource {
  readonly sourceKey: string;
  readonly firstCitationNode: GedNode;
  readonly citationCount: number;
  /** What the source is cited for, such as "Birth, Marriage, Name". */
  readonly facts: string;
}

/** Groups all citations of `person` by source, in the order of their first use. */
export function formatCitedSources(person: Person, evidence: PersonEvidence): CitedSource[] {
  const groupsByKey = new Map<string, { nodes: [GedNode, ...GedNode[]]; labels: Set<string> }>();
  for (const { label, citationNodes } of formatCitedFacts(person, evidence)) {
    for (const node of citationNodes) {
      const group = groupsByKey.get(getSourceKey(node));
      if (group) {
        group.nodes.push(node);
        group.labels.add(label);
      } else {
        groupsByKey.set(getSourceKey(node), { nodes: [node], labels: new Set([label]) });
      }
    }
  }
  return [...groupsByKey].map(([sourceKey, { nodes, labels }]) => ({
    sourceKey,
    firstCitationNode: nodes[0],
    citationCount: nodes.length,
    facts: formatFactList([...labels]),
  }));
}

function formatFactList(labels: readonly string[]): string {
  const facts = joinWithCommas(labels.slice(0, MAX_LISTED_FACT_COUNT));
  const count = labels.length - MAX_LISTED_FACT_COUNT;
  return count > 0 ? i18n.t('sources:person.moreFacts', { facts, count }) : facts;
}

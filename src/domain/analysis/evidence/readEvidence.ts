import { findCitationNodes } from './findCitationNodes';
import { readDetails, type Detail, type ShownNodes } from './readDetails';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';

/** What a record, a name or an event holds besides the nodes that are shown by other means. */
export interface Evidence {
  readonly citationNodes: readonly GedNode[];
  readonly details: readonly Detail[];
}

/** `node` must come from `inlineLinkedRecords`. */
export function readEvidence(tree: FamilyTree, node: GedNode, shownNodes: ShownNodes): Evidence {
  const { values, structures = [] } = shownNodes;
  const citationNodes = findCitationNodes(node, structures);
  const details = readDetails(tree, node, {
    values,
    structures: [...structures, ...citationNodes],
  });
  return { citationNodes, details };
}

import { readFactVersion, type FactVersion } from './readFactVersion';
import { readRecord } from '../../gedcom/readRecord';
import { hasConflict, listEventVersions } from '../../model/eventVersions';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedEvent } from '../../model/records';

export interface EventEvidence {
  /** The preferred one is first. */
  readonly versions: readonly FactVersion[];
  /** Whether two versions disagree on the date or the place. */
  readonly hasConflict: boolean;
}

/** Reads `event` together with the other versions of the same fact. */
export function readEventEvidence(tree: FamilyTree, event: GedEvent): EventEvidence {
  const events = listEventVersions(event);
  const { children } = readRecord(tree, event.owner);
  const versions = events.flatMap((version) => {
    const node = children[version.nodeIndex];
    return node ? [readFactVersion(tree, version, node)] : [];
  });
  return { versions, hasConflict: hasConflict(events) };
}

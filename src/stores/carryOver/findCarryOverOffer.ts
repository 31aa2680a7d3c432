import type { Services } from '@/services/Services';

import { getAnnotations } from '../annotations/annotationStores';
import { groupAnnotationsByFile, type AnnotatedFile } from '../annotations/groupAnnotationsByFile';
import type { Stores } from '../createStores';
import type { OpenFile } from '../OpenFile';
import { matchSourceFile } from './matchSourceFile';
import { isComplete, planCarryOver, type CarryOverPlan } from './planCarryOver';

export interface Offer {
  readonly source: AnnotatedFile;
  readonly plan: CarryOverPlan;
}

/** Returns the most recently annotated related file that has something to copy to `openFile`. */
export async function findCarryOverOffer(
  stores: Stores,
  services: Services,
  openFile: OpenFile,
  signal?: AbortSignal,
): Promise<Offer | null> {
  for (const source of groupAnnotationsByFile(getAnnotations(stores))) {
    if (source.fileHash === openFile.fileHash) continue;
    const request = { sourceFileHash: source.fileHash, tree: openFile.tree, signal };
    const { peopleBySourceXref, isRelated } = await matchSourceFile(stores, services, request);
    if (!isRelated) continue;
    // The user may have annotated the open file during the match.
    const annotatedFiles = groupAnnotationsByFile(getAnnotations(stores));
    const { assignedXrefs } =
      stores.filePreferences.getState().records.get(openFile.fileHash) ?? {};
    const plan = planCarryOver({
      annotatedFiles,
      source,
      openFile,
      peopleBySourceXref,
      assignedXrefs,
    });
    if (!isComplete(plan)) return { source, plan };
  }
  return null;
}

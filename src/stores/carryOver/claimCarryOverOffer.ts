import type { Services } from '@/services/Services';

import { findCarryOverOffer, type Offer } from './findCarryOverOffer';
import { loadAnnotations } from '../annotations/annotationStores';
import type { Stores } from '../createStores';
import type { OpenFile } from '../OpenFile';

/**
 * Consumes the one offer of `openFile` and returns it. The offer is marked as closed before the
 * search, which can need much memory, so that a crash during the search does not repeat at launch.
 */
export async function claimCarryOverOffer(
  stores: Stores,
  services: Services,
  openFile: OpenFile,
): Promise<Offer | null> {
  if (!(await loadAnnotations(stores))) return null;

  const { updatePreferences } = stores.filePreferences.getState();
  const controller = new AbortController();
  const unsubscribe = stores.openFile.subscribe((state) => {
    if (state.openFile?.openId !== openFile.openId) controller.abort();
  });
  await updatePreferences(openFile.fileHash, { isCarryOverOfferClosed: true });
  // The user has not asked for this search, so its failure is not reported. File details repeats it.
  const offer = await findCarryOverOffer(stores, services, openFile, controller.signal).catch(
    () => null,
  );
  unsubscribe();

  if (!controller.signal.aborted) return offer;
  // The preferences are gone when the file was closed by deleting all app data.
  if (stores.filePreferences.getState().records.has(openFile.fileHash)) {
    await updatePreferences(openFile.fileHash, { isCarryOverOfferClosed: false });
  }
  return null;
}

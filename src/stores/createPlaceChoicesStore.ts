import type { StoreApi } from 'zustand/vanilla';

import type { PlaceChoice } from '@/domain/analysis/locations/PlaceLocations';
import type { Clock } from '@/services/Services';
import type { Repository } from '@/storage/Repository';
import type { StoredPlaceChoice } from '@/storage/schemas';

import { createRecordStore, type RecordState } from './createRecordStore';

/** `records` is keyed by `Place.key`, so a choice holds in every file that has that place name. */
export interface PlaceChoicesState extends RecordState<StoredPlaceChoice> {
  savePlaceChoice(placeKey: string, choice: PlaceChoice): Promise<boolean>;
}

export function createPlaceChoicesStore(
  repository: Repository<StoredPlaceChoice>,
  clock: Clock,
): StoreApi<PlaceChoicesState> {
  return createRecordStore({
    repository,
    createActions: (getState) => ({
      savePlaceChoice(placeKey: string, choice: PlaceChoice) {
        const updatedAt = clock.getCurrentDate().toISOString();
        return getState().putRecords([{ id: placeKey, choice, updatedAt }]);
      },
    }),
  });
}

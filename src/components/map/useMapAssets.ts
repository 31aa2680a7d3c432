import { useCallback, useMemo } from 'react';

import type { PlaceLocations } from '@/domain/analysis/locations/PlaceLocations';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAsyncTask, type TaskState } from '@/hooks/useAsyncTask';
import { usePlaceLocations } from '@/hooks/usePlaceLocations';
import type { Services } from '@/services/Services';
import { useServices } from '@/stores/StoresContext';

export interface MapAssets {
  readonly baseMap: Uint8Array;
  readonly locations: PlaceLocations;
}

const baseMapsByService = new WeakMap<Services['assets'], Uint8Array>();

async function loadBaseMap(assets: Services['assets']): Promise<Uint8Array> {
  const baseMap = baseMapsByService.get(assets) ?? (await assets.readAsset('baseMap'));
  baseMapsByService.set(assets, baseMap);
  return baseMap;
}

/** Loads what every map needs. The base map is read when the first map is shown, and then kept. */
export function useMapAssets(tree: FamilyTree): TaskState<MapAssets> {
  const { assets } = useServices();
  const baseMapState = useAsyncTask(useCallback(() => loadBaseMap(assets), [assets]));
  const locationsState = usePlaceLocations(tree);
  const baseMap = baseMapState.status === 'done' ? baseMapState.result : null;
  const locations = locationsState.status === 'done' ? locationsState.result : null;
  const result = useMemo(
    () => baseMap && locations && { baseMap, locations },
    [baseMap, locations],
  );

  if (locationsState.status !== 'done') return locationsState;
  if (baseMapState.status === 'failed') return baseMapState;
  const { retry } = baseMapState;
  return result ? { status: 'done', result, retry } : { status: 'running', progress: 0, retry };
}

import { useCallback } from 'react';
import { useStore } from 'zustand';

import {
  getCachedLocations,
  getPlaceLocations,
  loadLocations,
} from '@/domain/analysis/locations/locationCache';
import type { PlaceLocations } from '@/domain/analysis/locations/PlaceLocations';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { runChunkedTask, type RunOptions } from '@/domain/task/runChunkedTask';
import { loadGazetteer } from '@/stores/loadGazetteer';
import { useServices, useStores } from '@/stores/StoresContext';

import { useAsyncTask, type TaskState } from './useAsyncTask';

/** Locates the places of `tree` once, and applies the user's current choices. */
export function usePlaceLocations(tree: FamilyTree): TaskState<PlaceLocations> {
  const { assets } = useServices();
  const choices = useStore(useStores().placeChoices, ({ records }) => records);
  const state = useAsyncTask(
    useCallback(
      async (options: RunOptions) =>
        runChunkedTask(loadLocations(tree, await loadGazetteer(assets)), options),
      [assets, tree],
    ),
  );
  if (state.status === 'done') {
    return { ...state, result: getPlaceLocations(state.result, choices) };
  }
  const cached = getCachedLocations(tree);
  if (!cached) return state;
  return { status: 'done', result: getPlaceLocations(cached, choices), retry: state.retry };
}

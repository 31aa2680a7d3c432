import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { treeOptionsSchema, type TreeOptions } from '@/storage/treeOptions';
import { useSettingsStore, useStores } from '@/stores/StoresContext';

/** Omits the other settings, so that their changes do not render the chart. */
export function useTreeOptions(): TreeOptions {
  return useSettingsStore(useShallow((settings) => treeOptionsSchema.parse(settings)));
}

/** Returns a stable callback that applies and stores `changes`. */
export function useUpdateTreeOptions(): (changes: Partial<TreeOptions>) => void {
  const { settings } = useStores();
  return useCallback((changes) => void settings.getState().updateSettings(changes), [settings]);
}

import { useCallback } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { TreeOptions } from '@/storage/treeOptions';
import { useSettingsStore, useStores } from '@/stores/StoresContext';

export function useTreeOptions(): TreeOptions {
  return useSettingsStore(useShallow((settings) => settings));
}

/** Returns a stable callback that applies and stores `changes`. */
export function useUpdateTreeOptions(): (changes: Partial<TreeOptions>) => void {
  const { settings } = useStores();
  return useCallback((changes) => void settings.getState().updateSettings(changes), [settings]);
}

import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Services } from '@/services/Services';
import type { RecentFile } from '@/storage/schemas';

import type { AnnotationsState } from './annotations/createAnnotationsStore';
import { getFileAnnotations, type FileAnnotations } from './annotations/fileAnnotations';
import type { FilePreferencesState } from './createFilePreferencesStore';
import type { FocusState } from './createFocusStore';
import type { OpenFileState } from './createOpenFileStore';
import { selectRecentFiles, type RecentsState } from './createRecentsStore';
import { selectSettings, type Settings } from './createSettingsStore';
import type { Stores } from './createStores';
import type { MediaState } from './media/MediaState';

const StoresContext = createContext<Stores | null>(null);
const ServicesContext = createContext<Services | null>(null);

interface StoresProviderProps extends PropsWithChildren {
  readonly stores: Stores;
  readonly services: Services;
}

export function StoresProvider({ stores, services, children }: StoresProviderProps): ReactNode {
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>{children}</StoresContext>
    </ServicesContext>
  );
}

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a StoresProvider ancestor');
  return services;
}

export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresProvider ancestor');
  return stores;
}

export function useOpenFileStore<Value>(selectValue: (state: OpenFileState) => Value): Value {
  return useStore(useStores().openFile, selectValue);
}

export function useMediaStore<Value>(selectValue: (state: MediaState) => Value): Value {
  return useStore(useStores().media, selectValue);
}

export function useFocusStore<Value>(selectValue: (state: FocusState) => Value): Value {
  return useStore(useStores().focus, selectValue);
}

export function useRecentsStore<Value>(selectValue: (state: RecentsState) => Value): Value {
  return useStore(useStores().recents, selectValue);
}

export function useFilePreferencesStore<Value>(
  selectValue: (state: FilePreferencesState) => Value,
): Value {
  return useStore(useStores().filePreferences, selectValue);
}

export function useAnnotationsStore<Value>(selectValue: (state: AnnotationsState) => Value): Value {
  return useStore(useStores().annotations, selectValue);
}

/** Selects from the annotations of the open file, which are empty while no file is open. */
export function useFileAnnotations<Value>(
  selectValue: (annotations: FileAnnotations) => Value,
): Value {
  const fileHash = useOpenFileStore((state) => state.openFile?.fileHash ?? '');
  return useAnnotationsStore(({ records }) => selectValue(getFileAnnotations(records, fileHash)));
}

export function useSettingsStore<Value>(selectValue: (settings: Settings) => Value): Value {
  return useStore(useStores().settings, (state) => selectValue(selectSettings(state)));
}

/** Returns the recent files, with the most recently opened one first. */
export function useRecentFiles(): readonly RecentFile[] {
  return useRecentsStore(useShallow(selectRecentFiles));
}

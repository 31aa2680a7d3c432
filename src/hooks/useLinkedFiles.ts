import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { getFileKey } from '@/storage/recordIds';
import type { KnownFile, RecentFile } from '@/storage/schemas';
import { useOpenFileStore, useRecentFiles, useStores } from '@/stores/StoresContext';

export interface LinkedFile extends KnownFile {
  /** Missing once the file is removed. */
  readonly recentFile: RecentFile | undefined;
  readonly isOpen: boolean;
}

/** Returns a function that describes files by their keys: the open one first, then the newest. */
export function useLinkedFiles(): (fileKeys: Iterable<string>) => LinkedFile[] {
  const { t } = useTranslation('myNotes');
  const knownFiles = useStore(useStores().knownFiles, ({ records }) => records);
  const recentFiles = useRecentFiles();
  const openFileKey = useOpenFileStore(({ openFile }) => openFile && getFileKey(openFile.fileHash));

  function describeFile(id: string): LinkedFile {
    const recentFile = recentFiles.find((file) => getFileKey(file.id) === id);
    const fileName = recentFile?.fileName ?? t('file.unnamed');
    return { id, fileName, ...knownFiles.get(id), recentFile, isOpen: id === openFileKey };
  }

  return (fileKeys) => [...fileKeys].map(describeFile).sort(compareFiles);
}

function compareFiles(first: LinkedFile, second: LinkedFile): number {
  return Number(second.isOpen) - Number(first.isOpen) || getAddedTime(second) - getAddedTime(first);
}

function getAddedTime({ addedAt }: LinkedFile): number {
  return addedAt ? Date.parse(addedAt) : 0;
}

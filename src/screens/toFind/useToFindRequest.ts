import { useMemo } from 'react';

import type { ToFindRequest } from '@/domain/analysis/toFind/buildToFindList';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { useAnnotationRecords } from '@/hooks/useAnnotationRecords';
import { useTodayKey } from '@/hooks/useTodayKey';
import { getFileAnnotations } from '@/stores/annotations/fileAnnotations';
import { useOpenFileStore } from '@/stores/StoresContext';

export type ToFindGroup = Pick<ToFindRequest, 'people' | 'members'>;

/** Adds the user's notes and today's date to a group of people. */
export function useToFindRequest(
  tree: FamilyTree,
  { people, members }: ToFindGroup,
): ToFindRequest {
  const todayKey = useTodayKey();
  const fileHash = useOpenFileStore((state) => state.openFile?.fileHash ?? '');
  const records = useAnnotationRecords();
  return useMemo(() => {
    const { noteTextsByXref } = getFileAnnotations(records, fileHash);
    return { tree, people, members, noteTextsByXref, todayKey };
  }, [tree, people, members, records, fileHash, todayKey]);
}

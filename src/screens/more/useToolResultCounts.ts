import { useIsFocused } from '@react-navigation/native';

import { getQualityIndex } from '@/domain/analysis/quality/checkQuality';
import { useDuplicateCount } from '@/hooks/useDuplicates';
import { useTodayKey } from '@/hooks/useTodayKey';
import type { RootStackParamList } from '@/navigation/routes';
import { useOpenFileStore } from '@/stores/StoresContext';

/** Returns the result count of each tool that has already run on the open file. */
export function useToolResultCounts(): Partial<Record<keyof RootStackParamList, number>> {
  const tree = useOpenFileStore((state) => state.openFile?.tree);
  const todayKey = useTodayKey();
  const duplicateCount = useDuplicateCount();
  // The caches notify no one, so they are read again when the user returns from a tool.
  useIsFocused();
  if (!tree) return {};
  return {
    Quality: getQualityIndex(todayKey).getCached(tree)?.issueCount,
    Duplicates: duplicateCount ?? undefined,
  };
}

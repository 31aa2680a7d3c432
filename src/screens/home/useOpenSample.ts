import { useOpenFileStore } from '@/stores/StoresContext';

import { SAMPLE_FILE_NAME } from './sampleFileName';

export function useOpenSample(): () => void {
  const importSample = useOpenFileStore((state) => state.importSample);
  return () => void importSample(SAMPLE_FILE_NAME);
}

import type { ReactNode } from 'react';

import { useOpenFileStore } from '@/stores/StoresContext';

import { ImportFailureDialog } from './ImportFailureDialog';
import { ImportProgressModal } from './ImportProgressModal';
import { IncomingBackupDialog } from './IncomingBackupDialog';
import { useIncomingFiles } from './useIncomingFiles';
import { useResetToTreeAfterImport } from './useResetToTreeAfterImport';

/** Shows the progress and the failure of an import above whichever screen is open. */
export function FileImportOverlay(): ReactNode {
  const activeImport = useOpenFileStore((state) => state.activeImport);
  const importFailure = useOpenFileStore((state) => state.importFailure);
  useResetToTreeAfterImport();
  useIncomingFiles();

  if (activeImport && activeImport.mode !== 'background') {
    return <ImportProgressModal activeImport={activeImport} />;
  }
  return importFailure ? <ImportFailureDialog failure={importFailure} /> : <IncomingBackupDialog />;
}

import type { ReactNode } from 'react';

import { LanguageBoundary } from '@/components/LanguageBoundary';
import { useOpenFileStore } from '@/stores/StoresContext';

import { ImportFailureDialog } from './ImportFailureDialog';
import { ImportProgressModal } from './ImportProgressModal';
import { IncomingBackupDialog } from './IncomingBackupDialog';
import { useIncomingFiles } from './useIncomingFiles';
import { useResetToTreeAfterImport } from './useResetToTreeAfterImport';

/** Shows the progress and the failure of an import above whichever screen is open. */
export function FileImportOverlay(): ReactNode {
  useResetToTreeAfterImport();
  useIncomingFiles();
  return (
    <LanguageBoundary>
      <ImportStatus />
    </LanguageBoundary>
  );
}

function ImportStatus(): ReactNode {
  const activeImport = useOpenFileStore((state) => state.activeImport);
  const importFailure = useOpenFileStore((state) => state.importFailure);

  if (activeImport && activeImport.mode !== 'background') {
    return <ImportProgressModal activeImport={activeImport} />;
  }
  return importFailure ? <ImportFailureDialog failure={importFailure} /> : <IncomingBackupDialog />;
}

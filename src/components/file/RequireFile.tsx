import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenTab } from '@/hooks/useAppNavigation';
import type { OpenFile } from '@/stores/OpenFile';
import { useOpenFileStore } from '@/stores/StoresContext';

import { EmptyState } from '../EmptyState';
import { ProgressState } from '../ProgressState';

interface RequireFileProps {
  readonly children: (openFile: OpenFile) => ReactNode;
}

/** Renders `children` with the open file, and remounts them whenever its tree is replaced. */
export function RequireFile({ children }: RequireFileProps): ReactNode {
  const openFile = useOpenFileStore((state) => state.openFile);
  if (!openFile) return <NoFileState />;
  return <Fragment key={openFile.openId}>{children(openFile)}</Fragment>;
}

export function NoFileState(): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const activeImport = useOpenFileStore((state) => state.activeImport);
  if (activeImport) {
    return (
      <ProgressState
        label={t('openingFile', { fileName: activeImport.fileName })}
        progress={activeImport.progress}
      />
    );
  }
  return (
    <EmptyState
      icon="folder-open-outline"
      title={t('noFile.title')}
      message={t('noFile.message')}
      action={{ label: t('actions.goHome'), onPress: () => openTab('Home') }}
    />
  );
}

import { Fragment, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EncodingNotice } from '@/components/file/EncodingNotice';
import { MediaImportStatus } from '@/components/photos/MediaImportStatus';
import { ProgressCard } from '@/components/ProgressCard';
import { useOpenFileStore } from '@/stores/StoresContext';

import { ComingUpSection } from './ComingUpSection';
import { FamilyCard } from './FamilyCard';
import { HomePersonSuggestion } from './HomePersonSuggestion';
import { MissingMediaNotice } from './MissingMediaNotice';
import { RecentlyViewedSection } from './RecentlyViewedSection';
import { TodayInHistorySection } from './TodayInHistorySection';

/** The part of Home that needs the open file, or the progress of its background reopen. */
export function OpenFileSections(): ReactNode {
  const openFile = useOpenFileStore((state) => state.openFile);
  if (!openFile) return <BackgroundProgressCard />;
  return (
    <Fragment key={openFile.openId}>
      <FamilyCard openFile={openFile} />
      <EncodingNotice />
      <MediaImportStatus />
      <MissingMediaNotice fileHash={openFile.fileHash} />
      <TodayInHistorySection tree={openFile.tree} />
      <ComingUpSection tree={openFile.tree} />
      <RecentlyViewedSection />
      <HomePersonSuggestion tree={openFile.tree} />
    </Fragment>
  );
}

function BackgroundProgressCard(): ReactNode {
  const { t } = useTranslation();
  const activeImport = useOpenFileStore((state) => state.activeImport);
  if (activeImport?.mode !== 'background') return null;
  const label = t('openingFile', { fileName: activeImport.fileName });
  return <ProgressCard label={label} progress={activeImport.progress} />;
}

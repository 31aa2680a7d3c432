import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { MediaImportStatus } from '@/components/photos/MediaImportStatus';
import { MediaProgressCard } from '@/components/photos/MediaProgressCard';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMediaStore } from '@/stores/StoresContext';

import { AddMediaButtons } from './AddMediaButtons';

/** A running import, or what the tree lacks. It renders nothing once all media are stored. */
export function MediaStatus(): ReactNode {
  return (
    <>
      <MediaImportStatus />
      <SummaryCard />
    </>
  );
}

function SummaryCard(): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const summary = useMediaStore((state) => (state.activeImport ? null : state.summary));
  if (!summary) return null;

  const { matchedCount, localCount, remoteCount } = summary;
  const openMissingMedia = (): void => navigation.push('MissingMedia');
  if (matchedCount < localCount) {
    return (
      <MediaProgressCard
        title={t('status.stored', { count: matchedCount, totalCount: localCount })}
        progress={matchedCount / localCount}
        action={{ label: t('status.seeMissing'), onPress: openMissingMedia }}
      >
        <AddMediaButtons />
      </MediaProgressCard>
    );
  }
  return (
    remoteCount > 0 && (
      <Banner
        icon="cloud-offline-outline"
        message={t('notice.remote', { count: remoteCount })}
        action={{ label: t('status.seeRemote'), onPress: openMissingMedia }}
      />
    )
  );
}

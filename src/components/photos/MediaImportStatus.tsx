import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { formatByteCount } from '@/i18n/format/formatByteCount';
import { i18n } from '@/i18n/i18n';
import type { MediaFailure } from '@/stores/media/MediaState';
import { useMediaStore, useStores } from '@/stores/StoresContext';

import { Banner } from '../Banner';
import { MediaProgressCard } from './MediaProgressCard';

interface MediaImportStatusProps {
  /** An import of fewer files shows no progress, where a brief card would only shift the screen. */
  readonly minFileCount?: number;
  readonly style?: StyleProp<ViewStyle>;
}

/** The progress of a media import with Cancel, or its failure. Otherwise it renders nothing. */
export function MediaImportStatus({ minFileCount = 0, style }: MediaImportStatusProps): ReactNode {
  const { t } = useTranslation(['photos', 'common']);
  const activeImport = useMediaStore((state) => state.activeImport);
  const failure = useMediaStore((state) => state.failure);
  const { cancelImport, dismissFailure } = useStores().media.getState();

  if (failure && !activeImport) {
    return (
      <Banner
        color="error"
        message={formatFailure(failure)}
        onDismiss={dismissFailure}
        style={style}
      />
    );
  }
  if (!activeImport || activeImport.totalCount < minFileCount) return null;
  const { storedCount, totalCount } = activeImport;
  return (
    <MediaProgressCard
      title={
        totalCount > 0
          ? t('import.progress', { storedCount, count: totalCount })
          : t('import.matching')
      }
      progress={totalCount > 0 ? storedCount / totalCount : 0}
      action={{ label: t('common:actions.cancel'), onPress: cancelImport }}
      style={style}
    />
  );
}

function formatFailure(failure: MediaFailure): string {
  switch (failure.reason) {
    case 'notEnoughSpace':
      return i18n.t('photos:failures.notEnoughSpace', {
        size: formatByteCount(failure.requiredByteCount),
      });
    case 'filesSkipped':
      return [...failure.skippedCounts]
        .map(([reason, count]) => i18n.t(`photos:failures.filesSkipped.${reason}`, { count }))
        .join('\n');
    case 'unreadable':
    case 'notSaved':
      return i18n.t(`photos:failures.${failure.reason}`);
  }
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { useMediaStore } from '@/stores/StoresContext';

import { useAddMedia } from './useAddMedia';

/** The ways to get the missing media, the quickest one first. */
export function AddMediaButtons(): ReactNode {
  const { t } = useTranslation('photos');
  const addMedia = useAddMedia();
  const unfinishedCount = useMediaStore(({ summary }) => summary?.unfinishedCount ?? 0);
  const earlierExport = useMediaStore((state) => state.earlierExport);
  const keepEarlierMedia = useMediaStore((state) => state.keepEarlierMedia);
  return (
    <>
      {earlierExport && (
        <>
          <AppText>
            {t('status.earlierExport', {
              fileName: earlierExport.fileName,
              count: earlierExport.matchedCount,
            })}
          </AppText>
          <AppButton
            label={t('actions.keepEarlier', { count: earlierExport.matchedCount })}
            onPress={() => void keepEarlierMedia()}
          />
        </>
      )}
      {unfinishedCount > 0 && (
        <>
          <AppText>{t('status.unfinished', { count: unfinishedCount })}</AppText>
          <AppButton
            mode={earlierExport ? 'outlined' : 'contained'}
            label={t('actions.finishImport')}
            onPress={() => void addMedia('finishImport')}
          />
        </>
      )}
      <AppButton
        mode="outlined"
        icon="folder-open-outline"
        label={t('actions.addDirectory')}
        onPress={() => void addMedia('addDirectory')}
      />
    </>
  );
}

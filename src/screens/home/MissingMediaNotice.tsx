import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFilePreferencesStore, useMediaStore } from '@/stores/StoresContext';

/** Says, until it is dismissed for the file, that media are missing or are only web addresses. */
export function MissingMediaNotice({ fileHash }: { readonly fileHash: string }): ReactNode {
  const { t } = useTranslation('photos');
  const navigation = useAppNavigation();
  const summary = useMediaStore((state) => (state.activeImport ? null : state.summary));
  const isDismissed = useFilePreferencesStore(
    (state) => state.records.get(fileHash)?.isMediaNoticeDismissed,
  );
  const updatePreferences = useFilePreferencesStore((state) => state.updatePreferences);

  if (!summary || isDismissed) return null;
  const missingCount = summary.missingPaths.length;
  if (missingCount + summary.remoteCount === 0) return null;
  return (
    <Banner
      icon="images-outline"
      message={
        missingCount > 0
          ? t('notice.missing', { count: missingCount })
          : t('notice.remote', { count: summary.remoteCount })
      }
      action={{ label: t('notice.action'), onPress: () => navigation.navigate('Media') }}
      onDismiss={() => void updatePreferences(fileHash, { isMediaNoticeDismissed: true })}
    />
  );
}

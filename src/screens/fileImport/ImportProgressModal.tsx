import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { FullScreenOverlay } from '@/components/FullScreenOverlay';
import { ProgressState } from '@/components/ProgressState';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { formatPercentage } from '@/i18n/format/formatText';
import type { ActiveImport } from '@/stores/fileImport/OpenFileState';
import { useOpenFileStore } from '@/stores/StoresContext';

interface ImportProgressModalProps {
  readonly activeImport: ActiveImport;
}

export function ImportProgressModal({ activeImport }: ImportProgressModalProps): ReactNode {
  const { t } = useTranslation(['fileImport', 'common']);
  const cancelImport = useOpenFileStore((state) => state.cancelImport);
  const { fileName, progress } = activeImport;
  const label = fileName === null ? t('openingUnnamedFile') : t('common:openingFile', { fileName });

  return (
    <FullScreenOverlay label={label} onDismiss={cancelImport}>
      <ScreenScrollView>
        <ProgressState label={label} progress={progress}>
          <AppText variant="heading" color="primary" aria-hidden>
            {formatPercentage(progress)}
          </AppText>
          <AppButton mode="outlined" label={t('common:actions.cancel')} onPress={cancelImport} />
        </ProgressState>
      </ScreenScrollView>
    </FullScreenOverlay>
  );
}

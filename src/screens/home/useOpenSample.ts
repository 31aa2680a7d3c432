import { useTranslation } from 'react-i18next';

import { useOpenFileStore } from '@/stores/StoresContext';

export function useOpenSample(): () => void {
  const { t } = useTranslation('home');
  const importSample = useOpenFileStore((state) => state.importSample);
  return () => void importSample(t('sampleFileName'));
}

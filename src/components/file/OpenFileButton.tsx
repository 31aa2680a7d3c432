import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePickFile } from '@/hooks/usePickFile';

import { AppButton } from '../AppButton';

export function OpenFileButton({ mode }: { readonly mode?: 'contained' | 'outlined' }): ReactNode {
  const { t } = useTranslation('home');
  const pickFile = usePickFile();
  return (
    <AppButton mode={mode} icon="folder-open-outline" label={t('openFile')} onPress={pickFile} />
  );
}

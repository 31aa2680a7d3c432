import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { OpenFileButton } from '@/components/file/OpenFileButton';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { TabScreen } from '@/components/TabScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePickFile } from '@/hooks/usePickFile';
import type { RecentFile } from '@/storage/schemas';
import { useOpenFileStore } from '@/stores/StoresContext';

import { OpenFileSections } from './OpenFileSections';
import { RecentFileRow } from './RecentFileRow';
import { SAMPLE_FILE_NAME } from './sampleFileName';
import { useOpenSample } from './useOpenSample';

interface RecentsViewProps {
  readonly recentFiles: readonly RecentFile[];
}

export function RecentsView({ recentFiles }: RecentsViewProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const openSample = useOpenSample();
  const isSampleListed = recentFiles.some((file) => file.fileName === SAMPLE_FILE_NAME);
  const pickFile = usePickFile();
  const hasTree = useOpenFileStore((state) => (state.openFile ?? state.activeImport) !== null);
  const actions = (
    <>
      <IconButton icon="folder-outline" label={t('openAnotherFile')} onPress={pickFile} />
      <IconButton
        icon="help-circle-outline"
        label={t('help.title')}
        onPress={() => navigation.navigate('GedcomHelp')}
      />
    </>
  );
  return (
    <TabScreen title={t('common:appName')} leading={<Logo size={32} />} actions={actions}>
      <ScreenScrollView>
        <OpenFileSections />
        <Section title={t('recents.title')}>
          {recentFiles.map((file) => (
            <RecentFileRow key={file.id} file={file} />
          ))}
          <OpenFileButton mode={hasTree ? 'outlined' : 'contained'} />
          {!isSampleListed && (
            <AppButton mode="text" label={t('openSample')} onPress={openSample} />
          )}
        </Section>
      </ScreenScrollView>
    </TabScreen>
  );
}

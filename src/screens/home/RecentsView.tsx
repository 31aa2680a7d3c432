import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { OpenFileButton } from '@/components/file/OpenFileButton';
import { IconButton } from '@/components/IconButton';
import { Logo } from '@/components/Logo';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { TabScreen } from '@/components/TabScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import type { RecentFile } from '@/storage/schemas';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { OpenFileSections } from './OpenFileSections';
import { RecentFileRow } from './RecentFileRow';
import { useOpenSample } from './useOpenSample';

interface RecentsViewProps {
  readonly recentFiles: readonly RecentFile[];
}

export function RecentsView({ recentFiles }: RecentsViewProps): ReactNode {
  const { t } = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const openSample = useOpenSample();
  const isSampleListed = recentFiles.some((file) => file.fileName === t('sampleFileName'));
  const helpButton = (
    <IconButton
      icon="help-circle-outline"
      label={t('help.title')}
      onPress={() => navigation.navigate('GedcomHelp')}
    />
  );
  return (
    <TabScreen title={t('common:appName')} leading={<Logo size={32} />} actions={helpButton}>
      <ScreenScrollView>
        <OpenFileSections />
        <Section title={t('recents.title')}>
          {recentFiles.map((file) => (
            <RecentFileRow key={file.id} file={file} />
          ))}
          {!isSampleListed && (
            <AppButton mode="text" label={t('openSample')} onPress={openSample} />
          )}
        </Section>
      </ScreenScrollView>
      <View style={styles.footer}>
        <OpenFileButton />
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 16 },
});

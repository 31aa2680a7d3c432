import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { THEME_SETTINGS } from '@/storage/schemas';
import { useSettingsStore, useStores } from '@/stores/StoresContext';

import { BackupSection } from './BackupSection';
import { DataSection } from './DataSection';
import { LanguageSection } from './LanguageSection';
import { SpaceSection } from './SpaceSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useAppNavigation();
  const { settings } = useStores();
  const selectedTheme = useSettingsStore((state) => state.theme);
  return (
    <Screen title={t('title')}>
      <ScreenScrollView>
        <Section title={t('theme.section')}>
          <SegmentedControl
            options={THEME_SETTINGS.map((value) => ({ value, label: t(`theme.${value}`) }))}
            value={selectedTheme}
            onChange={(theme) => void settings.getState().updateSettings({ theme })}
          />
        </Section>
        <LanguageSection />
        <BackupSection />
        <SpaceSection />
        <DataSection />
        <RowGroup>
          <MenuRow
            icon="information-circle-outline"
            title={t('about.title')}
            subtitle={t('about.subtitle')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScreenScrollView>
    </Screen>
  );
}

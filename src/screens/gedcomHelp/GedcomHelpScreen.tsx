import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { RowGroup } from '@/components/Card';
import { OpenFileButton } from '@/components/file/OpenFileButton';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';

import { ProgramRow } from './ProgramRow';

const PROGRAMS = ['ancestry', 'myHeritage', 'familySearch', 'gramps', 'other'] as const;

export function GedcomHelpScreen(): ReactNode {
  const { t } = useTranslation('home', { keyPrefix: 'help' });
  const [expandedProgram, setExpandedProgram] = useState<string | null>(PROGRAMS[0]);
  return (
    <Screen title={t('title')}>
      <ScreenScrollView>
        <View style={styles.introduction}>
          <AppText variant="title">{t('heading')}</AppText>
          <AppText>{t('introduction')}</AppText>
        </View>
        <Section title={t('exportTitle')}>
          <RowGroup>
            {PROGRAMS.map((program) => (
              <ProgramRow
                key={program}
                name={t(`programs.${program}.name`)}
                steps={t(`programs.${program}.steps`)}
                isExpanded={program === expandedProgram}
                onToggle={() => setExpandedProgram(program === expandedProgram ? null : program)}
              />
            ))}
          </RowGroup>
          <Banner icon="images-outline" message={t('photos')} />
        </Section>
        <Section title={t('transferTitle')}>
          <RowGroup>
            <MenuRow
              icon="mail-outline"
              title={t('transfer.mail.title')}
              subtitle={t('transfer.mail.steps')}
            />
            <MenuRow
              icon="cloud-download-outline"
              title={t('transfer.download.title')}
              subtitle={t('transfer.download.steps')}
            />
          </RowGroup>
        </Section>
        <OpenFileButton />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 8 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { RequireFile } from '@/components/file/RequireFile';
import { MenuRow } from '@/components/MenuRow';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePickFile } from '@/hooks/usePickFile';
import { formatOpenedAt } from '@/i18n/format/formatOpenedAt';
import { joinDetails } from '@/i18n/format/formatText';
import type { ComparedFile } from '@/stores/comparison/compareWithFile';
import type { OpenFile } from '@/stores/OpenFile';
import { useRecentFiles, useServices } from '@/stores/StoresContext';

const USES = [
  { name: 'changes', icon: 'time-outline' },
  { name: 'overlap', icon: 'people-outline' },
] as const;

/** Asks for the file to compare with the open one. */
export function CompareScreen(): ReactNode {
  const { t } = useTranslation('changes');
  return (
    <Screen title={t('chooser.title')}>
      <RequireFile>{(openFile) => <FileChooser openFile={openFile} />}</RequireFile>
    </Screen>
  );
}

function FileChooser({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation(['changes', 'common']);
  const navigation = useAppNavigation();
  const currentDate = useServices().clock.getCurrentDate();
  const recentFiles = useRecentFiles().filter(({ id }) => id !== openFile.fileHash);
  const compareWith = (file: ComparedFile): void => navigation.navigate('Comparison', { file });
  const pickFile = usePickFile((file) => compareWith({ kind: 'picked', ...file }));

  return (
    <ScreenScrollView>
      <AppText>{t('chooser.introduction', { fileName: openFile.fileName })}</AppText>
      <RowGroup>
        {USES.map(({ name, icon }) => (
          <MenuRow
            key={name}
            icon={icon}
            title={t(`chooser.${name}.title`)}
            subtitle={t(`chooser.${name}.subtitle`)}
          />
        ))}
      </RowGroup>
      <AppButton icon="folder-open-outline" label={t('chooser.pickFile')} onPress={pickFile} />
      {recentFiles.length > 0 && (
        <Section title={t('chooser.recentFiles')}>
          <RowGroup>
            {recentFiles.map(({ id, fileName, personCount, openedAt }) => (
              <MenuRow
                key={id}
                icon="document-text-outline"
                title={fileName}
                subtitle={joinDetails([
                  t('common:personCount', { count: personCount }),
                  formatOpenedAt(new Date(openedAt), currentDate),
                ])}
                onPress={() => compareWith({ kind: 'recent', fileHash: id, fileName })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </ScreenScrollView>
  );
}

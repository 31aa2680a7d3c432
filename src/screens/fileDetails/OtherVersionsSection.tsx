import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppDialog } from '@/components/AppDialog';
import { RowGroup } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useAnnotatedFiles } from '@/hooks/useAnnotatedFiles';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatAnnotationCounts } from '@/i18n/format/formatAnnotations';
import { formatOpenedAt } from '@/i18n/format/formatOpenedAt';
import { joinDetails } from '@/i18n/format/formatText';
import { countAnnotations } from '@/stores/annotations/groupAnnotationsByFile';
import type { OpenFile } from '@/stores/OpenFile';
import { useRecentFiles, useServices } from '@/stores/StoresContext';

/** Links to the comparison and to the carry-over. It renders nothing without another file. */
export function OtherVersionsSection({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation(['carryOver', 'more']);
  const navigation = useAppNavigation();
  const { clock } = useServices();
  const recentFiles = useRecentFiles().filter(({ id }) => id !== openFile.fileHash);
  const annotatedFiles = useAnnotatedFiles().filter(
    ({ fileHash }) => fileHash !== openFile.fileHash,
  );

  /** Exports of one tree usually have the same name, so the date tells them apart. */
  function createChoice(fileHash: string, fileName: string, content: string): FileChoice {
    const openedAt = recentFiles.find(({ id }) => id === fileHash)?.openedAt;
    const status = openedAt
      ? formatOpenedAt(new Date(openedAt), clock.getCurrentDate())
      : t('versions.removed');
    return { fileHash, fileName, details: joinDetails([content, status]) };
  }

  if (recentFiles.length === 0 && annotatedFiles.length === 0) return null;
  return (
    <Section title={t('versions.title')}>
      <RowGroup>
        {recentFiles.length > 0 && (
          <MenuRow
            icon="swap-horizontal-outline"
            title={t('more:Compare.title')}
            subtitle={t('more:Compare.subtitle')}
            onPress={() => navigation.navigate('Compare')}
          />
        )}
        {annotatedFiles.length > 0 && (
          <FileChoiceRow
            icon="copy-outline"
            title={t('versions.copy')}
            dialogTitle={t('versions.copyFrom')}
            choices={annotatedFiles.map((file) =>
              createChoice(
                file.fileHash,
                file.fileName,
                formatAnnotationCounts(countAnnotations(file.people)),
              ),
            )}
            onChoose={(sourceFileHash) => navigation.navigate('CarryOver', { sourceFileHash })}
          />
        )}
      </RowGroup>
    </Section>
  );
}

interface FileChoice {
  readonly fileHash: string;
  readonly fileName: string;
  readonly details: string;
}

interface FileChoiceRowProps {
  readonly icon: IconName;
  readonly title: string;
  readonly dialogTitle: string;
  readonly choices: readonly FileChoice[];
  readonly onChoose: (fileHash: string) => void;
}

/** A row that asks for a file only when there are several `choices`. */
function FileChoiceRow({
  icon,
  title,
  dialogTitle,
  choices,
  onChoose,
}: FileChoiceRowProps): ReactNode {
  const { t } = useTranslation(['carryOver', 'common']);
  const [isChoosing, setIsChoosing] = useState(false);
  const onlyChoice = choices.length === 1 ? choices[0] : undefined;
  const closeDialog = (): void => setIsChoosing(false);

  function chooseFile({ fileHash }: FileChoice): void {
    closeDialog();
    onChoose(fileHash);
  }

  return (
    <>
      <MenuRow
        icon={icon}
        title={title}
        subtitle={
          onlyChoice
            ? t('fromFile', { fileName: onlyChoice.fileName })
            : t('versions.choose', { count: choices.length })
        }
        onPress={() => (onlyChoice ? chooseFile(onlyChoice) : setIsChoosing(true))}
      />
      <AppDialog
        visible={isChoosing}
        title={dialogTitle}
        actions={<AppButton mode="text" label={t('common:actions.cancel')} onPress={closeDialog} />}
        onDismiss={closeDialog}
      >
        <RowGroup>
          {choices.map((choice) => (
            <MenuRow
              key={choice.fileHash}
              icon="document-text-outline"
              title={choice.fileName}
              subtitle={choice.details}
              onPress={() => chooseFile(choice)}
            />
          ))}
        </RowGroup>
      </AppDialog>
    </>
  );
}

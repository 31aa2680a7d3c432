import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useAnnotationRecords } from '@/hooks/useAnnotationRecords';
import { useSnackbar } from '@/hooks/useSnackbar';
import { formatAnnotationSummary } from '@/i18n/format/formatAnnotations';
import type { OutputFile } from '@/services/Services';
import { createBackupFile } from '@/stores/annotations/backup';
import { countAllAnnotations } from '@/stores/annotations/countAnnotations';
import { listPlaceChoices } from '@/stores/annotations/restorePlaceChoices';
import { useServices, useStores } from '@/stores/StoresContext';

import { RestoreRow } from './RestoreRow';

export function BackupSection(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const stores = useStores();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const placeChoiceCount = useStore(
    stores.placeChoices,
    ({ records }) => listPlaceChoices(records).length,
  );
  const counts = formatAnnotationSummary({
    ...countAllAnnotations(useAnnotationRecords()),
    placeChoiceCount,
  });
  // The native picker rejects a second call, such as that of a double tap.
  const [isBusy, setIsBusy] = useState(false);

  async function handleBackUp(method: 'save' | 'send'): Promise<void> {
    setIsBusy(true);
    try {
      const fileName = t('backup.fileName', { date: services.clock.getCurrentDate() });
      const file = await createBackupFile(stores, fileName);
      await (method === 'save' ? saveBackupFile(file) : services.sharing.shareFile(file));
    } catch {
      showSnackbar({
        message: t(method === 'save' ? 'common:couldNotSave' : 'backup.sendFailed'),
        action: { label: t('common:actions.retry'), onPress: () => void handleBackUp(method) },
      });
    }
    setIsBusy(false);
  }

  async function saveBackupFile(file: OutputFile): Promise<void> {
    const fileName = await services.sharing.saveFile(file);
    if (fileName !== null) showSnackbar({ message: t('backup.saved', { fileName }) });
  }

  return (
    <Section title={t('backup.section')}>
      <RowGroup>
        <MenuRow
          icon="download-outline"
          title={t('backup.title')}
          subtitle={counts || t('backup.empty')}
          disabled={isBusy || counts === ''}
          onPress={() => void handleBackUp('save')}
        />
        <MenuRow
          icon="share-outline"
          title={t('backup.send')}
          subtitle={t('backup.sendSubtitle')}
          disabled={isBusy || counts === ''}
          onPress={() => void handleBackUp('send')}
        />
        <RestoreRow isBusy={isBusy} onBusyChange={setIsBusy} />
      </RowGroup>
      <AppText variant="caption">{t('backup.explanation')}</AppText>
    </Section>
  );
}

import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { useAsyncTask } from '@/hooks/useAsyncTask';
import { formatByteCount } from '@/i18n/format/formatByteCount';
import { measureUsedSpace, type UsedSpace } from '@/stores/fileImport/measureUsedSpace';
import { useMediaStore, useRecentsStore, useServices } from '@/stores/StoresContext';

export function SpaceSection(): ReactNode {
  // A new key starts a new measurement: after a copy is deleted with its row, and after an import.
  const copyCount = useRecentsStore(({ records }) => records.size);
  const isImporting = useMediaStore(({ activeImport }) => activeImport !== null);
  return <MeasuredSpace key={`${copyCount} ${isImporting}`} />;
}

function MeasuredSpace(): ReactNode {
  const { t } = useTranslation('settings');
  const { files } = useServices();
  const task = useAsyncTask(useCallback(() => measureUsedSpace(files), [files]));

  function renderSize(field: keyof UsedSpace): ReactNode {
    const size = task.status === 'done' ? formatByteCount(task.result[field]) : null;
    return (
      <AppText color="caption">
        {size ?? t(`space.${task.status === 'failed' ? 'unknown' : 'measuring'}`)}
      </AppText>
    );
  }

  return (
    <Section title={t('space.section')}>
      <RowGroup>
        <MenuRow
          accessible
          icon="document-text-outline"
          title={t('space.trees')}
          trailing={renderSize('treeByteCount')}
        />
        <MenuRow
          accessible
          icon="images-outline"
          title={t('space.photos')}
          trailing={renderSize('photoByteCount')}
        />
      </RowGroup>
      <AppText variant="caption">{t('space.explanation')}</AppText>
    </Section>
  );
}

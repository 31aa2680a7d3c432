import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FullScreenModal } from '@/components/FullScreenModal';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useTodayKey } from '@/hooks/useTodayKey';
import {
  DEFAULT_PRINT_OPTIONS,
  layOutDocument,
  type PrintOptions,
} from '@/printing/layOutDocument';
import type { PrintDocument } from '@/printing/PrintDocument';
import { getDefaultPaper } from '@/storage/printPapers';
import type { OpenFile } from '@/stores/OpenFile';
import { useOpenFileStore, useServices, useSettingsStore, useStores } from '@/stores/StoresContext';

import { PreviewPanel } from './PreviewPanel';
import { PrintActions } from './PrintActions';
import { PrintOptionRows } from './PrintOptionRows';

interface PrintScreenProps {
  /** A document of the open file. Its pages are laid out again whenever it is a new object. */
  readonly document: PrintDocument;
  readonly onDismiss: () => void;
}

/** "Print or share". It covers the app while it is mounted, and starts with living people hidden. */
export function PrintScreen({ document, onDismiss }: PrintScreenProps): ReactNode {
  const { t } = useTranslation('print');
  const file = useOpenFileStore((state) => state.openFile);
  return (
    <FullScreenModal title={t('title')} onDismiss={onDismiss}>
      {file && <PrintForm document={document} file={file} />}
    </FullScreenModal>
  );
}

interface PrintFormProps extends Pick<PrintScreenProps, 'document'> {
  readonly file: OpenFile;
}

function PrintForm({ document, file }: PrintFormProps): ReactNode {
  const todayKey = useTodayKey();
  const { settings } = useStores();
  const { locale } = useServices();
  const storedPaper = useSettingsStore(({ printPaper }) => printPaper);
  const [options, setOptions] = useState<PrintOptions>({
    ...DEFAULT_PRINT_OPTIONS,
    paper: storedPaper ?? getDefaultPaper(locale.getRegionCode()),
  });
  const layoutTask = useChunkedTask(
    useCallback(
      () => layOutDocument(file.tree, document, options, todayKey),
      [file, document, options, todayKey],
    ),
  );
  const layout = layoutTask.status === 'done' ? layoutTask.result : null;
  // The switch stays in place while the pages are laid out again.
  const [offersNamedPair, setOffersNamedPair] = useState(false);
  if (layout?.hasHiddenPair && !offersNamedPair) setOffersNamedPair(true);

  function changeOptions(changes: Partial<PrintOptions>): void {
    setOptions({ ...options, ...changes });
    if (changes.paper) void settings.getState().updateSettings({ printPaper: changes.paper });
  }

  return (
    <ScreenScrollView contentContainerStyle={styles.content}>
      <PreviewPanel layoutTask={layoutTask} isPoster={options.paper === 'poster'} file={file} />
      <PrintOptionRows
        document={document}
        options={options}
        layout={layout}
        offersNamedPair={offersNamedPair}
        onChange={changeOptions}
      />
      <PrintActions layout={layout} file={file} />
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 16, paddingTop: 0, paddingBottom: 16 },
});

import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppButton } from '@/components/AppButton';
import { Banner } from '@/components/Banner';
import type { DocumentLayout } from '@/printing/layOutDocument';
import { createPrintJob } from '@/printing/output/createPrintJob';
import type { OpenFile } from '@/stores/OpenFile';
import { useMediaStore, useServices } from '@/stores/StoresContext';

const BUTTON_MODES = { share: 'contained', print: 'outlined' } as const;
const DESTINATIONS = ['share', 'print'] as const;

type Destination = (typeof DESTINATIONS)[number];

interface PrintActionsProps {
  /** Null while the pages are prepared. */
  readonly layout: DocumentLayout | null;
  readonly file: OpenFile;
}

export function PrintActions({ layout, file }: PrintActionsProps): ReactNode {
  const { t } = useTranslation('print');
  const { printing } = useServices();
  const catalog = useMediaStore((state) => state.catalog);
  const [activeDestination, setActiveDestination] = useState<Destination | null>(null);
  const [failedDestination, setFailedDestination] = useState<Destination | null>(null);
  const controllerRef = useRef<AbortController | null>(null);

  // Pages that the user has changed or left must not be sent: they may show living people.
  useEffect(() => () => controllerRef.current?.abort(), [layout]);

  async function sendPages(destination: Destination): Promise<void> {
    if (!layout?.pageSet || controllerRef.current) return;
    const { signal } = (controllerRef.current = new AbortController());
    setActiveDestination(destination);
    setFailedDestination(null);
    try {
      const photoSource = { tree: file.tree, catalog };
      const job = await createPrintJob(layout.title, layout.pageSet, photoSource, printing, signal);
      if (destination === 'print') await printing.printPdf(job);
      else await printing.sharePdf(job, `${layout.title}.pdf`);
    } catch {
      if (!signal.aborted) setFailedDestination(destination);
    }
    controllerRef.current = null;
    setActiveDestination(null);
  }

  return (
    <View style={styles.actions}>
      {failedDestination && (
        <Banner color="error" message={t(`destinations.${failedDestination}.failure`)} />
      )}
      {DESTINATIONS.map((destination) => (
        <AppButton
          key={destination}
          mode={BUTTON_MODES[destination]}
          icon={`${destination}-outline`}
          label={t(`destinations.${destination}.label`)}
          isLoading={activeDestination === destination}
          disabled={!layout?.pageSet || activeDestination !== null}
          onPress={() => void sendPages(destination)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, marginTop: 'auto' },
});

import { useEffect, useRef, useState } from 'react';

import type { ExportPlan } from '@/domain/export/planExport';
import { writeExport } from '@/domain/export/writeExport';
import { runChunkedTask, TaskAbortedError } from '@/domain/task/runChunkedTask';
import { throttleProgress } from '@/domain/task/throttleProgress';
import { useServices } from '@/stores/StoresContext';

import { formatExportFileName } from './formatExportFileName';

/** Android knows no GEDCOM type, and more apps accept the generic one from the share sheet. */
const GEDCOM_MIME_TYPE = 'application/octet-stream';

export type DeliveryMethod = 'save' | 'send';

type DeliveryState =
  | { readonly status: 'idle' }
  | { readonly status: 'saved'; readonly fileName: string }
  | { readonly status: 'writing'; readonly method: DeliveryMethod; readonly progress: number }
  | { readonly status: 'delivering' | 'failed'; readonly method: DeliveryMethod };

export interface ExportDelivery {
  readonly state: DeliveryState;
  readonly deliverExport: (plan: ExportPlan, method: DeliveryMethod) => Promise<void>;
  /** Stops the writing, or clears the previous outcome. */
  readonly resetExport: () => void;
}

export function useExportDelivery(): ExportDelivery {
  const { sharing } = useServices();
  const [state, setState] = useState<DeliveryState>({ status: 'idle' });
  const controllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function writeBytes(
    plan: ExportPlan,
    method: DeliveryMethod,
    signal: AbortSignal,
  ): Promise<Uint8Array> {
    const onProgress = throttleProgress((progress) =>
      setState({ status: 'writing', method, progress }),
    );
    setState({ status: 'writing', method, progress: 0 });
    return runChunkedTask(writeExport(plan), { signal, onProgress });
  }

  async function deliverExport(plan: ExportPlan, method: DeliveryMethod): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    try {
      const bytes = await writeBytes(plan, method, controllerRef.current.signal);
      const file = { fileName: formatExportFileName(plan), mimeType: GEDCOM_MIME_TYPE, bytes };
      setState({ status: 'delivering', method });
      if (method === 'send') {
        await sharing.shareFile(file);
        setState({ status: 'idle' });
      } else {
        const fileName = await sharing.saveFile(file);
        setState(fileName === null ? { status: 'idle' } : { status: 'saved', fileName });
      }
    } catch (error) {
      setState(
        error instanceof TaskAbortedError ? { status: 'idle' } : { status: 'failed', method },
      );
    }
    controllerRef.current = null;
  }

  function resetExport(): void {
    if (controllerRef.current) controllerRef.current.abort();
    else setState({ status: 'idle' });
  }

  return { state, deliverExport, resetExport };
}

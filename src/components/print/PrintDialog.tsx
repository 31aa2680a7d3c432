import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createPrintPrivacy,
  type PrintPrivacy,
} from '@/domain/analysis/privacy/createPrintPrivacy';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { createLocalDateKey } from '@/domain/model/GedDate';
import type { Person } from '@/domain/model/records';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { useServices } from '@/stores/StoresContext';
import { usePalette } from '@/theme/themes';

import { AppButton } from '../AppButton';
import { AppDialog } from '../AppDialog';
import { Banner } from '../Banner';
import { RowGroup } from '../Card';
import { ProgressBar } from '../ProgressBar';
import { SwitchRow } from '../SwitchRow';
import { choosePageLayout } from './choosePageLayout';
import { createPrintPage } from './createPrintPage';
import type { Drawing } from './Drawing';

const CENTIMETERS_PER_POINT = 2.54 / 72;

type Destination = 'share' | 'print';

interface PrintDialogProps {
  readonly tree: FamilyTree;
  /** Everyone whom the drawing shows. Memoised. */
  readonly people: readonly Person[];
  readonly createDrawing: (privacy: PrintPrivacy) => Drawing;
  readonly onDismiss: () => void;
}

/** Prints a chart or shares it as a PDF. Living people are hidden each time that it opens. */
export function PrintDialog({
  tree,
  people,
  createDrawing,
  onDismiss,
}: PrintDialogProps): ReactNode {
  const { t } = useTranslation(['print', 'common']);
  const palette = usePalette();
  const { clock, printing } = useServices();
  const [hidesLivingPeople, setHidesLivingPeople] = useState(true);
  const [activeDestination, setActiveDestination] = useState<Destination | null>(null);
  const [failedDestination, setFailedDestination] = useState<Destination | null>(null);

  const privacyTask = useChunkedTask(
    useCallback(() => {
      return createPrintPrivacy(tree, people, {
        hidesLivingPeople,
        includesDetails: false,
        todayKey: createLocalDateKey(clock.getCurrentDate()),
        placeholderNames: t('placeholderNames', { returnObjects: true }),
      });
    }, [tree, people, hidesLivingPeople, clock, t]),
  );
  const privacy = privacyTask.status === 'done' ? privacyTask.result : null;
  const drawing = privacy && createDrawing(privacy);
  const layout = drawing && choosePageLayout(drawing);

  async function sendPage(destination: Destination): Promise<void> {
    if (!drawing || !layout) return;
    setActiveDestination(destination);
    setFailedDestination(null);
    try {
      const page = createPrintPage(drawing, layout);
      if (destination === 'print') await printing.printPage(page);
      else await printing.sharePdf(page, `${drawing.title}.pdf`);
      onDismiss();
    } catch {
      setActiveDestination(null);
      setFailedDestination(destination);
    }
  }

  function formatMessage(): string | undefined {
    if (!drawing) return undefined;
    if (!layout) return t('tooLarge');
    return t('pageSize', {
      width: Math.round(layout.width * CENTIMETERS_PER_POINT),
      height: Math.round(layout.height * CENTIMETERS_PER_POINT),
    });
  }

  function formatPrivacyStatus(): string {
    if (!hidesLivingPeople) return t('nothingHidden');
    if (!privacy) return t('checking');
    const hiddenPeople = people.map(privacy.getPerson).filter((person) => person.isHidden);
    return t('hiddenCount', { count: new Set(hiddenPeople).size });
  }

  function renderButton(destination: Destination, mode: 'contained' | 'outlined'): ReactNode {
    return (
      <AppButton
        mode={mode}
        icon={`${destination}-outline`}
        label={t(`destinations.${destination}.label`)}
        isLoading={activeDestination === destination}
        disabled={!layout || activeDestination !== null}
        onPress={() => void sendPage(destination)}
      />
    );
  }

  const actions = (
    <>
      {renderButton('share', 'contained')}
      {renderButton('print', 'outlined')}
      <AppButton mode="text" label={t('common:actions.cancel')} onPress={onDismiss} />
    </>
  );

  return (
    <AppDialog
      visible
      title={t('title')}
      message={formatMessage()}
      actions={actions}
      onDismiss={onDismiss}
    >
      {failedDestination && (
        <Banner color="error" message={t(`destinations.${failedDestination}.failure`)} />
      )}
      <RowGroup style={{ borderColor: palette.outlineVariant }}>
        <SwitchRow
          title={t('hideLiving')}
          subtitle={formatPrivacyStatus()}
          value={hidesLivingPeople}
          onChange={setHidesLivingPeople}
        />
      </RowGroup>
      {!privacy && privacyTask.status === 'running' && privacyTask.progress > 0 && (
        <ProgressBar progress={privacyTask.progress} label={t('checking')} />
      )}
      {!privacy && privacyTask.status === 'failed' && (
        <Banner
          color="error"
          message={t('checkFailed')}
          action={{ label: t('common:actions.retry'), onPress: privacyTask.retry }}
        />
      )}
    </AppDialog>
  );
}

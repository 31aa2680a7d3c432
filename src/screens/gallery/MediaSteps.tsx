import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { MenuRow } from '@/components/MenuRow';
import { Section } from '@/components/Section';
import { formatNumber } from '@/i18n/format/formatText';
import { useMediaStore } from '@/stores/StoresContext';

import { useAddMedia } from './useAddMedia';

const MISSING_STEPS = ['find', 'copy', 'add'] as const;
const REMOTE_STEPS = ['download', 'export', 'open'] as const;

/** How to get the files that are missing, and those that are only web addresses. */
export function MediaSteps(): ReactNode {
  const { t } = useTranslation('photos');
  const addMedia = useAddMedia();
  const summary = useMediaStore((state) => (state.activeImport ? null : state.summary));
  if (!summary) return null;
  return (
    <>
      {summary.missingPaths.length > 0 && (
        <Section title={t('steps.missingTitle')}>
          <RowGroup>
            {MISSING_STEPS.map((step, index) => (
              <StepRow key={step} step={step} index={index} />
            ))}
            <MenuRow
              icon="documents-outline"
              title={t('actions.addFiles')}
              subtitle={t('actions.addFilesHint')}
              onPress={() => void addMedia('addFiles')}
            />
          </RowGroup>
        </Section>
      )}
      {summary.remoteCount > 0 && (
        <Section title={t('steps.remoteTitle')}>
          <RowGroup>
            {REMOTE_STEPS.map((step, index) => (
              <StepRow key={step} step={step} index={index} />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

interface StepRowProps {
  readonly step: (typeof MISSING_STEPS | typeof REMOTE_STEPS)[number];
  readonly index: number;
}

function StepRow({ step, index }: StepRowProps): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <ListRow
      marker={
        <AppText variant="heading" color="primary">
          {formatNumber(index + 1)}
        </AppText>
      }
      title={t(`steps.${step}.title`)}
      subtitle={t(`steps.${step}.text`)}
    />
  );
}

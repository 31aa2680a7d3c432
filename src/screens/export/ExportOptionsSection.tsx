import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StepperRow } from '@/components/StepperRow';
import { SwitchRow } from '@/components/SwitchRow';
import type { ExportOptions, ExportPlan } from '@/domain/export/planExport';
import { BRANCH_SCOPES, MAX_BRANCH_DEPTH, MIN_BRANCH_DEPTH } from '@/domain/export/selectBranch';

const HIDDEN_REASONS = ['living', 'private'] as const;

interface ExportOptionsSectionProps {
  readonly options: ExportOptions;
  /** Null while they are being counted. */
  readonly hiddenCounts: ExportPlan['hiddenCounts'] | null;
  readonly onChange: (changes: Partial<ExportOptions>) => void;
}

export function ExportOptionsSection({
  options,
  hiddenCounts,
  onChange,
}: ExportOptionsSectionProps): ReactNode {
  const { t } = useTranslation('export');

  function formatPrivacyCaption(): string {
    if (!options.hidesLivingPeople) return t('privacy.off');
    if (!hiddenCounts) return t('privacy.checking');
    const lines = HIDDEN_REASONS.filter((reason) => hiddenCounts[reason] > 0).map((reason) =>
      t(`privacy.${reason}`, { count: hiddenCounts[reason] }),
    );
    return lines.join('\n') || t('privacy.nobody');
  }

  return (
    <Section title={t('include')}>
      <SegmentedControl
        options={BRANCH_SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
        value={options.scope}
        onChange={(scope) => onChange({ scope })}
      />
      <RowGroup>
        <StepperRow
          title={t('depth')}
          value={options.depth}
          min={MIN_BRANCH_DEPTH}
          max={MAX_BRANCH_DEPTH}
          onChange={(depth) => onChange({ depth })}
        />
        <SwitchRow
          title={t('spouses')}
          value={options.includesSpouses}
          onChange={(includesSpouses) => onChange({ includesSpouses })}
        />
        <SwitchRow
          title={t('privacy.title')}
          subtitle={formatPrivacyCaption()}
          value={options.hidesLivingPeople}
          onChange={(hidesLivingPeople) => onChange({ hidesLivingPeople })}
        />
      </RowGroup>
      {options.hidesLivingPeople && <AppText variant="caption">{t('privacy.explanation')}</AppText>}
    </Section>
  );
}

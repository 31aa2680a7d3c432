import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/Card';
import { Section } from '@/components/Section';
import { SegmentedControl } from '@/components/SegmentedControl';
import { StepperRow } from '@/components/StepperRow';
import { SwitchRow } from '@/components/SwitchRow';
import {
  BRANCH_SCOPES,
  MAX_BRANCH_DEPTH,
  MIN_BRANCH_DEPTH,
  type BranchOptions,
} from '@/domain/export/selectBranch';

interface ExportOptionsSectionProps {
  readonly options: BranchOptions;
  readonly onChange: (changes: Partial<BranchOptions>) => void;
}

export function ExportOptionsSection({ options, onChange }: ExportOptionsSectionProps): ReactNode {
  const { t } = useTranslation('export');

  return (
    <Section title={t('include')}>
      <SegmentedControl
        options={BRANCH_SCOPES.map((value) => ({ value, label: t(`scopes.${value}`) }))}
        value={options.scope}
        onChange={(scope) => onChange({ scope })}
      />
      <RowGroup>
        <StepperRow
          title={t('depth.title')}
          decreaseLabel={t('depth.decrease')}
          increaseLabel={t('depth.increase')}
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
      </RowGroup>
    </Section>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StepperRow } from '@/components/StepperRow';
import { GENERATION_RANGES, type GenerationOption } from '@/storage/treeOptions';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { useTreeOptions, useUpdateTreeOptions } from '../useTreeOptions';

const TEXT_KEYS = {
  generationsUp: 'generationsUp',
  generationsDown: 'generationsDown',
  pedigreeGenerationCount: 'generations',
  fanGenerationCount: 'generations',
} as const satisfies Record<GenerationOption, string>;

interface GenerationStepperProps {
  readonly option: GenerationOption;
}

/** A row of the view sheet that changes the stored `option` within its range. */
export function GenerationStepper({ option }: GenerationStepperProps): ReactNode {
  const { t } = useTranslation('tree');
  const options = useTreeOptions();
  const updateOptions = useUpdateTreeOptions();
  const textKey = TEXT_KEYS[option];
  return (
    <StepperRow
      title={t(`options.${textKey}.title`)}
      decreaseLabel={t(`options.${textKey}.decrease`)}
      increaseLabel={t(`options.${textKey}.increase`)}
      value={options[option]}
      {...GENERATION_RANGES[option]}
      onChange={(value) => updateOptions({ [option]: value })}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 4 },
});

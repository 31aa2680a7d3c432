import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { StepperRow } from '@/components/StepperRow';
import { GENERATION_RANGES, type GenerationOption } from '@/storage/treeOptions';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { useTreeOptions, useUpdateTreeOptions } from '../useTreeOptions';

interface GenerationStepperProps {
  readonly title: string;
  readonly option: GenerationOption;
}

/** A row of the view sheet that changes the stored `option` within its range. */
export function GenerationStepper({ title, option }: GenerationStepperProps): ReactNode {
  const options = useTreeOptions();
  const updateOptions = useUpdateTreeOptions();
  return (
    <StepperRow
      title={title}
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

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ListRow } from '@/components/ListRow';
import { CARD_PADDING } from '@/theme/metrics';

interface ProgramRowProps {
  readonly name: string;
  readonly steps: string;
  readonly isExpanded: boolean;
  readonly onToggle: () => void;
}

export function ProgramRow({ name, steps, isExpanded, onToggle }: ProgramRowProps): ReactNode {
  return (
    <>
      <ListRow
        title={name}
        titleColor={isExpanded ? 'primary' : undefined}
        isExpanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && <AppText style={styles.steps}>{steps}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  steps: { paddingHorizontal: CARD_PADDING, paddingBottom: CARD_PADDING },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface Choice<Value extends string> extends AccessibilityProps {
  readonly value: Value;
  readonly icon: IconName | ReactElement;
  readonly title: string;
  readonly subtitle?: string;
}

interface ChoiceSheetProps<Value extends string> {
  readonly title: string;
  readonly choices: readonly Choice<Value>[];
  readonly value: Value;
  readonly onSelect: (value: Value) => void;
  readonly onDismiss: () => void;
}

/** A `Sheet` with one radio group. The caller unmounts it in `onSelect` and `onDismiss`. */
export function ChoiceSheet<Value extends string>({
  title,
  choices,
  value: selectedValue,
  onSelect,
  onDismiss,
}: ChoiceSheetProps<Value>): ReactNode {
  const selectedStyle = { backgroundColor: usePalette().primaryContainer };
  return (
    <Sheet title={title} onDismiss={onDismiss}>
      <View role="radiogroup" aria-label={title}>
        {choices.map(({ value, icon, ...rowProps }) => {
          const isSelected = value === selectedValue;
          return (
            <ListRow
              key={value}
              leading={typeof icon === 'string' ? <IconTile icon={icon} /> : icon}
              role="radio"
              aria-checked={isSelected}
              subtitleColor={isSelected ? 'onSurfaceVariant' : undefined}
              hasCheckmark={isSelected}
              hasChevron={false}
              onPress={() => onSelect(value)}
              style={[styles.row, isSelected && selectedStyle]}
              {...rowProps}
            />
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SCREEN_MARGIN },
});

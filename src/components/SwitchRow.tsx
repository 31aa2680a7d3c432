import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { CARD_PADDING } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { ListRow } from './ListRow';

/** The widest platform switch, with its gap to the text. */
const SWITCH_COLUMN_WIDTH = 68;

interface SwitchRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly value: boolean;
  readonly onChange: (value: boolean) => void;
}

/** A tap anywhere on the row toggles the switch. To a screen reader, only the switch is a control. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ListRow
        accessible={false}
        role="none"
        title={title}
        subtitle={subtitle}
        hasChevron={false}
        onPress={() => onChange(!value)}
        style={styles.row}
      />
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        color={palette.gold}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  row: { paddingRight: CARD_PADDING + SWITCH_COLUMN_WIDTH },
  switch: { position: 'absolute', right: CARD_PADDING },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useIsCompactLayout } from '@/hooks/useScaledWindowWidth';
import type { ColorRole } from '@/theme/palettes';

import type { FormattedChange } from './formatChange';

const LABEL_WIDTH = 64;

interface ChangeRowProps extends FormattedChange {
  /** False when the previous row has the same subject. */
  readonly showsSubject: boolean;
}

export function ChangeRow({ subject, before, after, showsSubject }: ChangeRowProps): ReactNode {
  const { t } = useTranslation('changes');
  return (
    <View accessible style={styles.row}>
      {showsSubject && (
        <AppText variant="label" color="primary" style={styles.subject}>
          {subject}
        </AppText>
      )}
      {before !== '' && (
        <ValueLine
          label={t(after === '' ? 'values.removed' : 'values.before')}
          value={before}
          color="caption"
        />
      )}
      {after !== '' && (
        <ValueLine
          label={t(before === '' ? 'values.added' : 'values.after')}
          value={after}
          color="onSurface"
        />
      )}
    </View>
  );
}

interface ValueLineProps {
  readonly label: string;
  readonly value: string;
  readonly color: ColorRole;
}

function ValueLine({ label, value, color }: ValueLineProps): ReactNode {
  const minWidth = LABEL_WIDTH * useWindowDimensions().fontScale;
  const isCompact = useIsCompactLayout();
  return (
    <View style={!isCompact && styles.line}>
      <AppText color="caption" style={{ minWidth }}>
        {label}
      </AppText>
      <AppText color={color} style={!isCompact && styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingTop: 2 },
  subject: { paddingTop: 10 },
  line: { flexDirection: 'row', gap: 8 },
  value: { flex: 1 },
});

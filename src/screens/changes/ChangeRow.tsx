import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { Change, EventFacts } from '@/domain/analysis/changes/Change';
import { formatDate } from '@/i18n/format/formatDate';
import { formatEventType } from '@/i18n/format/formatEvent';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import { i18n } from '@/i18n/i18n';
import type { ColorRole } from '@/theme/palettes';

/** One difference: its subject above the value before and the value after. */
export function ChangeRow({ change }: { readonly change: Change }): ReactNode {
  const { t } = useTranslation('changes');
  const { before, after } = change;
  return (
    <View accessible style={styles.row}>
      <AppText variant="label" color="primary">
        {formatSubject(change)}
      </AppText>
      {before !== null && (
        <ValueLine
          label={t(after === null ? 'removed' : 'before')}
          value={before}
          color="caption"
        />
      )}
      {after !== null && (
        <ValueLine label={t(before === null ? 'added' : 'after')} value={after} color="onSurface" />
      )}
    </View>
  );
}

interface ValueLineProps {
  readonly label: string;
  readonly value: string | EventFacts;
  readonly color: ColorRole;
}

function ValueLine({ label, value, color }: ValueLineProps): ReactNode {
  return (
    <View style={styles.line}>
      <AppText color="caption" style={styles.label}>
        {label}
      </AppText>
      <AppText color={color} style={styles.value}>
        {typeof value === 'string'
          ? formatPersonName({ fullName: value })
          : joinDetails([formatDate(value.date), value.place])}
      </AppText>
    </View>
  );
}

function formatSubject(change: Change): string | null {
  if (change.kind !== 'event') return i18n.t(`changes:subjects.${change.kind}`);
  const event = change.after ?? change.before;
  return event && formatEventType(event);
}

const styles = StyleSheet.create({
  row: { gap: 2 },
  line: { flexDirection: 'row', gap: 8 },
  label: { minWidth: 64 },
  value: { flex: 1 },
});

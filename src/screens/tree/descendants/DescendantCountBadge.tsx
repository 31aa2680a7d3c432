import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/Badge';
import { Touchable } from '@/components/Touchable';
import { countDescendants } from '@/domain/analysis/lineage/descent';
import type { Person } from '@/domain/model/records';
import { useChunkedTask } from '@/hooks/useChunkedTask';
import { formatNumber, formatPersonName } from '@/i18n/format/formatText';
import { CARD_RADIUS, MIN_TOUCH_TARGET_SIZE } from '@/theme/metrics';

interface DescendantCountBadgeProps {
  readonly person: Person;
  readonly onPress: () => void;
}

/** Counts all the descendants of `person`, including those whom the outline lists elsewhere. */
export function DescendantCountBadge({ person, onPress }: DescendantCountBadgeProps): ReactNode {
  const { t } = useTranslation('lineage');
  const task = useChunkedTask(useCallback(() => countDescendants(person), [person]));
  if (task.status !== 'done' || task.result === 0) return null;
  return (
    <Touchable
      aria-label={t('descendants.show', { count: task.result, name: formatPersonName(person) })}
      onPress={onPress}
      style={styles.button}
    >
      <Badge label={formatNumber(task.result)} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET_SIZE,
    paddingLeft: 4,
    paddingRight: 8,
    borderRadius: CARD_RADIUS,
  },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatNumber } from '@/i18n/format/formatText';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

interface CitationCountProps {
  readonly count: number;
}

/** A book icon with the number of citations. Renders nothing when `count` is 0. */
export function CitationCount({ count }: CitationCountProps): ReactNode {
  const { t } = useTranslation('sources');
  if (count === 0) return null;
  return (
    <View role="img" aria-label={t('citationCount', { count })} style={styles.count}>
      <Icon name="book-outline" size={15} />
      <AppText variant="caption" color="primary">
        {formatNumber(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { HistogramBin } from '@/domain/analysis/timeline/buildHistogram';
import { getDecadeYears } from '@/domain/model/yearPeriods';
import { formatYear } from '@/i18n/format/formatDate';
import { formatDecadeOrCentury, formatYearRange } from '@/i18n/format/formatYearRange';
import { MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';

const LABEL_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_CONTROL_FONT_SCALE } as const;

interface HistogramAxisProps {
  readonly firstBin: HistogramBin;
  readonly currentBin: HistogramBin;
  readonly lastBin: HistogramBin;
}

export function HistogramAxis({ firstBin, currentBin, lastBin }: HistogramAxisProps): ReactNode {
  const { t } = useTranslation('timeline');
  // The outer year of a bin with outliers is off the scale, so its inner year labels the axis.
  const startLabel = firstBin.hasOutliers
    ? t('axis.until', { year: formatYear(firstBin.endYear) })
    : formatDecadeOrCentury(getDecadeYears(firstBin.startYear));
  const endLabel = lastBin.hasOutliers
    ? t('axis.from', { year: formatYear(lastBin.startYear) })
    : formatDecadeOrCentury(getDecadeYears(lastBin.endYear));
  return (
    <View style={styles.axis}>
      <AppText {...LABEL_PROPS} style={styles.outerLabel}>
        {startLabel}
      </AppText>
      <AppText {...LABEL_PROPS} color="primary">
        {formatYearRange(currentBin)}
      </AppText>
      <AppText {...LABEL_PROPS} align="right" style={styles.outerLabel}>
        {endLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { flexDirection: 'row', gap: 8 },
  outerLabel: { flex: 1 },
});

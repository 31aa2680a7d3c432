import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { Card } from './Card';

/** The window width for each column at which a range of years fits in the larger type. */
const MIN_WIDTH_FOR_LARGE_FIGURE = 190;

interface FigureGridProps {
  readonly figures: readonly { readonly label: string; readonly value: string }[];
  readonly columnCount: number;
}

/** Cards of one large figure each. A figure that is wider than its column wraps to the next line. */
export function FigureGrid({ figures, columnCount }: FigureGridProps): ReactNode {
  const { t } = useTranslation();
  const isLarge = useWindowDimensions().width / columnCount >= MIN_WIDTH_FOR_LARGE_FIGURE;
  return (
    <View style={styles.grid}>
      {figures.map((figure) => (
        <View
          key={figure.label}
          style={[styles.cell, { minWidth: `${Math.floor(100 / columnCount)}%` }]}
        >
          <Card accessible role="group" aria-label={t('labeledValue', figure)} style={styles.card}>
            <AppText variant={isLarge ? 'title' : 'heading'}>{figure.value}</AppText>
            <AppText variant="caption">{figure.label}</AppText>
          </Card>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -4 },
  cell: { flexGrow: 1, maxWidth: '100%', padding: 4 },
  card: { paddingVertical: 12, paddingRight: 4 },
});

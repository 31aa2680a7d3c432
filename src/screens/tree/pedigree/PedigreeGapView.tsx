import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChartItem } from '@/components/canvas/ChartItem';
import type { PedigreeGap } from '@/domain/layout/pedigreeChart/PedigreeChart';

import { BoxTags } from './BoxTags';
import { EmptyBox } from '../EmptyBox';

const FONT_SIZE = 11.5;
const LINE_HEIGHT = 14;
const MARGIN = 8;

interface PedigreeGapViewProps {
  readonly gap: PedigreeGap;
  readonly resolution: number;
  readonly showsNumber: boolean;
}

export const PedigreeGapView = memo(function PedigreeGapView({
  gap,
  resolution,
  showsNumber,
}: PedigreeGapViewProps): ReactNode {
  const { t } = useTranslation('lineage');
  const textStyle = {
    // Android fits the font to the width of the view, including any padding.
    marginHorizontal: MARGIN * resolution,
    fontSize: FONT_SIZE * resolution,
    lineHeight: LINE_HEIGHT * resolution,
  };
  return (
    <ChartItem center={gap.center} size={gap.size} resolution={resolution}>
      <EmptyBox resolution={resolution} style={styles.box}>
        <AppText
          variant="caption"
          allowFontScaling={false}
          numberOfLines={2}
          adjustsFontSizeToFit
          style={textStyle}
        >
          {t(`missingParent.${gap.status}.${gap.role}`)}
        </AppText>
      </EmptyBox>
      <BoxTags number={showsNumber ? gap.id : null} resolution={resolution} />
    </ChartItem>
  );
});

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
});

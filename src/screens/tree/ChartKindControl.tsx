import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SegmentedControl } from '@/components/SegmentedControl';

const CHART_KINDS = ['family', 'fan'] as const;

export type ChartKind = (typeof CHART_KINDS)[number];

interface ChartKindControlProps {
  readonly value: ChartKind;
  readonly onChange: (kind: ChartKind) => void;
}

export const ChartKindControl = memo(function ChartKindControl(
  props: ChartKindControlProps,
): ReactNode {
  const { t } = useTranslation('tree');
  const options = CHART_KINDS.map((kind) => ({ value: kind, label: t(`chartKinds.${kind}`) }));
  return <SegmentedControl options={options} style={styles.control} {...props} />;
});

const styles = StyleSheet.create({
  control: { width: 128, marginRight: 4 },
});

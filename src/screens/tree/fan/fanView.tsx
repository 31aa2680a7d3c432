import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { ChipRow } from '@/components/ChipRow';
import { FilterChip } from '@/components/FilterChip';
import { i18n } from '@/i18n/i18n';
import { FAN_COLOR_MODES } from '@/storage/treeOptions';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { FanChartView } from './FanChartView';
import { FanKeyDialog } from './FanKeyDialog';
import { useFanChart } from './useFanChart';
import { ChartListModal } from '../ChartListModal';
import { GenerationStepper } from '../sheet/GenerationStepper';
import type { TreeOverlayProps, TreeView, TreeViewProps } from '../TreeView';
import { useUpdateTreeOptions } from '../useTreeOptions';

export const FAN_VIEW: TreeView = {
  formatSubtitle: ({ options }) =>
    i18n.t('lineage:generationCount', { count: options.fanGenerationCount }),
  Content: FanChartView,
  Options: FanOptions,
  overlays: { list: FanList, key: FanKeyDialog },
};

function FanOptions({ options }: TreeViewProps): ReactNode {
  const { t } = useTranslation('fan');
  const updateOptions = useUpdateTreeOptions();
  return (
    <>
      <GenerationStepper option="fanGenerationCount" />
      <AppText variant="rowTitle" style={styles.colorTitle}>
        {t('colorBy')}
      </AppText>
      <ChipRow>
        {FAN_COLOR_MODES.map((mode) => (
          <FilterChip
            key={mode}
            label={t(`colorModes.${mode}`)}
            isSelected={mode === options.fanColorMode}
            onPress={() => updateOptions({ fanColorMode: mode })}
          />
        ))}
      </ChipRow>
    </>
  );
}

function FanList(props: TreeOverlayProps): ReactNode {
  const { t } = useTranslation('tree');
  const { nodes } = useFanChart(props);
  return <ChartListModal title={t('listTitle')} nodes={nodes} {...props} />;
}

const styles = StyleSheet.create({
  colorTitle: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
});

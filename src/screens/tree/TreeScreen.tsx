import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Divider } from '@/components/Divider';
import { EncodingNotice } from '@/components/file/EncodingNotice';
import { NoFileState } from '@/components/file/RequireFile';
import { TabScreen } from '@/components/TabScreen';
import { layOutFamilyChart } from '@/domain/layout/familyChart/layOutFamilyChart';
import { DEFAULT_FAN_GENERATION_COUNT } from '@/domain/layout/fanChart/FanChart';
import { layOutFanChart } from '@/domain/layout/fanChart/layOutFanChart';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useFocusPerson } from '@/hooks/useFocusPerson';
import { useOpenFileStore } from '@/stores/StoresContext';

import { ChartKindControl, type ChartKind } from './ChartKindControl';
import { FamilyChartView } from './family/FamilyChartView';
import type { FanColorMode } from './fan/createFanLegend';
import { FanChartView } from './fan/FanChartView';
import { FocusBar } from './FocusBar';
import { TreeActions } from './TreeActions';
import { useFocusActions } from './useFocusActions';

export function TreeScreen(): ReactNode {
  const { t } = useTranslation('tree');
  const openFile = useOpenFileStore((state) => state.openFile);
  const { focusPerson, previousPerson } = useFocusPerson();
  if (!openFile || !focusPerson) {
    return (
      <TabScreen title={t('title')}>
        <NoFileState />
      </TabScreen>
    );
  }
  return (
    <OpenTreeScreen
      key={openFile.openId}
      tree={openFile.tree}
      focusPerson={focusPerson}
      previousPerson={previousPerson}
    />
  );
}

interface OpenTreeScreenProps {
  readonly tree: FamilyTree;
  readonly focusPerson: Person;
  readonly previousPerson: Person | null;
}

function OpenTreeScreen({ tree, focusPerson, previousPerson }: OpenTreeScreenProps): ReactNode {
  const { t } = useTranslation('tree');
  const actions = useFocusActions();
  const [chartKind, setChartKind] = useState<ChartKind>('family');
  const [generationCount, setGenerationCount] = useState(DEFAULT_FAN_GENERATION_COUNT);
  const [colorMode, setColorMode] = useState<FanColorMode>('line');

  const chart = useMemo(
    () =>
      chartKind === 'family'
        ? layOutFamilyChart(focusPerson)
        : layOutFanChart(focusPerson, generationCount),
    [chartKind, focusPerson, generationCount],
  );

  const headerActions = (
    <>
      <ChartKindControl value={chartKind} onChange={setChartKind} />
      <TreeActions tree={tree} chart={chart} colorMode={colorMode} actions={actions} />
    </>
  );

  return (
    <TabScreen title={t('title')} actions={headerActions} isFullWidth>
      <ScrollView style={styles.noticeArea}>
        <EncodingNotice style={styles.notice} />
      </ScrollView>
      <Divider />
      <View style={styles.content}>
        {chart.kind === 'family' ? (
          <FamilyChartView chart={chart} actions={actions} />
        ) : (
          <FanChartView
            tree={tree}
            chart={chart}
            colorMode={colorMode}
            actions={actions}
            onColorModeChange={setColorMode}
            onGenerationCountChange={setGenerationCount}
          />
        )}
        <FocusBar person={focusPerson} previousPerson={previousPerson} onBack={actions.goBack} />
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  noticeArea: { flexGrow: 0, maxHeight: '36%' },
  notice: { marginHorizontal: 12, marginBottom: 12 },
  content: { flex: 1 },
});

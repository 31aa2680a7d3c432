import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { RowGroup } from '@/components/Card';
import { MenuRow } from '@/components/MenuRow';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import { Section } from '@/components/Section';
import { TabScreen } from '@/components/TabScreen';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatNumber } from '@/i18n/format/formatText';
import { useOpenFileStore } from '@/stores/StoresContext';

import { useToolResultCounts } from './useToolResultCounts';

/** Two sections stand side by side where both get this width, at a font scale of 1. */
const MIN_SECTION_WIDTH = 320;

const MENU_SECTIONS = [
  {
    name: 'explore',
    items: [
      { route: 'Relationship', icon: 'git-compare-outline' },
      { route: 'Timeline', icon: 'time-outline' },
      { route: 'Map', icon: 'map-outline' },
      { route: 'Places', icon: 'location-outline' },
      { route: 'Media', icon: 'images-outline' },
      { route: 'Statistics', icon: 'bar-chart-outline' },
    ],
  },
  {
    name: 'research',
    items: [
      { route: 'ToFind', icon: 'search-outline' },
      { route: 'Sources', icon: 'book-outline' },
      { route: 'MyNotes', icon: 'create-outline' },
      { route: 'Compare', icon: 'swap-horizontal-outline' },
    ],
  },
  {
    name: 'check',
    items: [
      { route: 'Quality', icon: 'shield-checkmark-outline' },
      { route: 'Duplicates', icon: 'copy-outline' },
      { route: 'FileDetails', icon: 'document-text-outline' },
    ],
  },
  {
    name: 'manage',
    items: [
      { route: 'Export', icon: 'download-outline' },
      { route: 'Settings', icon: 'settings-outline' },
    ],
  },
] as const;

export function MoreScreen(): ReactNode {
  const { t } = useTranslation(['more', 'common']);
  const fileName = useOpenFileStore((state) => state.openFile?.fileName);
  const sectionWidth = { flexBasis: MIN_SECTION_WIDTH * useWindowDimensions().fontScale };
  const resultCounts = useToolResultCounts();
  return (
    <TabScreen title={t('common:tabs.More')} subtitle={fileName ?? t('common:noFile.title')}>
      <ScreenScrollView>
        <View style={styles.sections}>
          {MENU_SECTIONS.map(({ name, items }) => (
            <View key={name} style={[styles.section, sectionWidth]}>
              <Section title={t(`sections.${name}`)}>
                <RowGroup>
                  {items.map((item) => (
                    <ToolRow key={item.route} item={item} resultCount={resultCounts[item.route]} />
                  ))}
                </RowGroup>
              </Section>
            </View>
          ))}
        </View>
      </ScreenScrollView>
    </TabScreen>
  );
}

interface ToolRowProps {
  readonly item: (typeof MENU_SECTIONS)[number]['items'][number];
  readonly resultCount: number | undefined;
}

/** Memoized, because the screen renders again whenever a tool opens or closes. */
const ToolRow = memo(function ToolRow({
  item: { route, icon },
  resultCount,
}: ToolRowProps): ReactNode {
  const { t } = useTranslation('more');
  const navigation = useAppNavigation();
  return (
    <MenuRow
      icon={icon}
      title={t(`${route}.title`)}
      subtitle={t(`${route}.subtitle`)}
      trailing={resultCount !== undefined && <Badge label={formatNumber(resultCount)} />}
      onPress={() => navigation.navigate(route)}
    />
  );
});

const styles = StyleSheet.create({
  sections: { flexDirection: 'row', flexWrap: 'wrap', gap: 20 },
  section: { flexGrow: 1, maxWidth: '100%' },
});

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FilterChip } from '@/components/FilterChip';
import { NoFileState } from '@/components/RequireFile';
import { SearchField } from '@/components/SearchField';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TabScreen } from '@/components/TabScreen';
import { TaskResult } from '@/components/TaskResult';
import { i18n } from '@/i18n/i18n';
import type { OpenFile } from '@/stores/OpenFile';
import { useOpenFileStore } from '@/stores/StoresContext';
import { SCREEN_MARGIN } from '@/theme/metrics';

import { NoPeopleState } from './NoPeopleState';
import { PeopleResults } from './PeopleResults';
import { usePeopleSearch, type SearchOptions, type SearchResult } from './usePeopleSearch';

const VIEWS = ['all', 'surnames'] as const;

const INITIAL_OPTIONS: SearchOptions = {
  query: '',
  view: 'all',
  isBroad: false,
  isBookmarkedOnly: false,
};

export function PeopleScreen(): ReactNode {
  const { t } = useTranslation();
  const openFile = useOpenFileStore((state) => state.openFile);
  if (openFile) return <PeopleBrowser key={openFile.openId} openFile={openFile} />;
  return (
    <TabScreen title={t('tabs.People')}>
      <NoFileState />
    </TabScreen>
  );
}

function PeopleBrowser({ openFile }: { readonly openFile: OpenFile }): ReactNode {
  const { t } = useTranslation(['people', 'common']);
  const [options, setOptions] = useState(INITIAL_OPTIONS);
  const { query, view, isBroad, isBookmarkedOnly } = options;
  const search = usePeopleSearch(openFile, options);

  function changeOptions(changes: Partial<SearchOptions>): void {
    setOptions((currentOptions) => ({ ...currentOptions, ...changes }));
  }

  return (
    <TabScreen
      title={t('common:tabs.People')}
      subtitle={formatResultCount(
        search.status === 'done' ? search.result : null,
        openFile.tree.people.length,
      )}
      actions={
        <View style={styles.broaderChip}>
          <FilterChip
            label={t('broader.chip')}
            icon={isBroad ? 'checkmark' : 'telescope-outline'}
            isSelected={isBroad}
            onPress={() => changeOptions({ isBroad: !isBroad })}
          />
        </View>
      }
    >
      <SearchField
        placeholder={t(isBroad ? 'broader.placeholder' : 'searchPlaceholder')}
        value={query}
        onChangeText={(text) => changeOptions({ query: text })}
      />
      <View style={styles.controls}>
        <SegmentedControl
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(value) => changeOptions({ view: value })}
          style={styles.viewControl}
        />
        <FilterChip
          label={t('bookmarked')}
          icon={isBookmarkedOnly ? 'star' : 'star-outline'}
          isSelected={isBookmarkedOnly}
          onPress={() => changeOptions({ isBookmarkedOnly: !isBookmarkedOnly })}
        />
      </View>
      <TaskResult state={search} progressLabel={t(isBroad ? 'broader.progress' : 'preparing')}>
        {(result) =>
          result.people.length > 0 ? (
            <PeopleResults result={result} />
          ) : (
            <NoPeopleState filter={result.filter} onChange={changeOptions} />
          )
        }
      </TaskResult>
    </TabScreen>
  );
}

function formatResultCount(result: SearchResult | null, totalCount: number): string {
  if (result?.surnameList) {
    return i18n.t('people:surnameCount', { count: result.surnameList.surnameCount });
  }
  if (result && result.people.length < totalCount) {
    return i18n.t('people:matchCount', { matchCount: result.people.length, totalCount });
  }
  return i18n.t('personCount', { count: totalCount });
}

const styles = StyleSheet.create({
  broaderChip: { marginRight: 16, paddingVertical: 6 },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: 12,
    paddingBottom: 8,
  },
  viewControl: { flexGrow: 1, flexBasis: 144, maxWidth: 184 },
});

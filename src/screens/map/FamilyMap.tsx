import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { FilterChip } from '@/components/FilterChip';
import type { MapAssets } from '@/components/map/useMapAssets';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { TaskResult } from '@/components/TaskResult';
import { loadMapData, type MapCategory } from '@/domain/analysis/map/loadMapData';
import { EVERYONE, type PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Point } from '@/domain/model/geometry';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';

import { CategoryChip } from './CategoryChip';
import { MapOverTime } from './MapOverTime';
import { useLatestResult } from './useLatestResult';

interface FamilyMapProps {
  readonly tree: FamilyTree;
  readonly assets: MapAssets;
  readonly isList: boolean;
  readonly initialScope?: PersonScope;
  readonly initialPoints?: readonly Point[];
}

/** The filters, above the map or list that they narrow. */
export function FamilyMap({
  tree,
  assets,
  isList,
  initialScope,
  initialPoints,
}: FamilyMapProps): ReactNode {
  const { t } = useTranslation('map');
  const [category, setCategory] = useState<MapCategory>('all');
  const [hasMoves, setHasMoves] = useState(false);
  const { scope, setScope, membersIndex } = usePersonScope(tree, initialScope);
  const state = useScopedTask(
    tree,
    membersIndex,
    useCallback(
      (members: ScopeMembers) => loadMapData(assets.locations, members, category),
      [assets, category],
    ),
  );
  const data = useLatestResult(state);

  function selectCategory(newCategory: MapCategory): void {
    setCategory(newCategory);
    if (!includesBirths(newCategory)) setHasMoves(false);
  }

  function toggleMoves(): void {
    setHasMoves(!hasMoves);
    if (!includesBirths(category)) setCategory('birth');
  }

  function clearFilters(): void {
    setScope(EVERYONE);
    setCategory('all');
  }

  return (
    <>
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
        <CategoryChip category={category} onChange={selectCategory} />
        <FilterChip
          label={t('moves.title')}
          icon="trending-up-outline"
          isSelected={hasMoves}
          onPress={toggleMoves}
        />
      </ChipRow>
      {!data && (
        <TaskResult state={state} progressLabel={t('locating')}>
          {() => null}
        </TaskResult>
      )}
      {data && data.sites.length > 0 && (
        <MapOverTime {...{ tree, assets, data, scope, hasMoves, isList, initialPoints }} />
      )}
      {data?.sites.length === 0 && (
        <EmptyState
          icon="funnel-outline"
          title={t('noMatch.title')}
          message={t('noMatch.message')}
          action={{ label: t('noMatch.action'), onPress: clearFilters }}
        />
      )}
    </>
  );
}

/** Moves join birthplaces. */
function includesBirths(category: MapCategory): boolean {
  return category === 'all' || category === 'birth';
}

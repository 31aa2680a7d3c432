import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ChipRow } from '@/components/ChipRow';
import { EmptyScopeState } from '@/components/scope/EmptyScopeState';
import { ScopeChip } from '@/components/scope/ScopeChip';
import { Screen } from '@/components/Screen';
import { TaskResult } from '@/components/TaskResult';
import { UnderlineTabs } from '@/components/UnderlineTabs';
import { hasCemeteryWord } from '@/domain/analysis/places/cemeteries';
import { loadPlaceOverview } from '@/domain/analysis/places/loadPlaceOverview';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { ScopeMembers } from '@/domain/analysis/scope/ScopeMembers';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import { usePersonScope, useScopedTask } from '@/hooks/usePersonScope';
import { useTodayKey } from '@/hooks/useTodayKey';

import { PlaceHeader } from './PlaceHeader';
import { PlaceLocationChip } from './PlaceLocationChip';
import { PlaceMap } from './PlaceMap';
import { PlaceShareButton } from './PlaceShareButton';
import { PLACE_VIEWS, PlaceViewContent, type PlaceView } from './PlaceViewContent';

/** In a lower window, or with larger text, the name moves to the app bar to leave space for the list. */
const MIN_HEIGHT_FOR_TITLE = 600;
/** In a lower window the list needs the map's space. */
const MIN_HEIGHT_FOR_MAP = 640;

interface PlaceDetailsProps {
  readonly tree: FamilyTree;
  readonly place: Place;
  readonly initialView?: PlaceView;
  readonly initialScope?: PersonScope;
}

export function PlaceDetails({
  tree,
  place,
  initialView = place.isCemetery || hasCemeteryWord(place.name) ? 'burials' : 'people',
  initialScope,
}: PlaceDetailsProps): ReactNode {
  const { t } = useTranslation('places');
  const { height, fontScale } = useWindowDimensions();
  const [view, setView] = useState(initialView);
  const { scope, setScope, membersIndex } = usePersonScope(tree, initialScope);
  const todayKey = useTodayKey();
  const task = useScopedTask(
    tree,
    membersIndex,
    useCallback(
      (members: ScopeMembers) => loadPlaceOverview(tree, place, members, todayKey),
      [tree, place, todayKey],
    ),
  );
  const overview = task.status === 'done' ? task.result : null;
  const hasTitle = height / fontScale >= MIN_HEIGHT_FOR_TITLE;
  const views = PLACE_VIEWS.filter((value) => value !== 'places' || place.children.length > 0);
  return (
    <Screen
      title={hasTitle ? undefined : place.name}
      actions={
        overview && <PlaceShareButton tree={tree} overview={overview} scope={scope} view={view} />
      }
    >
      <PlaceHeader place={place} scope={scope} overview={overview} hasTitle={hasTitle} />
      {height / fontScale >= MIN_HEIGHT_FOR_MAP && (
        <PlaceMap tree={tree} place={place} scope={scope} />
      )}
      <ChipRow>
        <ScopeChip tree={tree} scope={scope} onChange={setScope} />
        <PlaceLocationChip tree={tree} place={place} />
      </ChipRow>
      <UnderlineTabs
        options={views.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={setView}
      />
      <TaskResult state={task} progressLabel={t('preparingPlace')}>
        {(result) =>
          result.events.length === 0 ? (
            <EmptyScopeState onChange={setScope} />
          ) : (
            <PlaceViewContent
              tree={tree}
              overview={result}
              scope={scope}
              view={view}
              onShowEvents={() => setView('events')}
            />
          )
        }
      </TaskResult>
    </Screen>
  );
}

import { listMoves, type Move } from './listMoves';
import type { MapData } from './loadMapData';
import { selectSites, type SiteSelection } from './selectSites';
import { scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';

export interface MapPeriod extends SiteSelection {
  /** Null unless they were requested. */
  readonly moves: readonly Move[] | null;
}

/** Returns what the map and its list show for the years up to `endYear`. */
export function* loadMapPeriod(
  data: MapData,
  endYear: number,
  hasMoves: boolean,
): ChunkedTask<MapPeriod> {
  const selection = yield* scaleProgress(selectSites(data.sites, endYear), 0, 0.6);
  const moves = hasMoves ? yield* scaleProgress(listMoves(selection.sites), 0.6, 1) : null;
  return { ...selection, moves };
}

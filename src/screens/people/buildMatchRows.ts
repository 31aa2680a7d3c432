import type { MatchGroups } from '@/domain/analysis/search/filterPeople';
import type { PlaceMatch } from '@/domain/analysis/search/findPlaceMatches';
import type { Person } from '@/domain/model/records';

const GROUP_NAMES = ['names', 'places', 'facts'] as const;
const COLLAPSED_ROW_COUNT = 3;

export type GroupName = (typeof GROUP_NAMES)[number];

interface GroupRow {
  readonly kind: 'header' | 'showAll';
  readonly groupName: GroupName;
  readonly matchCount: number;
}

/** A match is its own row, so that a long group needs no further objects. */
export type MatchRow = GroupRow | Person | PlaceMatch;

/** Lists the groups that have matches. Each but the last is short until it is expanded. */
export function buildMatchRows(
  groups: MatchGroups,
  expandedGroupNames: readonly GroupName[],
): MatchRow[] {
  const groupNames = GROUP_NAMES.filter((groupName) => groups[groupName].length > 0);
  return groupNames.reduce<MatchRow[]>((rows, groupName) => {
    const matches = groups[groupName];
    const header = { kind: 'header', groupName, matchCount: matches.length } as const;
    const isComplete =
      groupName === groupNames.at(-1) ||
      expandedGroupNames.includes(groupName) ||
      matches.length <= COLLAPSED_ROW_COUNT + 1;
    if (isComplete) return rows.concat(header, matches);
    return rows.concat(header, matches.slice(0, COLLAPSED_ROW_COUNT), {
      ...header,
      kind: 'showAll',
    });
  }, []);
}

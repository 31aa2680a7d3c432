import { isBurial } from './cemeteries';
import { listPlacesWithin, type Place } from './placeIndex';
import { isDisproven } from '../../model/events';
import { listEventVersions } from '../../model/eventVersions';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedEvent, Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { sortInChunks } from '../../task/sortInChunks';
import { compareKeys } from '../../text/compareKeys';
import { nameOrderIndex } from '../surnames/surnameIndex';

export interface Burial<Site = Place> {
  readonly person: Person;
  readonly event: GedEvent;
  /** The cemetery, or the most specific place that the file gives. */
  readonly site: Site;
}

/** Returns the burials at and within `place`, by the name of their site and then by surname. */
export function* listBurials(tree: FamilyTree, place: Place): ChunkedTask<Burial[]> {
  const sites = yield* listPlacesWithin(place);
  const burials: Burial[] = [];
  for (const [index, site] of sites.entries()) {
    const progress = (0.4 * index) / sites.length;
    const collection = forEachInBatches(site.events, (event) => {
      const person = event.owner;
      if (person.kind === 'person' && isListedBurial(event)) burials.push({ person, event, site });
    });
    yield* scaleProgress(collection, progress, progress);
  }
  return yield* scaleProgress(sortBurials(tree, burials), 0.4, 1);
}

/** Returns `burials` by the key of their site, then by surname and given name. */
export function* sortBurials<Site extends Pick<Place, 'key'>>(
  tree: FamilyTree,
  burials: readonly Burial<Site>[],
): ChunkedTask<Burial<Site>[]> {
  const { sortedIndices } = yield* scaleProgress(nameOrderIndex.load(tree), 0, 0.3);
  const getNameRank = ({ person }: Burial<Site>): number => sortedIndices[person.index] ?? 0;
  const sorting = sortInChunks(
    burials,
    (first, second) =>
      compareKeys(first.site, second.site) || getNameRank(first) - getNameRank(second),
  );
  return yield* scaleProgress(sorting, 0.3, 1);
}

/** Of the versions of one burial, only the best that states where it took place is listed. */
function isListedBurial(event: GedEvent): boolean {
  if (!isBurial(event) || isDisproven(event)) return false;
  const versions = listEventVersions(event);
  return event === versions.find((version) => version === event || version.place !== null);
}

import type { Step } from './narrowLevels';
import type { NameMatch } from '../../gazetteer/findEntries';
import { getCountryRow, type GazetteerEntry } from '../../gazetteer/readEntry';

/** A home country has at least this fraction of the file's place names. */
const MIN_HOME_RATIO = 0.02;
const MIN_HOME_NAME_COUNT = 3;

/** What the unambiguous place names of a file say about its ambiguous ones. */
export class FileContext {
  private nameCount = 0;
  private readonly nameCountsByCountry = new Map<number, number>();
  private readonly qualifiedRows = new Set<number>();
  private readonly qualifiedAlternateSlots = new Set<number>();

  addName(steps: readonly Step[]): void {
    this.nameCount += 1;
    const [first, ...others] = steps.at(-1)?.candidates ?? [];
    if (!first || others.some((other) => getCountryRow(other) !== getCountryRow(first))) return;
    const countryRow = getCountryRow(first);
    this.nameCountsByCountry.set(countryRow, (this.nameCountsByCountry.get(countryRow) ?? 0) + 1);
    if (steps.length === 1) return;
    this.qualifiedRows.add(countryRow);
    const [town, otherTown] = [first, ...others].filter(({ kind }) => kind === 'town');
    if (!town || otherTown) return;
    this.qualifiedRows.add(town.row);
    if (town.isAlternate) this.qualifiedAlternateSlots.add(town.slotIndex);
  }

  /** Whether a name of several levels identifies `entry`, by any of its names. */
  isNamedInFull(entry: GazetteerEntry): boolean {
    return this.qualifiedRows.has(entry.row);
  }

  /** Like `isNamedInFull`, but an alternate name must be the one that the file used there. */
  isQualified(match: NameMatch): boolean {
    return match.isAlternate
      ? this.qualifiedAlternateSlots.has(match.slotIndex)
      : this.isNamedInFull(match);
  }

  /** Returns the number of the file's place names in the country of `entry`. */
  countNamesInCountry(entry: GazetteerEntry): number {
    return this.nameCountsByCountry.get(getCountryRow(entry)) ?? 0;
  }

  isInHomeCountry(entry: GazetteerEntry, minRatio = MIN_HOME_RATIO): boolean {
    const countryRow = getCountryRow(entry);
    const count = this.countNamesInCountry(entry);
    return (
      count >= this.nameCount * minRatio &&
      (count >= MIN_HOME_NAME_COUNT || this.qualifiedRows.has(countryRow))
    );
  }
}

import type { Coordinates } from '@/domain/gazetteer/Coordinates';
import type { EntryKind } from '@/domain/gazetteer/readEntry';

/** A town or an area, before it is encoded as a row. */
export interface SourceEntry extends Coordinates {
  /** A GeoNames code such as "GB.ENG.L6". Null for a town and for a historic area. */
  readonly code: string | null;
  readonly parentCode: string | null;
  readonly kind: EntryKind;
  /** The name that the app shows. */
  readonly name: string;
  /** The names that count as much as `name`. */
  readonly primaryNames: readonly string[];
  readonly alternateNames: readonly string[];
  readonly population: number;
  readonly radiusKm: number;
}

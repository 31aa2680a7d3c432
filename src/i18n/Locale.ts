import type { Hyphenator } from './createHyphenator';
import type { KinshipFormatter } from './kinship/KinshipFormatter';

export interface Messages {
  readonly [key: string]: string | string[] | Messages;
}

/** The messages of one language, by namespace. */
type Catalog = Readonly<Record<string, Messages>>;

/** What `locales/<language>/index.ts` exports. That module also registers the `Intl` data. */
export interface Locale {
  readonly catalog: Catalog;
  readonly kinship: KinshipFormatter;
  /** For a language with words that are wider than a line of large text. `AppText` applies it. */
  readonly hyphenate?: Hyphenator;
  /** Interpolation formats that only this language's catalog uses: `{{name, withDe}}`. */
  readonly formats?: Readonly<Record<string, (value: string) => string>>;
  /** The plural suffixes that use the `_other` form where the catalog has none of their own. */
  readonly pluralAliases: readonly string[];
}

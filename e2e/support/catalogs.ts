import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** `namespace:key`, without a plural or context suffix. */
export type MessageKey = `${string}:${string}`;
export type PlaceholderValues = Record<string, string>;

interface MessageTree {
  [key: string]: string | MessageTree;
}

const LOCALE_DIRECTORY = path.join(__dirname, '../../src/i18n/locales');
/** An interpolation, a nested key or a component. */
export const PLACEHOLDER_PATTERN = /(\{\{.*?\}\}|\$t\(.*?\)|<\/?\w+ ?\/?>)/;

const catalogsByLanguage = new Map<string, Map<string, string>>();

function flattenMessages(tree: MessageTree, prefix: string): [string, string][] {
  return Object.entries(tree).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

/** English has a file for each namespace, and a translation has all of them in `catalog.json`. */
function readCatalog(language: string) {
  const directory = path.join(LOCALE_DIRECTORY, language);
  const entries = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .flatMap((fileName) => {
      const tree = JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'));
      const treesByNamespace: Record<string, MessageTree> =
        fileName === 'catalog.json' ? tree : { [path.parse(fileName).name]: tree };
      return Object.entries(treesByNamespace);
    })
    .flatMap(([namespace, tree]) => flattenMessages(tree, `${namespace}:`));
  return new Map(entries);
}

/** Returns the app's messages in `language`, by `namespace:key`. */
export function getCatalog(language: string) {
  const catalog = catalogsByLanguage.get(language) ?? readCatalog(language);
  catalogsByLanguage.set(language, catalog);
  return catalog;
}

/** Playwright collapses white space and removes soft hyphens in accessible names, but not in text. */
export function createLiteralPattern(text: string) {
  return text
    .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
    .replace(/\s+/g, '\\s+')
    .replaceAll('\u00ad', '\\u00ad?');
}

function createPlaceholderPattern(placeholder: string, values: PlaceholderValues) {
  const name = /\w+/.exec(placeholder)?.[0] ?? '';
  const value = values[name];
  if (value !== undefined) return createLiteralPattern(value);
  return name === 'count' ? '\\d[\\d.,\\s]*' : '.*';
}

/**
 * Returns the source of a regular expression that matches each plural and context form of `key`.
 * A placeholder that is not in `values` matches any text.
 */
export function createMessagePattern(
  language: string,
  key: MessageKey,
  values: PlaceholderValues = {},
) {
  const patterns = [...getCatalog(language)]
    .filter(([catalogKey]) => catalogKey === key || catalogKey.startsWith(`${key}_`))
    .map(([, message]) =>
      message
        .split(PLACEHOLDER_PATTERN)
        .map((part) =>
          PLACEHOLDER_PATTERN.test(part)
            ? createPlaceholderPattern(part, values)
            : createLiteralPattern(part),
        )
        .join(''),
    );
  if (patterns.length === 0) throw new Error(`The ${language} catalog has no key ${key}`);
  return `(?:${patterns.join('|')})`;
}

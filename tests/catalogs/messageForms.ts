import type { Messages } from '@/i18n/Locale';

/** One entry of a catalog. `settings:files_F_one` has the base key `settings:files`. */
export interface MessageForm {
  readonly key: string;
  readonly baseKey: string;
  /** `_M`, `_F` or empty. */
  readonly sexSuffix: string;
  /** Such as `_one` or `_ordinal_two`, or empty. */
  readonly pluralSuffix: string;
  readonly text: string;
}

const KEY_PATTERN = /^(.+?)(_[MF])?((?:_ordinal)?_(?:zero|one|two|few|many|other))?$/;

export function listMessageForms(catalog: Messages): MessageForm[] {
  return Object.entries(catalog)
    .flatMap(([namespace, messages]) => listEntries(messages, `${namespace}:`))
    .map(([key, text]) => {
      const [, baseKey = key, sexSuffix = '', pluralSuffix = ''] = KEY_PATTERN.exec(key) ?? [];
      return { key, baseKey, sexSuffix, pluralSuffix, text };
    });
}

/** Returns the keys that the text of `form` includes with `$t(…)`. */
export function listNestedKeys({ key, text }: MessageForm): string[] {
  const [namespace] = key.split(':');
  return (text.match(/(?<=\$t\()[^,)]+/g) ?? []).map((nestedKey) =>
    nestedKey.includes(':') ? nestedKey : `${namespace}:${nestedKey}`,
  );
}

function listEntries(messages: Messages[string], prefix: string): [string, string][] {
  return Object.entries(messages).flatMap(([name, value]): [string, string][] =>
    typeof value === 'string' ? [[prefix + name, value]] : listEntries(value, `${prefix}${name}.`),
  );
}

import type { Locale, Messages } from '@/i18n/Locale';

import { listMessageForms, listNestedKeys, type MessageForm } from './messageForms';

/** A translation keeps these formats. It may add or drop any other. */
const REQUIRED_FORMATS = ['number', 'list', 'datetime'];

type Translation = Pick<Locale, 'catalog' | 'pluralAliases'>;

/** Compares `translation` with the English catalog. Returns one instruction for each problem. */
export function findCatalogProblems(
  language: string,
  translation: Translation,
  englishCatalog: Messages,
): string[] {
  const englishGroups = Map.groupBy(listMessageForms(englishCatalog), ({ baseKey }) => baseKey);
  const groups = Map.groupBy(listMessageForms(translation.catalog), ({ baseKey }) => baseKey);

  function findKeyProblems(baseKey: string): string[] {
    const englishForms = englishGroups.get(baseKey) ?? [];
    const forms = groups.get(baseKey) ?? [];
    if (englishForms.length === 0) return forms.map(({ key }) => `${key}: remove; not in English`);

    const sexSuffixes = new Set([...englishForms, ...forms].map(({ sexSuffix }) => sexSuffix));
    return [...sexSuffixes].flatMap((sexSuffix) => {
      const sources = selectSourceForms(englishForms, sexSuffix);
      const variants = forms.filter((form) => form.sexSuffix === sexSuffix);
      const { required, allowed } = listPluralSuffixes(language, translation, sources);
      const missingSuffixes = required.filter(
        (suffix) => !variants.some(({ pluralSuffix }) => pluralSuffix === suffix),
      );
      return [
        ...missingSuffixes.map(
          (suffix) =>
            `${baseKey}${sexSuffix}${suffix}: add; English is "${findSource(sources, suffix).text}"`,
        ),
        ...variants.flatMap((form) =>
          allowed.includes(form.pluralSuffix)
            ? findTextProblems(form, findSource(sources, form.pluralSuffix), englishForms)
            : `${form.key}: remove; ${language} never selects this form`,
        ),
      ];
    });
  }

  const nestingProblems = [...groups.values()].flat().flatMap((form) =>
    listNestedKeys(form)
      .filter((key) => !key.includes('{{') && !groups.has(key))
      .map((key) => `${form.key}: correct $t(${key}); there is no such key`),
  );
  const baseKeys = new Set([...englishGroups.keys(), ...groups.keys()]);
  return [...[...baseKeys].flatMap(findKeyProblems), ...nestingProblems];
}

/** Returns the English forms that the variant for `sexSuffix` translates. */
function selectSourceForms(englishForms: MessageForm[], sexSuffix: string): MessageForm[] {
  const formsBySex = Map.groupBy(englishForms, (form) => form.sexSuffix);
  return formsBySex.get(sexSuffix) ?? formsBySex.get('') ?? englishForms;
}

function findSource(sources: MessageForm[], pluralSuffix: string): MessageForm {
  return (
    sources.find((form) => form.pluralSuffix === pluralSuffix) ??
    sources.find((form) => form.pluralSuffix.endsWith('_other')) ??
    sources[0]!
  );
}

function listPluralSuffixes(
  language: string,
  { pluralAliases }: Translation,
  sources: MessageForm[],
): { required: string[]; allowed: string[] } {
  const suffixes = sources.flatMap(({ pluralSuffix }) => {
    if (pluralSuffix === '' || pluralSuffix === '_zero') return pluralSuffix;
    const isOrdinal = pluralSuffix.startsWith('_ordinal');
    return new Intl.PluralRules(language, { type: isOrdinal ? 'ordinal' : 'cardinal' })
      .resolvedOptions()
      .pluralCategories.map((category) => `${isOrdinal ? '_ordinal' : ''}_${category}`);
  });
  // A `_zero` form in English is a sentence of its own, which `_other` does not replace.
  const isAliased = (suffix: string) =>
    suffix !== '_zero' && pluralAliases.some((alias) => suffix.endsWith(alias));
  return {
    required: [...new Set(suffixes)].filter((suffix) => !isAliased(suffix)),
    allowed: suffixes.includes('_other') ? [...suffixes, '_zero'] : suffixes,
  };
}

function findTextProblems(
  { key, text, pluralSuffix }: MessageForm,
  source: MessageForm,
  englishForms: MessageForm[],
): string[] {
  const placeholders = listPlaceholders(text);
  const knownNames = englishForms.flatMap((form) =>
    listPlaceholders(form.text).map(({ name }) => name),
  );
  if (pluralSuffix !== '') knownNames.push('count');

  const missingPlaceholders = listPlaceholders(source.text)
    .filter(({ name }) => !(name === 'count' && pluralSuffix === '_zero'))
    .filter(
      ({ name, formats }) =>
        !placeholders.some(
          (other) =>
            other.name === name && formats.every((format) => other.formats.includes(format)),
        ),
    );
  const hasStrayBraces = /[{}]/.test(text.replace(/\{\{.+?\}\}|\$t\(.+?\)/g, ''));
  return [
    ...missingPlaceholders.map(({ markup }) => `${key}: add the placeholder ${markup}`),
    ...placeholders
      .filter(({ name }) => !knownNames.includes(name))
      .map(({ markup }) => `${key}: remove the unknown placeholder ${markup}`),
    ...(hasStrayBraces ? [`${key}: correct the unpaired braces`] : []),
    ...(text === '' && source.text !== '' ? [`${key}: translate "${source.text}"`] : []),
  ];
}

function listPlaceholders(text: string): { markup: string; name: string; formats: string[] }[] {
  return [...text.matchAll(/\{\{\s*([^,}\s]+)(.*?)\}\}/g)].map(
    ([markup, name = '', rest = '']) => ({
      markup,
      name,
      formats: REQUIRED_FORMATS.filter((format) => new RegExp(`,\\s*${format}\\b`).test(rest)),
    }),
  );
}

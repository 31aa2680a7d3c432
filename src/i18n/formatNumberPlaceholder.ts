const numberFormats = new Map<string, Intl.NumberFormat>();

/**
 * Formats `{{value, number}}`. `messageOptions` also holds the other values of the message, such as
 * a name, which would make i18next's own format construct an `Intl.NumberFormat` for each list row.
 * On Android, each construction matches `language` against all of the system's locales, in Java.
 * Only the options that are named here have an effect.
 */
export function formatNumberPlaceholder(
  value: number,
  language: string | undefined,
  messageOptions: Intl.NumberFormatOptions,
): string {
  const { style, minimumFractionDigits, maximumFractionDigits, maximumSignificantDigits } =
    messageOptions;
  const options = { style, minimumFractionDigits, maximumFractionDigits, maximumSignificantDigits };
  const key = JSON.stringify([language, options]);
  const numberFormat = numberFormats.get(key) ?? new Intl.NumberFormat(language, options);
  numberFormats.set(key, numberFormat);
  return numberFormat.format(value);
}

/** The ISO 639-1 codes of the app's languages, in the order of the selector. */
export const LANGUAGES = ['de', 'en', 'es', 'fr', 'it', 'pt'] as const;

export type Language = (typeof LANGUAGES)[number];

/** `system` follows the device. */
export const LANGUAGE_SETTINGS = ['system', ...LANGUAGES] as const;

export type LanguageSetting = (typeof LANGUAGE_SETTINGS)[number];

const DAYS_PER_WEEK = 7;

const FORMATS_BY_MEDIA_SUBTYPE: ReadonlyMap<string, string> = new Map([
  ['jpeg', 'jpg'],
  ['tiff', 'tif'],
  ['plain', 'txt'],
]);

/** From the most restrictive to the least. */
const RESTRICTION_NOTICES = ['confidential', 'privacy', 'locked'];

/** 5.5.1 has no weeks. */
export function convertAgeValue(value: string): string {
  return value.replace(
    /(\d+)w(?: (\d+)d)?/,
    (_match, weeks: string, days = '0') => `${Number(weeks) * DAYS_PER_WEEK + Number(days)}d`,
  );
}

/** Converts a media type, such as "image/jpeg", to a file format, such as "jpg". */
export function convertMediaType(value: string): string {
  const subtype = /\/([\w-]+)/.exec(value)?.[1] ?? value;
  return FORMATS_BY_MEDIA_SUBTYPE.get(subtype) ?? subtype;
}

/** 5.5.1 allows one notice where 7.0 has a list. */
export function convertRestrictionList(value: string): string {
  const notices = value.toLowerCase();
  return RESTRICTION_NOTICES.find((notice) => notices.includes(notice)) ?? notices;
}

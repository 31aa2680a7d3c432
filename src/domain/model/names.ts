import type { Person } from './records';

const INNER_UNDERSCORE = /([^\s_])_(?=[^\s_])/g;

/** Titles that are also common given names, such as Earl and Don, are not listed. */
const TITLES = `the king queen emperor empress prince princess archduke archduchess duke duchess count
  countess viscount baron baroness lord lady sir dame honourable honorable hon saint st dr prof rev
  reverend pastor rabbi bishop judge general gen colonel col major maj captain capt lieutenant lt
  sergeant sgt mr mrs ms miss comte comtesse graf gräfin freiherr князь княгиня княжна граф графиня`;

/** A title is followed by a name, so "Duke of Kent" does not match. */
const LEADING_TITLES = new RegExp(`^(?:(?:${TITLES.replace(/\s+/g, '|')})\\.? )+(?!of )`, 'i');

const GENERATION_MARKER = /(?:^|\s)([JS]n?r\b|Junior\b|Senior\b|[IVX]+(?=$|[\s,]))/;

/** Shows "Edward_VII" as "Edward VII", and leaves a blank such as "_____" as it is. */
export function replaceUnderscores(text: string): string {
  return text.includes('_') ? text.replace(INNER_UNDERSCORE, '$1 ') : text;
}

/** Returns `fullName` without the prefix and suffix that only NPFX and NSFX hold, for comparisons. */
export function getBaseName(person: Pick<Person, 'fullName' | 'nameDetails'>): string {
  return person.nameDetails?.baseName ?? person.fullName;
}

/** Returns the call name, else the given name without titles; empty without a given name. */
export function getCardName({
  givenName,
  nameDetails,
}: Pick<Person, 'givenName' | 'nameDetails'>): string {
  if (nameDetails?.callName) return nameDetails.callName;
  const prefix = `${nameDetails?.prefix ?? ''} `;
  const text = givenName.startsWith(prefix) ? givenName.slice(prefix.length) : givenName;
  // A comma starts a title, as in "Anne, Princess Royal".
  const [name = ''] = replaceUnderscores(text).replace(LEADING_TITLES, '').split(',', 1);
  return name || givenName;
}

/** Returns the Roman numeral that tells namesakes apart: "I" for Sr., "II" for Jr., else as written. */
export function getGenerationNumeral({ fullName }: Pick<Person, 'fullName'>): string | null {
  const marker = GENERATION_MARKER.exec(fullName)?.[1] ?? null;
  if (marker?.startsWith('S')) return 'I';
  return marker?.startsWith('J') ? 'II' : marker;
}

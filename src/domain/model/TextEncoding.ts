/** WHATWG encoding names, plus `ansel` and `ibm437`, which that standard lacks. */
export const TEXT_ENCODINGS = [
  'utf-8',
  'windows-1252',
  'ansel',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'windows-1255',
  'windows-1256',
  'windows-1257',
  'windows-1258',
  'windows-874',
  'macintosh',
  'ibm437',
  'ibm866',
  'iso-8859-2',
  'iso-8859-5',
  'iso-8859-15',
  'koi8-r',
  'utf-16le',
  'utf-16be',
] as const;

export type TextEncoding = (typeof TEXT_ENCODINGS)[number];

export function findTextEncoding(name: string | null): TextEncoding | null {
  return TEXT_ENCODINGS.find((encoding) => encoding === name) ?? null;
}

export function isUtf16(encoding: TextEncoding): boolean {
  return encoding === 'utf-16le' || encoding === 'utf-16be';
}

import { isomorphicDecode } from '@exodus/bytes/encoding-lite.js';

const FIRST_TABLE_BYTE = 0x80;

/** Bytes 80 to FF, 32 a row. */
const CHARACTER_TABLE = [
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒ',
  'áíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐',
  '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀',
  'αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00a0',
].join('');

export function decodeIbm437(bytes: Uint8Array): string {
  return isomorphicDecode(bytes).replace(/[\x80-\xff]/g, (byte) =>
    CHARACTER_TABLE.charAt(byte.charCodeAt(0) - FIRST_TABLE_BYTE),
  );
}

import { readFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync } from 'fflate';

import licenses from '../../assets/licenses.json';
import * as fixtures from '../scenes/fixtures';

const SAMPLE_PATH = path.join(__dirname, '../../assets/sample/ashby-family.gdz');

function readFileText({ name, buffer }: { name: string; buffer: Buffer }) {
  const bytes = /\.(gdz|zip)$/.test(name) ? unzipSync(buffer)['gedcom.ged'] : buffer;
  const content = Buffer.from(bytes ?? []);
  // The app decodes a file that declares the wrong encoding as Latin-1.
  return [name, content.toString('utf8'), content.toString('latin1')].join('\n');
}

export function listWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}]+/gu) ?? [];
}

/** Text that the app shows but does not own: the scenes' files and note, and the license list. */
export const FILE_TEXT = [
  { name: 'Ashby family.gdz', buffer: readFileSync(SAMPLE_PATH) },
  ...Object.values(fixtures),
  ...licenses.map(({ name, license }) => `${name} ${license}`),
]
  .map((fixture) => (typeof fixture === 'string' ? fixture : readFileText(fixture)))
  .join('\n');

export const FILE_WORDS = new Set(listWords(FILE_TEXT));

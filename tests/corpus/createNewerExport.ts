import { parseGedcom } from '@/domain/gedcom/parseGedcom';
import { readRecordText } from '@/domain/gedcom/readRecord';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Family, Person } from '@/domain/model/records';
import { runTaskToCompletion } from '@/domain/task/ChunkedTask';

import { createRandom, type Random } from '../../benchmarks/generator/Random';

export interface ExportEdits {
  readonly seed: number;
  /** The share of the people who get one of `EDITS`. */
  readonly editRate: number;
  readonly removalRate: number;
}

type Edit = (recordText: string, random: Random) => string;

const EDITS: readonly Edit[] = [
  (text) => text.replace(/^(1 NAME \S+)/m, '$1 Aubrey'),
  (text) => text.replace(/^(1 NAME .*)\/$/m, '$1e/'),
  (text) => text.replace(/^(1 NAME \S{4,})/m, '$1h'),
  (text, random) =>
    text.replace(/^(2 DATE .*?)(\d{3,4})$/m, (_line, start: string, year: string) =>
      start.concat(String(Number(year) + random.getInteger(1, 3))),
    ),
  (text) => text.replace(/^2 DATE .*?(\d{3,4})$/m, '2 DATE ABT $1'),
  (text) => text.replace(/^2 DATE .*\n?/m, ''),
  (text) => text.replace(/^2 PLAC .*/m, '2 PLAC Clun, Shropshire'),
  (text) => text.replace(/^1 SEX .*\n?/m, ''),
  (text) => `${text}\n1 OCCU Weaver`,
];

/**
 * Returns `tree` as a program would export it later: shuffled, renumbered, without UIDs, and with
 * random edits. `getOriginal` gives the person of `tree` for each of its people.
 */
export function createNewerExport(tree: FamilyTree, { seed, editRate, removalRate }: ExportEdits) {
  const random = createRandom(seed);
  const people = shuffle(tree.people, random).filter(() => !random.getBoolean(removalRate));
  const records = [...people, ...shuffle(tree.families, random)];
  const xrefs = new Map(records.map((record, index) => [record.xref, `@R${index}@`]));

  const notes = [...tree.supportingRecordsByXref.values()].filter(({ tag }) => /NOTE$/.test(tag));
  for (const { xref } of notes) xrefs.set(xref, xref);

  function writeRecord(record: Person | Family) {
    const body = readRecordText(tree, record)
      .replace(/^.*/, '')
      .replace(/^\s*\d+ _?UID\b.*$/gm, '')
      .replace(/@[^@#\s]+@$/gm, (xref) => xrefs.get(xref) ?? '@VOID@');
    const text = `0 ${xrefs.get(record.xref)} ${record.kind === 'person' ? 'INDI' : 'FAM'}${body}`;
    const isEdited = record.kind === 'person' && random.getBoolean(editRate);
    return isEdited ? EDITS[random.getInteger(0, EDITS.length - 1)]?.(text, random) : text;
  }

  const header = `0 HEAD\n1 GEDC\n2 VERS ${tree.version}\n1 CHAR UTF-8`;
  const noteTexts = notes.map((note) => readRecordText(tree, note));
  const bytes = Buffer.from(
    [header, ...records.map(writeRecord), ...noteTexts, '0 TRLR'].join('\n'),
  );
  return {
    tree: runTaskToCompletion(parseGedcom(bytes)),
    getOriginal: (person: Person) => people[person.index],
  };
}

function shuffle<Item>(items: readonly Item[], random: Random) {
  return items
    .map((item) => ({ item, key: random.getInteger(0, 2 ** 30) }))
    .sort((first, second) => first.key - second.key)
    .map(({ item }) => item);
}

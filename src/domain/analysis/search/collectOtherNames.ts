import { decodeChunk } from '../../gedcom/encoding/decodeChunk';
import { forEachRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { Person } from '../../model/records';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { NAME_TAGS, readNames } from '../evidence/readNames';

const PERSON_BATCH_SIZE = 50;
/** The delimiters keep TRAN and ALIA from matching "transcript" and "Australia". */
const OTHER_NAME_TAGS = NAME_TAGS.filter((tag) => tag !== 'NAME').map((tag) => ` ${tag} `);

/** Reads the further names and nicknames of everyone who has any. */
export function* collectOtherNames(tree: FamilyTree): ChunkedTask<Map<Person, string[]>> {
  const candidates = yield* scaleProgress(findCandidates(tree), 0, 0.5);
  const namesByPerson = new Map<Person, string[]>();
  const readCandidates = forEachRecord(tree, candidates, (record, person) => {
    const names = readNames(record).flatMap(({ kind, text }) => (kind === 'primary' ? [] : text));
    if (names.length > 0) namesByPerson.set(person, names);
  });
  yield* scaleProgress(readCandidates, 0.5, 1);
  return namesByPerson;
}

/** Returns a superset of the people with other names. A text search costs far less than a parse. */
function* findCandidates(tree: FamilyTree): ChunkedTask<Person[]> {
  const candidates: Person[] = [];
  let currentChunk: Uint8Array | undefined;
  let chunkText = '';
  let tagsInChunk: string[] = [];

  function addIfCandidate(person: Person): void {
    const chunk = tree.chunks[person.chunkIndex];
    if (chunk && chunk !== currentChunk) {
      currentChunk = chunk;
      chunkText = decodeChunk(chunk, tree.encoding);
      const upperCaseText = chunkText.toUpperCase();
      tagsInChunk = OTHER_NAME_TAGS.filter((tag) => upperCaseText.includes(tag));
    }
    const nextPerson = tree.people[person.index + 1];
    const endOffset =
      nextPerson?.chunkIndex === person.chunkIndex ? nextPerson.characterOffset : chunkText.length;
    const text = chunkText.slice(person.characterOffset, endOffset).toUpperCase();
    if (!containsOnce(text, ' NAME') || tagsInChunk.some((tag) => text.includes(tag))) {
      candidates.push(person);
    }
  }

  yield* forEachInBatches(tree.people, addIfCandidate, PERSON_BATCH_SIZE);
  return candidates;
}

function containsOnce(text: string, substring: string): boolean {
  const offset = text.indexOf(substring);
  return offset >= 0 && !text.includes(substring, offset + 1);
}

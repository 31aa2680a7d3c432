import { findMediaLinks, MEDIA_LINK_TAGS } from './findMediaLinks';
import { getFileName } from './mediaCatalog';
import { readMediaLink, type MediaKind, type MediaReference } from './readMediaLink';
import { forEachMatchingRecord } from '../../gedcom/forEachMatchingRecord';
import type { LineReader } from '../../gedcom/lines/LineReader';
import { readNode } from '../../gedcom/lines/readNode';
import type { FamilyTree, SupportingRecord } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { Family, GedEvent, Person } from '../../model/records';
import { getRecordPeople } from '../../model/relatives';
import { forEachInBatches, scaleProgress, type ChunkedTask } from '../../task/ChunkedTask';
import { defineTreeIndex } from '../../task/TreeIndex';
import { foldText } from '../../text/foldText';
import { forEachStructure } from '../evidence/forEachStructure';

const ITEM_BATCH_SIZE = 100;

/** Where one link to a file stands. */
interface MediaUse {
  /** Null in a source, a note or another supporting record. */
  readonly record: Person | Family | null;
  readonly event: GedEvent | null;
  /** Whether the link is in a citation or a source record. */
  readonly isEvidence: boolean;
  readonly sourceXref: string | null;
}

/** One distinct FILE value. Its `crop` is null, because a crop belongs to a link. */
export interface MediaItem extends MediaReference {
  readonly kind: MediaKind;
  readonly uses: readonly MediaUse[];
  /** A family's link counts for both partners. */
  readonly people: readonly Person[];
}

export interface MediaIndex {
  /** In the order of the people, then of the families and the other records. */
  readonly items: readonly MediaItem[];
  /** For each of `items`, the folded caption, date, file name and names of its people. */
  readonly keys: readonly string[];
  readonly itemsByPath: ReadonlyMap<string, MediaItem>;
}

interface ItemDraft {
  reference: MediaReference;
  readonly uses: MediaUse[];
}

export const mediaIndex = defineTreeIndex(buildMediaIndex);

function* buildMediaIndex(tree: FamilyTree): ChunkedTask<MediaIndex> {
  const drafts = yield* scaleProgress(collectDrafts(tree), 0, 0.9);
  const items: MediaItem[] = [];
  const keys: string[] = [];
  const itemsByPath = new Map<string, MediaItem>();

  function addItem(draft: ItemDraft): void {
    const item = createItem(draft);
    items.push(item);
    keys.push(createKey(item));
    itemsByPath.set(item.filePath, item);
  }

  yield* scaleProgress(forEachInBatches(drafts, addItem, ITEM_BATCH_SIZE), 0.9, 1);
  return { items, keys, itemsByPath };
}

function* collectDrafts(tree: FamilyTree): ChunkedTask<ItemDraft[]> {
  const draftsByPath = new Map<string, ItemDraft>();
  // Reading the media records first and in file order decodes each of their chunks once.
  const referencesByXref = new Map<string, readonly MediaReference[]>();

  function getDraft(reference: MediaReference): ItemDraft {
    const draft = draftsByPath.get(reference.filePath) ?? { reference, uses: [] };
    if (draft.reference.caption === null && reference.caption !== null) draft.reference = reference;
    draftsByPath.set(reference.filePath, draft);
    return draft;
  }

  function addUse(link: GedNode, use: MediaUse): void {
    const references = referencesByXref.get(link.pointer ?? '') ?? readMediaLink(tree, link);
    for (const reference of references) getDraft(reference).uses.push(use);
  }

  function readMediaRecord(reader: LineReader, { tag, xref }: SupportingRecord): void {
    if (tag === 'OBJE') referencesByXref.set(xref, readMediaLink(tree, readNode(reader)));
  }

  function addRecordUses(reader: LineReader, record: Person | Family): void {
    forEachStructure(readNode(reader), record, (structure, event) => {
      for (const { node, citation } of findMediaLinks([structure])) {
        const sourceXref = citation?.pointer ?? null;
        addUse(node, { record, event, isEvidence: citation !== null, sourceXref });
      }
    });
  }

  function addSupportingUses(reader: LineReader, { tag, xref }: SupportingRecord): void {
    if (tag === 'OBJE') {
      referencesByXref.get(xref)?.forEach(getDraft);
      return;
    }
    for (const { node, citation } of findMediaLinks(readNode(reader).children)) {
      const sourceXref = tag === 'SOUR' ? xref : (citation?.pointer ?? null);
      addUse(node, { record: null, event: null, isEvidence: sourceXref !== null, sourceXref });
    }
  }

  const records = [...tree.supportingRecordsByXref.values()];
  const scans = [
    forEachMatchingRecord(tree, records, ['OBJE'], readMediaRecord),
    forEachMatchingRecord(tree, tree.people, MEDIA_LINK_TAGS, addRecordUses),
    forEachMatchingRecord(tree, tree.families, MEDIA_LINK_TAGS, addRecordUses),
    forEachMatchingRecord(tree, records, MEDIA_LINK_TAGS, addSupportingUses),
  ];
  for (const [index, scan] of scans.entries()) {
    yield* scaleProgress(scan, index / scans.length, (index + 1) / scans.length);
  }
  return [...draftsByPath.values()];
}

function createItem({ reference, uses }: ItemDraft): MediaItem {
  // Programs attach the scan of a record to its citations, and often to the people as well.
  const inferredKind = uses.some(({ isEvidence }) => isEvidence) ? 'document' : 'photo';
  const people = uses.flatMap(({ record }) => (record ? getRecordPeople(record) : []));
  return {
    ...reference,
    crop: null,
    kind: reference.statedKind ?? inferredKind,
    uses,
    people: [...new Set(people)],
  };
}

function createKey({ caption, dateText, filePath, people }: MediaItem): string {
  const names = people.map(({ fullName }) => fullName);
  return foldText([caption, dateText, getFileName(filePath), ...names].join('\n'));
}

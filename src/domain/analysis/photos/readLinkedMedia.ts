import { findMediaLinks, PRIMARY_LINK_TAG } from './findMediaLinks';
import { readMediaLink, type MediaReference } from './readMediaLink';
import { listOwnLinks } from './readPortraits';
import { readRecord } from '../../gedcom/readRecord';
import type { FamilyTree } from '../../model/FamilyTree';
import type { GedNode } from '../../model/GedNode';
import type { GedEvent, Person } from '../../model/records';
import { listDetailRecords } from '../evidence/listDetailRecords';

/** Returns the person's own media, then those of their events and families, then of citations. */
export function readPersonMedia(tree: FamilyTree, person: Person): MediaReference[] {
  const structures = listDetailRecords(person).flatMap(
    (record) => readRecord(tree, record).children,
  );
  const links = findMediaLinks(structures.filter(({ tag }) => tag !== PRIMARY_LINK_TAG));
  const sortedLinks = [
    ...links.filter(({ citation }) => citation === null),
    ...links.filter(({ citation }) => citation !== null),
  ];
  const ownLinks = listOwnLinks(tree, readRecord(tree, person));
  return readDistinctMedia(tree, [...ownLinks, ...sortedLinks.map(({ node }) => node)]);
}

export function readEventMedia(tree: FamilyTree, event: GedEvent): MediaReference[] {
  const eventNode = readRecord(tree, event.owner).children[event.nodeIndex];
  return eventNode ? readStructureMedia(tree, eventNode) : [];
}

/** Returns the media of an event, a citation or a source record, without those of its citations. */
export function readStructureMedia(tree: FamilyTree, structure: GedNode): MediaReference[] {
  const links = findMediaLinks(structure.children).filter(({ citation }) => citation === null);
  return readDistinctMedia(
    tree,
    links.map(({ node }) => node),
  );
}

/** A file appears again only with another caption or crop. */
function readDistinctMedia(tree: FamilyTree, links: readonly GedNode[]): MediaReference[] {
  const references = links.flatMap((link) => readMediaLink(tree, link));
  const entries = references.map((reference): [string, MediaReference] => [
    JSON.stringify([reference.filePath, reference.caption, reference.crop]),
    reference,
  ]);
  return [...new Map(entries).values()];
}

import { isUnsetFlag } from './flagValues';
import { findChild, type GedNode } from '../model/GedNode';

/** The tags that can mark their parent structure as not to be shared. */
export const RESTRICTION_TAGS: readonly string[] = ['RESN', '_PRIV', '_PRIVATE', '_HID', '_FLGS'];

const RESTRICTING_NOTICE = /confidential|privacy/i;

/** Returns whether RESN, or a program's flag such as `_PRIV`, marks `node` as not to be shared. */
export function isRestricted(node: GedNode): boolean {
  return node.children.some((child) => {
    if (child.tag === 'RESN') return RESTRICTING_NOTICE.test(child.value);
    if (child.tag === '_FLGS') return findChild(child, '__PRIVATE') !== null;
    return RESTRICTION_TAGS.includes(child.tag) && !isUnsetFlag(child.value);
  });
}

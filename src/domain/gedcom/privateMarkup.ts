import type { GedNode } from '../model/GedNode';

interface Markers {
  readonly open: string;
  readonly close: string;
  /** Captures either marker. */
  readonly pattern: RegExp;
}

// A file keeps its markers when it passes through another program, so the producer is not tested.

/** Legacy and Family Historian. Legacy allows them in any field. */
const DOUBLE_BRACKETS: Markers = { open: '[[', close: ']]', pattern: /(\[\[|\]\])/ };
/** RootsMagic. Outside notes, braces belong to identifiers and templates. */
const BRACES: Markers = { open: '{', close: '}', pattern: /([{}])/ };
const TAGS_WITH_BRACES: ReadonlySet<string> = new Set(['NOTE', 'SNOTE', 'TEXT']);

/** Returns `text`, which is not a note, without the parts that are marked as private. */
export function removePrivateText(text: string): string {
  return removeEnclosedText(text, DOUBLE_BRACKETS);
}

/** Returns `node` without the private parts of its own value, or `node` itself if it has none. */
export function removePrivateValue(node: GedNode): GedNode {
  const text = removePrivateText(node.value);
  const value = TAGS_WITH_BRACES.has(node.tag) ? removeEnclosedText(text, BRACES) : text;
  return value === node.value ? node : { ...node, value };
}

/** Markers may nest, and an unclosed one extends to the end of `text`. */
function removeEnclosedText(text: string, { open, close, pattern }: Markers): string {
  if (!text.includes(open)) return text;
  let depth = 0;
  let publicText = '';
  for (const token of text.split(pattern)) {
    if (token === open) depth += 1;
    else if (depth === 0) publicText += token;
    else if (token === close) depth -= 1;
  }
  return publicText.trim();
}

export const CONTENT_BLOCKS = [
  'life',
  'family',
  'photos',
  'notes',
  'userNote',
  'details',
  'sources',
] as const;

/** The blocks of the scroll view, from top to bottom. `links` sticks to the top. */
const BLOCKS = ['header', 'links', ...CONTENT_BLOCKS] as const;

/** The blocks that have a link. */
export const SECTIONS = ['life', 'family', 'photos', 'notes', 'sources'] as const;

export type Block = (typeof BLOCKS)[number];
export type SectionName = (typeof SECTIONS)[number];

/** Heights. Offsets are summed from them, since a block that only moves may report no layout. */
export type ScrollLayout = Partial<Record<Block | 'viewport', number>>;

/** A section counts as reached this far before its start. */
const SECTION_OFFSET_TOLERANCE = 24;
const NOTE_BOTTOM_MARGIN = 12;

/** Returns the scroll offset at which `block` starts right under the links. */
export function getBlockOffset(layout: ScrollLayout, block: Block): number {
  return sumHeights(layout, BLOCKS.slice(0, BLOCKS.indexOf(block))) - (layout.links ?? 0);
}

/** Returns the offset that shows the user's note, or its end if the viewport is too short for it. */
export function getUserNoteOffset(layout: ScrollLayout): number {
  const { links = 0, userNote = 0, viewport = Infinity } = layout;
  const overflow = links + userNote + NOTE_BOTTOM_MARGIN - viewport;
  return getBlockOffset(layout, 'userNote') + Math.max(overflow, 0);
}

/**
 * Returns the one of `sections` that is under the links at `offset`. The last sections can be too
 * short to get there, so at the end of the content it is `requestedSection`, else the last one.
 */
export function findSectionAt(
  layout: ScrollLayout,
  sections: readonly SectionName[],
  offset: number,
  requestedSection: SectionName | null,
): SectionName {
  const isAtEnd = offset > 0 && offset + (layout.viewport ?? 0) >= sumHeights(layout, BLOCKS) - 1;
  if (isAtEnd) return requestedSection ?? 'sources';
  const reachedSections = sections.filter(
    (section) => getBlockOffset(layout, section) <= offset + SECTION_OFFSET_TOLERANCE,
  );
  return reachedSections.at(-1) ?? 'life';
}

function sumHeights(layout: ScrollLayout, blocks: readonly Block[]): number {
  return blocks.reduce((sum, block) => sum + (layout[block] ?? 0), 0);
}

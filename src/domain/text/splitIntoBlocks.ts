/**
 * Returns the first `maxBlockCount` blocks of `text`, each at most `maxBlockLength` long. A block
 * ends at the last line break in its second half, else at a sentence end, else at a space.
 */
export function splitIntoBlocks(
  text: string,
  maxBlockLength: number,
  maxBlockCount: number,
): { blocks: string[]; isComplete: boolean } {
  const blocks: string[] = [];
  let offset = 0;
  while (offset < text.length && blocks.length < maxBlockCount) {
    const isLast = text.length - offset <= maxBlockLength;
    const longestBlock = text.slice(offset, offset + maxBlockLength);
    const block = isLast ? longestBlock : truncateAtBoundary(longestBlock);
    blocks.push(block);
    offset += block.length;
  }
  return { blocks, isComplete: offset === text.length };
}

function truncateAtBoundary(text: string): string {
  for (const separator of ['\n', '. ', ' ']) {
    const offset = text.lastIndexOf(separator);
    if (offset >= text.length / 2) return text.slice(0, offset + separator.length);
  }
  const endsInsideSurrogatePair = /[\ud800-\udbff]$/.test(text);
  return endsInsideSurrogatePair ? text.slice(0, -1) : text;
}

import path from 'node:path';

import type { LinkTarget, SampleMedia } from './sampleMedia';

/** Returns `gedcomText` with a multimedia record for each of `media`, and the links to them. */
export function addMediaRecords(gedcomText: string, media: readonly SampleMedia[]): string {
  const lines = gedcomText.split('\n');
  media.forEach(({ filePath, title, dateText, targets }, index) => {
    const xref = `@M${index + 1}@`;
    for (const target of targets) insertLink(lines, target, xref);
    const recordLines = [
      `0 ${xref} OBJE`,
      `1 FILE ${filePath}`,
      `2 FORM ${path.extname(filePath).slice(1)}`,
      `2 TITL ${title}`,
      `1 _DATE ${dateText}`,
    ];
    lines.splice(lines.indexOf('0 TRLR'), 0, ...recordLines);
  });
  return lines.join('\n');
}

function insertLink(lines: string[], target: LinkTarget, mediaXref: string): void {
  const [recordXref, ...lineStarts] = target;
  let startIndex = 0;
  let endIndex = lines.length;
  [`0 ${recordXref}`, ...lineStarts].forEach((lineStart, level) => {
    startIndex = lines.findIndex(
      (line, index) => index >= startIndex && line.startsWith(lineStart),
    );
    if (startIndex === -1 || startIndex >= endIndex) {
      throw new Error(`target ${target.join(' > ')} has no line that starts with "${lineStart}"`);
    }
    endIndex = lines.findIndex((line, index) => index > startIndex && parseInt(line, 10) <= level);
  });
  lines.splice(endIndex, 0, `${target.length} OBJE ${mediaXref}`);
}

import { MAX_NESTING_LEVEL } from '../gedcom/limits';
import type { GedNode } from '../model/GedNode';

/** GEDCOM 5.5.1 allows 255 characters including the terminator, which may become CR LF in transit. */
const MAX_LINE_LENGTH = 253;

/** Every character that some reader treats as the end of a line. */
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000e-\u001f\u007f]/g;
const AT_SIGN_OR_CALENDAR_ESCAPE = /@#D[A-Z ]+@|@/gi;
const HIGH_SURROGATE = /[\ud800-\udbff]/;

/** Returns the lines of a level-0 record, each with its terminator. */
export function serializeRecord(node: GedNode, xref: string | null = null): string {
  const lines: string[] = [];
  appendLines(lines, node, 0, xref === null ? node.tag : `${xref} ${node.tag}`);
  return `${lines.join('\n')}\n`;
}

function appendLines(lines: string[], node: GedNode, level: number, label: string): void {
  const prefix = `${level} ${label}`;
  if (node.pointer !== null) {
    lines.push(`${prefix} ${node.pointer}`);
  } else if (node.value === '') {
    lines.push(prefix);
  } else {
    escapeValue(node)
      .split(LINE_BREAK)
      .forEach((text, index) => {
        appendWrappedLines(lines, index === 0 ? prefix : `${level + 1} CONT`, text, level + 1);
      });
  }
  // The deepest level is reserved for CONC and CONT.
  if (level + 1 === MAX_NESTING_LEVEL) return;
  for (const child of node.children) appendLines(lines, child, level + 1, child.tag);
}

function escapeValue({ tag, value }: GedNode): string {
  const text = value.replace(CONTROL_CHARACTERS, '');
  if (tag !== 'DATE') return text.replace(/@/g, '@@');
  return text.replace(AT_SIGN_OR_CALENDAR_ESCAPE, (match) => (match === '@' ? '@@' : match));
}

function appendWrappedLines(
  lines: string[],
  firstPrefix: string,
  text: string,
  continuationLevel: number,
): void {
  if (text === '') lines.push(firstPrefix);
  let prefix = firstPrefix;
  let startIndex = 0;
  while (startIndex < text.length) {
    const endIndex = findLineEnd(text, startIndex, MAX_LINE_LENGTH - prefix.length - 1);
    lines.push(`${prefix} ${text.slice(startIndex, endIndex)}`);
    prefix = `${continuationLevel} CONC`;
    startIndex = endIndex;
  }
}

function findLineEnd(text: string, startIndex: number, maxLength: number): number {
  if (text.length - startIndex <= maxLength) return text.length;
  let fallbackIndex: number | null = null;
  for (let index = startIndex + maxLength; index > startIndex; index--) {
    const previous = text.charAt(index - 1);
    const next = text.charAt(index);
    if (HIGH_SURROGATE.test(previous) || (previous === '@' && next === '@')) continue;
    // Many readers trim each line, which would lose a space beside the split.
    if (!/\s/.test(previous + next)) return index;
    fallbackIndex ??= index;
  }
  // Without any candidate the line holds only escaped at signs, which must stay in pairs.
  return fallbackIndex ?? startIndex + maxLength - (maxLength % 2);
}

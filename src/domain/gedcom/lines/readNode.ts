import type { LineReader } from './LineReader';
import type { GedNode } from '../../model/GedNode';

/** Consumes the current line with its substructures. `MAX_NESTING_LEVEL` bounds the recursion. */
export function readNode(reader: LineReader): GedNode {
  const { level, tag } = reader.line;
  const pointer = reader.getPointer();
  const children: GedNode[] = [];
  let value = reader.readValue();
  while (reader.line.level > level) {
    if (reader.line.isContinuation) {
      // Some programs continue a value after its substructures.
      value += (reader.line.tag === 'CONT' ? '\n' : '') + reader.readValue();
    } else {
      children.push(readNode(reader));
    }
  }
  return { tag, value: pointer === null ? value : '', pointer, children };
}

import type { ChunkedTask } from '@/domain/task/ChunkedTask';
import type { Paper } from '@/storage/printPapers';

import type { PageSet } from '../Page';
import type { PrintContent } from '../PrintDocument';
import { fitDrawing } from './fitDrawing';
import { measureDrawing } from './measureDrawing';
import { paginateList } from './paginateList';
import { tileDrawing } from './tileDrawing';

/** Returns the pages of `content` on `paper`, or null when it is too large for that paper. */
export function* paginateContent(content: PrintContent, paper: Paper): ChunkedTask<PageSet | null> {
  const { body } = content;
  switch (body.kind) {
    case 'list':
      return yield* paginateList(content, body, paper);
    case 'drawing': {
      const drawing = measureDrawing(body);
      yield 0;
      const pageSet = fitDrawing(content, drawing, paper);
      yield 0;
      return pageSet || paper === 'poster' ? pageSet : yield* tileDrawing(content, drawing, paper);
    }
  }
}

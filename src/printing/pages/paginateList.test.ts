import { runTaskToCompletion } from '@/domain/task/ChunkedTask';
import { listTexts } from '@tests/support/layOutPages';

import type { ListRow } from '../PrintDocument';
import { paginateContent } from './paginateContent';
import { createParagraph } from '../text/Paragraph';

function listPageTexts(rows: ListRow[]) {
  const heading = { title: 'Title', headline: 'Headline' };
  const task = paginateContent({ heading, body: { kind: 'list', rows }, people: [] }, 'a4');
  return runTaskToCompletion(task)!.pages.map(listTexts);
}

function createRow(text: string): ListRow {
  return { paragraphs: [createParagraph('body', text)] };
}

test('a row that is longer than a page continues on the next', () => {
  const pages = listPageTexts([createRow('word '.repeat(2000))]);

  expect(pages.flat().join(' ').match(/word/g)).toHaveLength(2000);
});

test('further pages have the title and their number', () => {
  const [, secondPage] = listPageTexts(Array(50).fill(createRow('row')));

  expect(secondPage?.slice(0, 2)).toEqual(['Title', 'Page 2 of 2']);
});

test('no page ends with a row that keeps with the next', () => {
  const group = [{ ...createRow('heading'), keepsWithNext: true }, createRow('a\nb\nc\nd\ne')];

  const pages = listPageTexts(Array(60).fill(group).flat());

  expect(pages.map((texts) => texts.at(-1))).not.toContain('heading');
});

import { buildSingleByteFile, parseBytes } from '@tests/builders/parseLines';

import { previewEncodings } from './previewEncodings';
import { runTaskToCompletion } from '../../task/ChunkedTask';

function previewAnsiFile(...personLines: string[]) {
  return runTaskToCompletion(
    previewEncodings(parseBytes(buildSingleByteFile('ANSI', ...personLines))),
  );
}

test('decodes the affected names in each encoding', () => {
  const previews = previewAnsiFile(
    '1 NAME Tam /Venn/',
    '0 @I2@ INDI',
    '1 NAME \xce\xeb\xff /Venn/',
  );

  expect(previews).toContainEqual({ encoding: 'windows-1251', samples: ['Оля'] });
});

test('skips a word that shows no new letter', () => {
  const [preview] = previewAnsiFile('1 NAME Ren\xe9e Am\xe9lie /M\xfcller/');

  expect(preview.samples).toEqual(['Renée', 'Müller']);
});

test('lists the declared encoding first', () => {
  expect(previewAnsiFile('1 NAME Ren\xe9e')[0]).toEqual({
    encoding: 'windows-1252',
    samples: ['Renée'],
  });
});

test('lists an encoding that cannot decode the names after one that can', () => {
  const encodings = previewAnsiFile('1 NAME Ren\xe9e').map((preview) => preview.encoding);

  expect(encodings.indexOf('utf-8')).toBeGreaterThan(encodings.indexOf('koi8-r'));
});

test('shows places when every name is ASCII', () => {
  const previews = previewAnsiFile('1 NAME Tam', '1 BIRT', '2 PLAC \xa3\xf3d\x9f');

  expect(previews).toContainEqual({ encoding: 'windows-1250', samples: ['Łódź'] });
});

test('has no samples for an ASCII file', () => {
  expect(previewAnsiFile('1 NAME Tam').flatMap((preview) => preview.samples)).toEqual([]);
});

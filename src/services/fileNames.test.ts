import * as fc from 'fast-check';

import { createSafeFileName, createUnusedFileName } from './fileNames';

describe('createSafeFileName', () => {
  test.each([
    ['Hélène Marchand.ged', 'Hélène Marchand.ged'],
    ['孛儿只斤 忽必烈.pdf', '孛儿只斤 忽必烈.pdf'],
    ['../../etc/passwd.ged', 'etc passwd.ged'],
    ['C:\\John "Jack" Smith?.ged', 'C John Jack Smith.ged'],
    ['Ada\n\u0000Cole.ged', 'Ada Cole.ged'],
    ['John Smith Jr..ged', 'John Smith Jr.ged'],
    ['Mary [Unknown].ged', 'Mary (Unknown).ged'],
    ['???.ged', 'Goldbough.ged'],
    ['..', 'Goldbough'],
  ])('turns %j into %j', (fileName, expectedName) => {
    expect(createSafeFileName(fileName)).toBe(expectedName);
  });

  test('gives one visible path segment within 255 bytes for any text', async () => {
    const property = fc.property(fc.string({ unit: 'binary', size: 'large' }), (text) => {
      const fileName = createSafeFileName(`${text}.ged`);

      expect(fileName).toMatch(/^[^./\\][^/\\]*\.ged$/);
      expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
    });

    await fc.assert(property, { seed: 1 });
  });
});

describe('createUnusedFileName', () => {
  test('keeps a name that is not in use', () => {
    expect(createUnusedFileName('Ada.ged', ['Ben.ged'])).toBe('Ada.ged');
  });

  test('takes the first free number, ignoring case', () => {
    expect(createUnusedFileName('Ada.ged', ['ADA.GED', 'Ada (2).ged'])).toBe('Ada (3).ged');
  });

  test('treats the decomposed form of a name as the same name', () => {
    expect(createUnusedFileName('Zoé.ged', ['Zoe\u0301.ged'])).toBe('Zoé (2).ged');
  });
});

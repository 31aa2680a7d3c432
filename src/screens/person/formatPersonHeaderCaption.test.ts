import { buildPerson } from '@tests/builders/buildTree';

import { formatPersonHeaderCaption } from './formatPersonHeaderCaption';

test.each([
  ['1 DEAT\n2 DATE 1850\n2 AGE 55y', '?–1850 · aged 55'],
  ['1 DEAT Age: 73\n2 DATE 1850', '?–1850 · aged 73'],
  ['1 BURI\n2 DATE 1850\n2 AGE 3m', '?–bur. 1850 · aged 3 months'],
  ['1 BIRT\n2 DATE 1890\n1 DEAT\n2 DATE 1890\n2 AGE STILLBORN', '1890–1890 · Stillborn'],
  ['1 BIRT\n2 DATE 1890\n1 DEAT\n2 AGE INFANT', '1890–? · died in infancy'],
  ['1 BIRT\n2 DATE 1863\n1 DEAT\n2 PLAC Clun\n1 DEAT\n2 DATE 1900', '1863–1900 · aged c. 37'],
  ['1 BIRT\n2 DATE 1800\n1 _INTE\n2 DATE 1860', '1800–bur. 1860 · aged c. 60'],
  ['1 BIRT\n2 DATE 1800\n1 BURI\n2 DATE 1930', '1800–bur. 1930'],
  ['1 BIRT\n2 DATE 1990\n1 DEAT\n2 DATE Living', 'born 1990'],
  ['1 BIRT\n2 DATE 1990\n1 DEAT', 'born 1990'],
])('describes %j as "%s"', (lines, expectedText) => {
  expect(formatPersonHeaderCaption(buildPerson({ sex: 'F', lines: [lines] }))).toBe(
    `Female · ${expectedText}`,
  );
});

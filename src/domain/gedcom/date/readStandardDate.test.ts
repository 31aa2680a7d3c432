import * as fc from 'fast-check';

import { DATE_KEYWORDS } from './dateKeywords';
import { readDateExpression } from './readDateExpression';
import { readStandardDate } from './readStandardDate';

test.each(['12 MAR 1904', '12 Mar 1904'])('reads %s', (raw) => {
  expect(readStandardDate(raw)).toMatchObject({ day: 12, month: 3, year: 1904 });
});

test.each(['0 MAR 1904', '32 MAR 1904', '12 TSH 5665', '12 BEF 1904', 'ABT 12 MAR 1904'])(
  'returns null for %s',
  (raw) => {
    expect(readStandardDate(raw)).toBeNull();
  },
);

test('agrees with the general reader, to which a leading space sends a date', async () => {
  const words = [...DATE_KEYWORDS.keys()].filter((word) => word.length === 3);
  const dates = fc
    .tuple(fc.nat(40), fc.constantFrom(...words), fc.nat(9999))
    .map((parts) => parts.join(' '));

  await fc.assert(
    fc.property(dates, (raw) => {
      expect(readDateExpression(raw)).toEqual(readDateExpression(` ${raw}`));
    }),
    { numRuns: 1000 },
  );
});

import { buildPerson } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { hasEvidenceOfDeath } from './death';

test.each([
  '1 DEAT\n2 DATE 1990',
  '1 DEAT\n2 DATE 15 JUN 2026',
  '1 BURI\n2 DATE ABT 1990',
  '1 DEAT\n2 DATE ABT 2026',
  '1 CREM\n2 DATE BEF 1990',
  '1 DEAT\n2 DATE UNKNOWN',
  '1 DEAT\n2 DATE Deceased',
  '1 DEAT\n2 DATE Stillborn',
  '1 DEAT\n2 DATE (in infancy)',
  '1 DEAT Y',
  '1 DEAT\n2 PLAC Clun',
  '1 DEAT\n2 AGE 55y',
  '1 DEAT\n2 CAUS Fever',
  '1 DEAT Drowned',
  '1 DEAT\n2 PLAC Private hospital, Clun',
  '1 DEAT\n2 DATE AFT 1850',
  '1 DEAT\n2 DATE BET 2015 AND 2026',
  '1 DEAT Y\n2 DATE AFT 2015',
  '1 DEAT\n1 DEAT\n2 DATE 1990',
])('%j is evidence of death', (lines) => {
  expect(hasEvidenceOfDeath(buildPerson({ lines: [lines] }), TODAY_KEY)).toBe(true);
});

test.each([
  '1 DEAT',
  '1 DEAT\n2 DATE\n2 PLAC\n2 CAUS',
  '1 DEAT\n2 NOTE Ask her daughter',
  '1 DEAT N\n2 PLAC Clun',
  '1 DEAT Living',
  '1 DEAT Still alive in 2020',
  '1 DEAT\n2 DATE Living 2020',
  '1 DEAT\n2 PLAC Living',
  '1 DEAT\n2 PLAC , , ,',
  '1 DEAT\n2 PLAC N/A\n2 NOTE Ask her daughter',
  '1 DEAT\n2 CAUS n/a',
  '1 DEAT ?',
  '1 DEAT\n2 DATE AFT 2015',
  '1 DEAT\n2 DATE WFT Est. 1990-2070',
  '1 DEAT Y\n2 DATE Living',
  '1 DEAT\n2 DATE (Private)\n2 PLAC Clun',
  '1 DEAT\n2 DATE 16 JUN 2026',
  '1 DEAT\n2 DATE ask her daughter',
  '1 DEAT\n2 DATE 1990\n2 _PROOF disproven',
  '1 BURI\n2 PLAC Clun',
])('%j is no evidence of death', (lines) => {
  expect(hasEvidenceOfDeath(buildPerson({ lines: [lines] }), TODAY_KEY)).toBe(false);
});

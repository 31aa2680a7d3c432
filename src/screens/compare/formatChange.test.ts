import type { Change, DetailedEventFacts } from '@/domain/analysis/changes/Change';
import { parseDate } from '@/domain/gedcom/date/parseDate';
import { activateLanguage } from '@/i18n/i18n';

import { formatChange } from './formatChange';

function buildFacts(type: string, facts: Partial<DetailedEventFacts> = {}): DetailedEventFacts {
  const empty = { typeDescription: null, value: null, date: null, place: null };
  return { type, ...empty, address: null, cause: null, ...facts };
}

const EVENT = { kind: 'event', partnerName: null, before: null } as const;
const SAUL = { fullName: 'Saul Nash', sex: 'M', deathDate: null } as const;

test.each<[Change, string[]]>([
  [{ ...EVENT, after: buildFacts('DEAT') }, ['Death', '', 'No date or place']],
  [
    {
      ...EVENT,
      before: buildFacts('OCCU', { value: 'Glover' }),
      after: buildFacts('OCCU', { value: 'Midwife' }),
    },
    ['Occupation', 'Glover', 'Midwife'],
  ],
  [
    {
      ...EVENT,
      before: buildFacts('RESI', { place: 'Ely', address: '2 Ford Lane' }),
      after: buildFacts('RESI', { place: 'Ely', address: '5 Kiln Road' }),
    },
    ['Residence · address', '2 Ford Lane', '5 Kiln Road'],
  ],
  [
    { ...EVENT, partnerName: 'Ivy Lowe', after: buildFacts('MARR', { date: parseDate('1870') }) },
    ['Marriage · Ivy Lowe', '', '1870'],
  ],
  [
    { kind: 'parentLink', parentName: 'Ivy Lowe', before: 'birth', after: 'adopted' },
    ['Link to Ivy Lowe', 'Birth parent', 'Adoptive parent'],
  ],
  [
    {
      kind: 'parents',
      before: { ...SAUL, birthDate: parseDate('1790') },
      after: { ...SAUL, birthDate: parseDate('1794') },
    },
    ['Parents', 'Saul Nash · 1790–?', 'Saul Nash · 1794–?'],
  ],
])('formats change %#', (change, [subject, before, after]) => {
  expect(formatChange(change)).toEqual({ subject, before, after });
});

describe('in a language that translates the type', () => {
  beforeEach(() => activateLanguage('de'));
  afterEach(() => activateLanguage('en'));

  test.each([
    ['BIRT', 'Birth'],
    ['MARR', 'Civil marriage'],
  ])('omits the English TYPE of a %s', (type, typeDescription) => {
    const after = buildFacts(type, { typeDescription, place: 'Ely' });

    expect(formatChange({ ...EVENT, after }).after).toBe('Ely');
  });
});

test('shows both values of an edited TYPE', () => {
  const before = buildFacts('MARR', { typeDescription: 'Civil' });
  const after = buildFacts('MARR', { typeDescription: 'Religious' });

  expect(formatChange({ ...EVENT, before, after })).toMatchObject({
    before: 'Civil',
    after: 'Religious',
  });
});

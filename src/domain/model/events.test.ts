import { buildPerson } from '@tests/builders/buildTree';

import { getPreferredEvent } from './events';
import { getLifeEvents } from './lifeEvents';
import { getLifeStart, hasDeathRecord } from './lifeSpan';

function getPreferredBirth(...births: string[]) {
  const lines = births.map((birth) => `1 BIRT\n${birth}`);
  return getPreferredEvent(buildPerson({ lines }), 'BIRT');
}

test('prefers the first of several dated events', () => {
  expect(getPreferredBirth('2 DATE 1851', '2 DATE 1846')?.dateText).toBe('1851');
});

test.each(['_PRIM', '_PREF'])('prefers the event flagged %s', (tag) => {
  expect(getPreferredBirth('2 DATE 1851', `2 DATE 1846\n2 ${tag} Y`)?.dateText).toBe('1846');
});

test('ignores the flag _PRIM N', () => {
  expect(getPreferredBirth('2 DATE 1851', '2 DATE 1846\n2 _PRIM N')?.dateText).toBe('1851');
});

test.each(['2 PLAC Clun', '2 DATE unknown', '2 DATE 1851\n2 _PROOF disproven'])(
  'prefers a dated event to an earlier one with %j',
  (firstBirth) => {
    expect(getPreferredBirth(firstBirth, '2 DATE 1846')?.dateText).toBe('1846');
  },
);

test('prefers the first of several undated events', () => {
  expect(getPreferredBirth('2 PLAC Clun', '2 PLAC Bath')?.place).toBe('Clun');
});

describe('a sole disproven event', () => {
  const DISPROVEN_LINES = ['2 DATE 1851', '2 _PROOF disproven'];

  test('is not the preferred one', () => {
    expect(getPreferredBirth(DISPROVEN_LINES.join('\n'))).toBeNull();
  });

  test('is superseded by a baptism as the start of a life', () => {
    const person = buildPerson({ lines: ['1 BIRT', ...DISPROVEN_LINES, '1 CHR', '2 DATE 1860'] });

    expect(getLifeStart(person)?.type).toBe('CHR');
  });

  test('is no death record', () => {
    expect(hasDeathRecord(buildPerson({ lines: ['1 DEAT', ...DISPROVEN_LINES] }))).toBe(false);
  });

  test('is listed without an age', () => {
    const person = buildPerson({ birthDate: '1800', lines: ['1 DEAT', ...DISPROVEN_LINES] });

    expect(getLifeEvents(person).at(-1)).toMatchObject({ event: { type: 'DEAT' }, age: null });
  });
});

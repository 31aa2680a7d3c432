import { parseDate } from '@/domain/gedcom/date/parseDate';
import { activateLanguage } from '@/i18n/i18n';

import { formatNameAndLifeSpan } from './formatFacts';

afterEach(() => activateLanguage('en'));

test('the life span of a living person agrees with their sex', () => {
  activateLanguage('fr');
  const birthDate = parseDate('1990');

  const text = formatNameAndLifeSpan({
    fullName: 'Ada Cole',
    sex: 'F',
    birthDate,
    deathDate: null,
  });

  expect(text).toMatch(/née\sen\s1990/);
});

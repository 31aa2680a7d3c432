import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

import { DARK_PALETTE, LIGHT_PALETTE } from './palettes';

extend([accessibilityPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

const NEUTRAL_TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'caption', 'primary'];
const COLORED_TEXT_ROLES = [
  'error',
  'male',
  'female',
  'unknownSex',
  'birth',
  'marriage',
  'death',
  'other',
];

const combineRoles = (textRoles, backgroundRoles) =>
  textRoles.flatMap((textRole) =>
    backgroundRoles.map((backgroundRole) => [textRole, backgroundRole]),
  );

const TEXT_AND_BACKGROUND_ROLES = [
  ...combineRoles([...NEUTRAL_TEXT_ROLES, ...COLORED_TEXT_ROLES], ['background', 'surface']),
  ...combineRoles(NEUTRAL_TEXT_ROLES, ['navigationBar', 'surfaceVariant', 'primaryContainer']),
  ['onGold', 'gold'],
];

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_, palette) => {
  test.each(TEXT_AND_BACKGROUND_ROLES)(
    '%s text has enough contrast on %s',
    (textRole, backgroundRole) => {
      const contrast = colord(palette[textRole]).contrast(palette[backgroundRole]);

      expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

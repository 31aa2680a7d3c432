import { colord, extend } from 'colord';
import accessibilityPlugin from 'colord/plugins/a11y';

import { FAN_SWATCH_OPACITY } from './chartStyles';
import { TEXT_TINT_OPACITY } from './colors';
import { DARK_PALETTE, LIGHT_PALETTE, type ColorRole } from './palettes';

extend([accessibilityPlugin]);

const MIN_TEXT_CONTRAST = 4.5;

const BASE_ROLES: ColorRole[] = ['background', 'surface'];
const NEUTRAL_TEXT_ROLES: ColorRole[] = ['onSurface', 'onSurfaceVariant', 'caption', 'primary'];
const SEX_ROLES: ColorRole[] = ['male', 'female', 'unknownSex'];
const EVENT_ROLES: ColorRole[] = ['birth', 'marriage', 'death', 'other'];
const STATUS_ROLES: ColorRole[] = ['error', 'success', 'warning'];
const CATEGORY_ROLES: ColorRole[] = [
  'category1',
  'category2',
  'category3',
  'category4',
  'category5',
];

function combineRoles(firstRoles: ColorRole[], secondRoles: ColorRole[]) {
  return firstRoles.flatMap((first) => secondRoles.map((second) => [first, second] as const));
}

function compositeTint(tintColor: string, opacity: number, baseColor: string) {
  const tint = colord(tintColor).toRgb();
  const base = colord(baseColor).toRgb();
  const blendChannel = (key: 'r' | 'g' | 'b') => tint[key] * opacity + base[key] * (1 - opacity);
  return colord({ r: blendChannel('r'), g: blendChannel('g'), b: blendChannel('b') });
}

describe.each([
  ['dark', DARK_PALETTE],
  ['light', LIGHT_PALETTE],
])('the %s palette', (_, palette) => {
  test.each([
    ...combineRoles(
      [...NEUTRAL_TEXT_ROLES, ...SEX_ROLES, ...EVENT_ROLES, ...STATUS_ROLES],
      BASE_ROLES,
    ),
    ...combineRoles(NEUTRAL_TEXT_ROLES, ['navigationBar', 'surfaceVariant', 'primaryContainer']),
    ...combineRoles(['onGold'], ['gold']),
    ...combineRoles(['onSurfaceVariant'], ['maleTint', 'femaleTint', 'unknownSexTint']),
  ])('%s text has enough contrast on %s', (textRole, backgroundRole) => {
    const contrast = colord(palette[textRole]).contrast(palette[backgroundRole]);

    expect(contrast).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  test.each(combineRoles(['male', 'female', ...EVENT_ROLES], BASE_ROLES))(
    '%s text has enough contrast on its own tint over %s',
    (role, baseRole) => {
      const tint = compositeTint(palette[role], TEXT_TINT_OPACITY, palette[baseRole]);

      expect(tint.contrast(palette[role])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(BASE_ROLES)('a gold line has enough contrast on %s', (role) => {
    expect(colord(palette.goldLine).contrast(palette[role])).toBeGreaterThanOrEqual(3);
  });

  test.each([...SEX_ROLES, ...CATEGORY_ROLES])(
    'a name has enough contrast on a %s fan segment',
    (role) => {
      const tint = compositeTint(palette[role], FAN_SWATCH_OPACITY, palette.background);

      expect(tint.contrast(palette.onSurface)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );
});

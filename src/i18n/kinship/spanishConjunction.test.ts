import { activateLanguage, i18n } from '../i18n';

test.each([
  ['Ana', 'y Ana'],
  ['Isabel', 'e Isabel'],
  ['Íñigo', 'e Íñigo'],
  ['Hilario', 'e Hilario'],
  ['Hierro', 'y Hierro'],
  ['Yolanda', 'y Yolanda'],
  ['\u2063Isabel', 'e \u2063Isabel'],
])('the format withY turns "%s" into "%s"', (name, expected) => {
  activateLanguage('es');

  expect(i18n.t('missingKey', { defaultValue: '{{name, withY}}', name })).toBe(expected);
});

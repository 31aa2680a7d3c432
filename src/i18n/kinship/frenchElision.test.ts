import { activateLanguage, i18n } from '../i18n';

test.each([
  ['Marie', 'de Marie'],
  ['Anne', 'd’Anne'],
  ['Émile', 'd’Émile'],
  ['Yves', 'd’Yves'],
  ['Yolande', 'de Yolande'],
  ['Hélène', 'd’Hélène'],
  ['Hans', 'de Hans'],
  ['\u2063Anne', 'd’\u2063Anne'],
  ['?', 'de ?'],
])('the format withDe turns "%s" into "%s"', (name, expected) => {
  activateLanguage('fr');

  expect(i18n.t('missingKey', { defaultValue: '{{name, withDe}}', name })).toBe(expected);
});

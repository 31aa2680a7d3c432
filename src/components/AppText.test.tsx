import { screen } from '@testing-library/react-native';

import { activateLanguage } from '@/i18n/i18n';
import { PHONE, renderLayout, SMALL_PHONE } from '@tests/layout/renderLayout';

import { AppText } from './AppText';

test.each([
  ['a text with a soft hyphen', 'Verwandt\u00adschaft', 'normal'],
  ['any other text', 'Hohenzollern', 'none'],
])("sets Android's hyphenation frequency for %s", async (_description, text, expected) => {
  await renderLayout(<AppText>{text}</AppText>, PHONE);

  expect(screen.getByText(text)).toHaveProp('android_hyphenationFrequency', expected);
});

describe('in German', () => {
  const LARGE_TEXT_PHONE = { ...SMALL_PHONE, fontScale: 2 };

  beforeAll(() => activateLanguage('de'));
  afterAll(() => activateLanguage('en'));

  test('hyphenates a long word at large text', async () => {
    await renderLayout(<AppText>Zeichenkodierung</AppText>, LARGE_TEXT_PHONE);

    expect(screen.getByText('Zeichen\u00adkodierung')).toBeOnTheScreen();
  });

  test('leaves the same word whole at normal text', async () => {
    await renderLayout(<AppText>Zeichenkodierung</AppText>, SMALL_PHONE);

    expect(screen.getByText('Zeichenkodierung')).toBeOnTheScreen();
  });

  test('inserts no soft hyphen into selectable text', async () => {
    await renderLayout(<AppText selectable>Zeichenkodierung</AppText>, LARGE_TEXT_PHONE);

    expect(screen.getByText('Zeichenkodierung')).toBeOnTheScreen();
  });
});

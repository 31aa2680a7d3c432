import { screen } from '@testing-library/react-native';

import { PHONE, renderLayout } from '@tests/layout/renderLayout';

import { AppText } from './AppText';

test.each([
  ['a text with a soft hyphen', 'Verwandt\u00adschaft', 'normal'],
  ['any other text', 'Hohenzollern', 'none'],
])("sets Android's hyphenation frequency for %s", async (_description, text, expected) => {
  await renderLayout(<AppText>{text}</AppText>, PHONE);

  expect(screen.getByText(text)).toHaveProp('android_hyphenationFrequency', expected);
});

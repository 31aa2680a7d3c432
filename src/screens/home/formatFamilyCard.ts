import { replaceUnderscores } from '@/domain/model/names';
import type { Person } from '@/domain/model/records';
import { isPlaceholderName } from '@/domain/text/isPlaceholderName';
import { isPlaceholderText } from '@/domain/text/isPlaceholderText';
import { formatShortName } from '@/i18n/format/formatNames';
import { i18n } from '@/i18n/i18n';

const FILE_EXTENSION = /\.(ged|gedcom|gdz|zip)$/i;
/** A button's label has one line. */
const MAX_BUTTON_NAME_LENGTH = 14;

/** Returns "Ashby family", or the file's name where `surname` is missing or a placeholder. */
export function formatFamilyName(surname: string, fileName: string): string {
  return isPlaceholderText(surname)
    ? fileName.replace(FILE_EXTENSION, '')
    : i18n.t('home:family.title', { surname: replaceUnderscores(surname) });
}

export function formatContinueLabel(person: Person): string {
  if (isPlaceholderName(person)) return i18n.t('home:family.continueWithTree');
  const name = formatShortName(person);
  const [firstWord] = name.split(' ', 1);
  return i18n.t('home:family.continueWith', {
    name: name.length > MAX_BUTTON_NAME_LENGTH ? firstWord : name,
  });
}

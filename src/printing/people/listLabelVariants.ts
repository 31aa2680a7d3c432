import type { PrintablePerson } from '@/domain/analysis/privacy/printableRecords';
import { splitNameTokens } from '@/domain/layout/fitText';
import { getBirthPlace } from '@/domain/model/events';
import { getGenerationNumeral } from '@/domain/model/names';
import { formatCaption } from '@/i18n/format/formatCaption';
import { formatPersonName, formatShortPlace, joinDetails } from '@/i18n/format/formatText';

import { createParagraph, type Paragraph } from '../text/Paragraph';

const NO_BREAK_SPACE = '\u00A0';

export interface LabelFontSizes {
  readonly name: number;
  readonly detail: number;
}

/** The placeholder of a hidden name is in italics. */
export function createNameParagraph(person: PrintablePerson, fontSize: number = 11): Paragraph {
  return createParagraph(person.showsName ? 'name' : 'aside', formatPersonName(person), fontSize);
}

/**
 * Returns the label of `person` in a chart, for `fitLabel`. Each variant is shorter than the one
 * before: it leaves out titles, the birthplace, middle names or the years, always as whole words.
 */
export function listLabelVariants(
  person: PrintablePerson,
  fontSizes: LabelFontSizes,
): Paragraph[][] {
  const { givenName, surname, isSurnameFirst, lifeSpan } = formatCaption(person);
  const joinName = (given: string): string =>
    (isSurnameFirst ? [surname, given] : [given, surname]).join(' ');
  const [firstWord = '', ...laterWords] = splitNameTokens(givenName);
  const numeral = getGenerationNumeral(person);
  const firstGivenName = [firstWord, ...laterWords.filter((word) => word === numeral)].join(' ');

  const fullName = createNameParagraph(person, fontSizes.name);
  const createName = (text: string): Paragraph => ({ ...fullName, text });
  const cardName = createName(joinName(givenName));
  const shortName = createName(joinName(firstGivenName));
  // A year stays with its qualifier, as in "bef. 1851".
  const years = createParagraph('detail', lifeSpan.replace(/ /g, NO_BREAK_SPACE), fontSizes.detail);
  const place = createParagraph('aside', formatShortPlace(getBirthPlace(person)), years.fontSize);
  return [
    [fullName, years, place],
    [cardName, years, place],
    [fullName, years],
    [cardName, years],
    [shortName, years],
    [createName(joinDetails([cardName.text, years.text]))],
    [createName(joinDetails([shortName.text, years.text]))],
    [shortName],
  ];
}

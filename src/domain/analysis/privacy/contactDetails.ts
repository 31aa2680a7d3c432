/** A quick test that most values fail. */
const MAY_HOLD_CONTACT = /@|\d[\d \u00a0()./\u2010-\u2015-]{5}/;
const EMAIL_ADDRESS = /<?[^\s<>(),;:@]{1,64}@[^\s<>(),;:@]{1,255}\.[a-z]{2,}>?/gi;
/** Captures a label or the preceding character, and digits that are no part of a word or a URL. */
const NUMBER =
  /(\b(?:tel|telephone|telefon|phone|ph|mobile|cell|fax|ssn)(?:\W{0,2}(?:nr|no|number))?\b\W{0,3}?|^|[^\w/=#.-])(\+?\(?\d[\d \u00a0()./\u2010-\u2015-]{4,24}\d)(?:x\d+)?(?!\w)/gi;
const DATE_OR_YEAR =
  /(?:^|[ (/-])(?:(?:\d\d?[./-]\d\d?[./-])?(?:1\d|20)\d\d(?:-\d\d-\d\d)?)(?=$|[ )./-])/g;
/**
 * "555-0101", "12 34 56 78", "+44 1902 1987" and "(212) 555-1987", even if they seem to hold a
 * year. "987-1031" is a range of years.
 */
const PHONE_NUMBER_FORM =
  /^(?:(?!9\d\d-10)\d{3}-\d{4}|\d\d(?: \d\d){3}|(?:\+|\(?\d{3}\)?[ .-]\d{3}[ .-]\d{4}).*)$/;
/** No date starts like "0113 555 1987". */
const TRUNK_PREFIX = /^\(?0\d\d/;
const MIN_LABELLED_DIGIT_COUNT = 6;
const MIN_UNLABELLED_DIGIT_COUNT = 9;

/** Removes each e-mail address, phone number and social security number from `text`. */
export function removeContactDetails(text: string): string {
  if (!MAY_HOLD_CONTACT.test(text)) return text;
  const textWithoutEmail = text.includes('@') ? text.replace(EMAIL_ADDRESS, '') : text;
  return textWithoutEmail.replace(NUMBER, (match, prefix: string, writtenNumber: string) => {
    // Word processors and web pages substitute no-break spaces and dashes.
    const number = writtenNumber.replace(/\u00a0/g, ' ').replace(/[\u2010-\u2015]/g, '-');
    const isLabelled = prefix.length > 1;
    if (isLabelled) return countDigits(number) >= MIN_LABELLED_DIGIT_COUNT ? '' : match;
    const digitCount = countDigits(
      TRUNK_PREFIX.test(number) ? number : number.replace(DATE_OR_YEAR, ''),
    );
    const isContact = digitCount >= MIN_UNLABELLED_DIGIT_COUNT || PHONE_NUMBER_FORM.test(number);
    return isContact ? prefix : match;
  });
}

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

import { decodeHTMLStrict } from 'entities/decode';

const BLOCK_ELEMENTS = 'blockquote|div|dl|h[1-6]|hr|ol|p|pre|table|ul';
const LINE_ELEMENTS = 'br|dd|dt|li|tr';
const INLINE_ELEMENTS =
  'a|abbr|b|big|body|center|cite|code|em|font|html|i|img|s|small|span|strike|strong|sub|sup|tbody|td|tfoot|th|thead|u';

/** The rest of a tag after its name. An attribute needs a value, so "<a son>" stays text. */
const TAG_END = '(?:\\s+[\\w:-]+\\s*=[^<>]*|\\s*/?)>';

const BLOCK_TAG = new RegExp(`</?(?:${BLOCK_ELEMENTS})${TAG_END}`, 'gi');
const LINE_START_TAG = new RegExp(`\\n?<(?:${LINE_ELEMENTS})${TAG_END}\\n?`, 'gi');
const LINK = /<a\s[^<>]{0,200}?href="([^"<>]+)"[^<>]*>([^<]*)<\/a>/gi;
const CELL_END_TAG = /<\/t[dh]>/gi;
const REMAINING_TAG = new RegExp(`</?(?:${LINE_ELEMENTS}|${INLINE_ELEMENTS})${TAG_END}`, 'gi');

/**
 * Removes the HTML that programs put in NOTE and TEXT values. Only known elements count as markup,
 * because genealogists write inferred values and addresses in angle brackets, as in "<1850>".
 */
export function convertToPlainText(value: string): string {
  // MyHeritage escapes its markup twice, as in "&amp;lt;br&amp;gt;".
  const markup = decodeHTMLStrict(decodeHTMLStrict(value));
  return decodeHTMLStrict(markup.includes('<') ? removeTags(markup) : markup).trim();
}

function removeTags(markup: string): string {
  return markup
    .replace(LINK, (_link, url: string, label: string) =>
      label === url ? url : `${label} (${url})`,
    )
    .replace(BLOCK_TAG, '\n\n')
    .replace(LINE_START_TAG, '\n')
    .replace(CELL_END_TAG, ' ')
    .replace(REMAINING_TAG, '')
    .replace(/\n{3,}/g, '\n\n');
}

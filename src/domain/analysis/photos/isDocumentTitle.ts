import { foldText } from '../../text/foldText';

/**
 * The names of records, in folded text. Words that also occur in the captions of photos, such as
 * "Will", "baptism" and "passport", are left out.
 */
const RECORD_NAME = new RegExp(
  [
    // English, and the same stems in other languages
    'certifica[td]|census|obituary|last will|testament|passenger list|draft card',
    '(?:birth|baptism|marriage|death|burial|parish) ?(?:record|regist|cert|index|licen[cs]e)',
    // French
    '\\bactes? (?:de |d |naissance|bapteme|mariage|deces|sepulture)|recensement|registres? paroiss',
    // German
    'urkunde|kirchenbuch|(?:geburts|tauf|heirats|sterbe)(?:eintrag|register|schein)',
    // Spanish, Italian, Portuguese
    '\\b(?:acta|partida|assento|registro) de |\\batto di |certidao',
  ].join('|'),
);

/** Returns whether `text`, the title or the file name of an image, names a scanned record. */
export function isDocumentTitle(text: string): boolean {
  return RECORD_NAME.test(foldText(text).replace(/[^a-z]+/g, ' '));
}

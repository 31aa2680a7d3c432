import { createHyphenator, type Hyphenator } from '../../createHyphenator';

/** The leading parts of the long words in the catalog and in the kinship terms. */
const WORD_PARTS = `
  abge abzu adoptiv aktuali alters angehörig annul aufbewah aufgaben ausgangs ausge ausweis autoren
  begräbnis beispiel berück biblio bluts datei daten datums dienst dokument duplikat durch einge
  einstel eltern entfern ergänzungs erstkom erwachsenen exkom familien fehl forschungs frag geburts
  gegen geist genealogie genera geräte gestri groß güter halb heirats hergestell herkunfts herunter
  hochzeits jahres karten kompri konfir kontakt lebens literatur medien meist mili mittel
  mütterlicher nachbar namens nutzungs original partner personen pflege primär rechts referenz rungs
  schafts schalt scheidungs schnittli schnitts schreibwei schwieger sekundär sozial speicher staats
  stamm standard standes sterbe stief synchroni testaments todes unstimmig unter unvoll unzu
  väterlicher verknüp verschie versiche verwandt veröffent vettern vietna volks voll vorge vorver
  wahrschein weiter west wider wieder zeichen zurück zusammen
`;

export const hyphenateGerman: Hyphenator = createHyphenator(WORD_PARTS.trim().split(/\s+/));

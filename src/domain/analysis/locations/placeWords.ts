// The patterns that read one part of a place name. All but the first match `joinFoldedWords`.

/** Separates the levels within a part: "Bletsoe (Bedford)", "Sacco bei Rovereto". */
export const LEVEL_SEPARATOR = /[()[\]/;]| - | (?:bei|near|nr\.?|près de|nära|nabij) /i;

/** A postal code, a house number or a plot number. */
export const CODE_WORD = /(?:^| )(?:[a-z]{1,2} (?=\d{4}))?\S*\d\S*/g;

export const LEADING_QUALIFIER =
  /^(?:(?:near|nr|of|at|in(?= )|probably|prob|possibly|poss|perhaps|about|abt|bei|zu|pres de|city of|town of|village of|stadt|ville de|trg|г|гор|город|с|село|д|деревня)(?: |$))+/;

/** A building that is named after the town in which it stands. A palace or a house often is not. */
export const TOWN_SITE_WORD =
  /^(?:castle|abbey|abbey church of|battle of|tower of|(?:dom|munster|stiftskirche|stadtkirche|schlosskirche) (?:zu|in|von)|schloss|burg|kloster|stift|abtei|(?:chateau|abbaye|cathedrale) de) | (?:castle|abbey|cathedral|priory|minster|township|twp)$/;

export const COUNTY_WORD = / (?:county|co|cnty)$/;

export const TOWNSHIP_WORD = / (?:township|twp)$/;

export const RIVER_SUFFIX = / (?:am|an der|a d) \S+$/;

/** A building or an address, which is in a town and not directly in a county. */
export const SITE_WORD =
  /\b(?:abbey|castle|cathedral|cem|cemetery|cemetary|chapel|church|churchyard|college|convent|friary|hall|hospital|house|lane|monastery|palace|park|priory|road|school|square|street|university|abbaye|basilique|chateau|cimetiere|eglise|rue|burg|dom|kloster|schloss)\b|friedhof|kirche/;

/** A part that is only the last word of the part before it: "Buckingham, Palace, London". */
export const DETACHED_WORD =
  /^(?:abbey|castle|cathedral|cemetery|chapel|church|hall|hospital|house|palace|park|county)$/;

/** What people write in a place field, and what is also the name of a town somewhere. */
export const COMMON_WORD =
  /^(?:.|home|sea|same|none|young|infant|child|died|dead|living|private|single|war|battle|farm|city|town|village|north|south|east|west|yes|no|na|n a|unk|church|hospital|cemetery|grave|chateau|eglise|abbaye|schloss|burg)$/;

/** "Südmähren" is within "Mähren". */
export const COMPASS_PREFIX = /^(?:nord|sud|ost|west|mittel|ober|nieder|unter)+/;

/** After these words the name of an area is part of another name: "New England", "Lake Ontario". */
export const NAME_FORMING_WORD =
  /(?:^| )(?:new|nova|neu|nieuw|nouvelle|nueva|mount|mt|fort|ft|port|lake|st|san|of|von|de|van)$/;

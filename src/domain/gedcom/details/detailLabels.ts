import { CEMETERY_TAGS, isEventTag } from '../records/eventTags';

/** The tags of each label. "PARENT.TAG" applies only under PARENT, and takes precedence. */
const TAGS_BY_LABEL = [
  // Text
  ['note', 'NOTE SNOTE _NOTE COMM'],
  ['description', 'DESC _DESC PHRASE _PHRASE DATA _TEXT'],
  ['title', 'TITL'],
  ['type', 'TYPE _TYPE'],
  ['translation', 'TRAN _HEB'],
  ['pronunciation', 'FONE'],
  ['romanization', 'ROMN'],
  ['keywords', '_KEYS _FLGS _MTTAG'],

  // Names
  ['name', 'NAME _NAME'],
  ['givenNames', 'GIVN SECG _MIDN'],
  ['surname', 'SURN _SURNAS'],
  ['namePrefix', 'NPFX'],
  ['nameSuffix', 'NSFX'],
  ['surnamePrefix', 'SPFX'],
  ['patronymic', 'PATR _PATR _PATN'],
  ['callName', '_USED _CALL _RUFNAME'],
  ['nickname', 'NICK'],
  ['birthName', '_BIRN'],
  ['marriedName', '_MARN _MARNM'],
  ['adoptedName', '_ADPN'],
  ['formerName', '_FRKA'],
  ['hebrewName', '_HEBN _HNM'],
  ['religiousName', '_RELN'],
  ['farmName', '_FARN'],
  ['otherName', '_AKA _AKAN _CENN _CURN _FKAN _GERN _INDG _INDN _LNCH _OTHN _SHON _SLDN'],

  // People and families
  ['sex', 'SEX'],
  ['signature', 'SIGN'],
  ['alias', 'ALIA'],
  ['associate', 'ASSO _ASSO _SHAR _SHAN'],
  ['role', 'ROLE RELA'],
  ['parents', 'FAMC'],
  ['family', 'FAMS'],
  ['partner', 'HUSB WIFE'],
  ['child', 'CHIL'],
  ['adoptedBy', 'FAMC.ADOP'],
  ['relationshipToParents', 'PEDI _PEDI'],
  ['relationshipToFather', '_FREL'],
  ['relationshipToMother', '_MREL'],
  ['husbandTitle', '_HTITL'],
  ['wifeTitle', '_WTITL'],
  ['status', 'STAT _STAT _MSTAT _SREL _PROOF'],
  ['marriageEnd', '_MEND'],
  ['married', '_MARRIED'],
  ['currentPartners', '_CURRENT'],
  ['absentEvent', 'NO'],
  // The parser makes an event of every DEAT except a placeholder such as "Living".
  ['deathPlaceholder', 'DEAT'],
  ['restriction', 'RESN'],

  // Markers, whose tag is the statement
  ['private', '_PRIV _PRIVATE _HID __PRIVATE'],
  ['tentative', '__TENTATIVE'],
  ['rejected', '__REJECTED'],
  ['verified', '_VERI'],
  ['notLiving', '_NLIV'],
  ['neverMarried', '_NMAR'],
  ['notMarried', '_NMR _ALDFAER_NOREL'],
  ['childless', '_NONE'],

  // Events
  ['date', 'DATE _DATE'],
  ['time', 'TIME _TIME _ALDFAER_TIME'],
  ['age', 'AGE'],
  ['husbandAge', 'HUSB.AGE'],
  ['wifeAge', 'WIFE.AGE'],
  ['cause', 'CAUS'],
  ['agency', 'AGNC'],
  ['temple', 'TEMP'],
  ['certificate', '_ACT'],

  // Places and contact details
  ['place', 'PLAC _PLACE _LOCL'],
  ['otherPlace', '_PLAC'],
  ['placeRecord', '_LOC'],
  ['latitude', 'LATI'],
  ['longitude', 'LONG'],
  ['locator', '_MAIDENHEAD'],
  ['cemetery', CEMETERY_TAGS.join(' ')],
  ['address', 'ADDR ADR1 ADR2 ADR3 CITY STAE CTRY'],
  ['postalCode', 'POST _POST'],
  ['phone', 'PHON'],
  ['fax', 'FAX'],
  ['email', 'EMAIL EMAL _EMAIL'],
  ['webAddress', 'WWW _WWW WEB _WEB URL _URL LINK _LINK'],
  ['webLink', '_WLNK _WEBTAG'],

  // Identifiers
  ['referenceNumber', 'REFN RFN _PRMN'],
  ['externalId', 'EXID'],
  ['ancestralFileNumber', 'AFN'],
  ['familySearchId', 'FSID _FID _FSID _FSFTID'],
  ['ancestryId', '_APID'],
  ['gazetteerId', '_GOV'],
  ['sosaNumber', '_SOSA _SOSADABOVILLE'],

  // Sources and media
  ['source', 'SOUR'],
  ['page', 'PAGE'],
  ['reference', 'REF _REFERENCE'],
  ['quality', 'QUAY _QUAY'],
  ['entryDate', 'DATA.DATE'],
  ['citedEvent', 'SOUR.EVEN DATA.EVEN'],
  ['transcription', 'TEXT'],
  ['footnote', '_FOOT'],
  ['bibliography', '_BIBL'],
  ['shortTitle', 'ABBR _SUBQ'],
  ['author', 'AUTH'],
  ['publication', 'PUBL'],
  ['repository', 'REPO'],
  ['callNumber', 'CALN'],
  ['media', 'OBJE'],
  ['mediaType', 'MEDI'],
  ['file', 'FILE _FILE _SOUND FILE.TRAN'],
  ['album', '_ALBUM'],

  // Research
  ['task', '_TODO _TASK'],
  ['researchLog', '_LOG'],
  ['category', '_CAT'],
  ['priority', 'PRTY _PRTY'],
  ['reminderDate', '_RDATE'],
  ['completionDate', '_CDATE'],

  // Under a citation, Legacy uses these tags for print settings.
  ['other', 'SOUR._NOTE SOUR._TEXT'],
] as const;

/** `event` stands for the name of the event that the tag denotes. */
export type DetailLabel = (typeof TAGS_BY_LABEL)[number][0] | 'event';

const LABELS_BY_TAG: ReadonlyMap<string, DetailLabel> = new Map(
  TAGS_BY_LABEL.flatMap(([label, tags]) => tags.split(' ').map((tag) => [tag, label] as const)),
);

const MARKER_LABELS: ReadonlySet<DetailLabel> = new Set([
  'private',
  'tentative',
  'rejected',
  'verified',
  'notLiving',
  'neverMarried',
  'notMarried',
  'childless',
]);

/** Without a value, these only group their substructures. */
const GROUPING_TAGS: ReadonlySet<string> = new Set(['DATA', 'MAP', 'HUSB', 'WIFE']);

export function getDetailLabel(tag: string, parentTag: string): DetailLabel {
  const label = LABELS_BY_TAG.get(`${parentTag}.${tag}`) ?? LABELS_BY_TAG.get(tag);
  return label ?? (isEventTag(tag) ? 'event' : 'other');
}

/** A line with such a label means "yes" even without a value. */
export function isMarkerLabel(label: DetailLabel): boolean {
  return MARKER_LABELS.has(label);
}

export function isGroupingTag(tag: string): boolean {
  return GROUPING_TAGS.has(tag);
}

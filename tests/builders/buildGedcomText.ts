export interface PersonSpec {
  /** The NAME value, such as "Ada /Cole/". Defaults to "<id> /Test/"; null omits the line. */
  name?: string | null;
  sex?: string;
  birthDate?: string;
  birthPlace?: string;
  deathDate?: string;
  deathPlace?: string;
  /** Further GEDCOM lines of the record. */
  lines?: string[];
}

export interface FamilySpec {
  husband?: string;
  wife?: string;
  children?: string[];
  marriageDate?: string;
  marriagePlace?: string;
  lines?: string[];
}

export interface TreeSpec {
  version?: string;
  /** The key `ada` gives the xref `@ada@`. An id that only a family names gets a default person. */
  people?: Record<string, PersonSpec>;
  /** The families get the xrefs `@F1@`, `@F2@` and so on. */
  families?: FamilySpec[];
  /** Lines of further level-0 records. */
  recordLines?: string[];
}

export function buildGedcomText(spec: TreeSpec) {
  const { version = '5.5.1', people = {}, families = [], recordLines = [] } = spec;
  const personIds = new Set([...Object.keys(people), ...families.flatMap(getMemberIds)]);
  const lines = [
    '0 HEAD',
    '1 GEDC',
    `2 VERS ${version}`,
    ...(version.startsWith('7') ? [] : ['1 CHAR UTF-8']),
    ...[...personIds].flatMap((id) => buildPersonLines(id, people[id] ?? {})),
    ...families.flatMap((family, index) => buildFamilyLines(`F${index + 1}`, family)),
    ...recordLines,
    '0 TRLR',
  ];
  return `${lines.join('\n')}\n`;
}

function getMemberIds({ husband, wife, children = [] }: FamilySpec) {
  return [husband, wife, ...children].filter((id) => id !== undefined);
}

function buildPersonLines(id: string, spec: PersonSpec) {
  const { name = `${id} /Test/`, lines = [] } = spec;
  return [
    `0 @${id}@ INDI`,
    ...(name === null ? [] : [`1 NAME ${name}`]),
    ...(spec.sex ? [`1 SEX ${spec.sex}`] : []),
    ...buildEventLines('BIRT', spec.birthDate, spec.birthPlace),
    ...buildEventLines('DEAT', spec.deathDate, spec.deathPlace),
    ...lines,
  ];
}

function buildFamilyLines(id: string, spec: FamilySpec) {
  const { children = [], lines = [] } = spec;
  return [
    `0 @${id}@ FAM`,
    ...(spec.husband ? [`1 HUSB @${spec.husband}@`] : []),
    ...(spec.wife ? [`1 WIFE @${spec.wife}@`] : []),
    ...children.map((childId) => `1 CHIL @${childId}@`),
    ...buildEventLines('MARR', spec.marriageDate, spec.marriagePlace),
    ...lines,
  ];
}

function buildEventLines(tag: string, date?: string, place?: string) {
  if (!date && !place) return [];
  return [`1 ${tag}`, ...(date ? [`2 DATE ${date}`] : []), ...(place ? [`2 PLAC ${place}`] : [])];
}

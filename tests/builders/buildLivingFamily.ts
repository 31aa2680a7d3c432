import type { TreeSpec } from './buildGedcomText';

/** The xrefs of the people of `buildLivingFamily`, without their at signs. */
const IDS = {
  greatGrandfather: 'I1',
  grandfather: 'I2',
  father: 'I3',
  sibling: 'I4',
  halfSibling: 'I5',
  spouse: 'I6',
  child: 'I7',
  uncle: 'I8',
  living: 'I9',
};

export type Role = keyof typeof IDS;

export type ExtraLines = Partial<
  Record<Role | 'distantFamily' | 'parentFamily' | 'ownFamily' | 'records', string[]>
>;

export function getRoleXref(role: Role) {
  return `@${IDS[role]}@`;
}

/**
 * Only Zoë Quill is living. Her great-grandfather, who is the first person, and her uncle are not
 * close to her. `@F1@` is the great-grandfather's family, `@F3@` her parents' and `@F4@` her own.
 */
export function buildLivingFamily(lines: ExtraLines = {}): TreeSpec {
  const roles = Object.keys(IDS) as Role[];
  const deadPeople = roles.map((role) => [
    IDS[role],
    { name: `${role} /Test/`, lines: ['1 DEAT Y', ...(lines[role] ?? [])] },
  ]);
  return {
    people: {
      ...Object.fromEntries(deadPeople),
      [IDS.living]: { name: 'Zoë Ann /Quill/', sex: 'F', birthDate: '1980', lines: lines.living },
    },
    families: [
      { husband: IDS.greatGrandfather, children: [IDS.grandfather], lines: lines.distantFamily },
      { husband: IDS.grandfather, children: [IDS.father, IDS.uncle] },
      { husband: IDS.father, children: [IDS.living, IDS.sibling], lines: lines.parentFamily },
      { husband: IDS.spouse, wife: IDS.living, children: [IDS.child], lines: lines.ownFamily },
      { husband: IDS.father, children: [IDS.halfSibling] },
    ],
    recordLines: lines.records,
  };
}

import type { PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { MATCHERS } from '@tests/support/matchPeople';

const SILAS = { name: 'Silas /Penn/' };

/** Silas has no dates. His father and his mother have the given facts. */
function buildSonOf(
  father: PersonSpec,
  mother: PersonSpec | null,
  old: PersonSpec = SILAS,
): TreeSpec {
  return {
    people: { old, father, ...(mother && { mother }) },
    families: [{ husband: 'father', wife: mother ? 'mother' : undefined, children: ['old'] }],
  };
}

/** Unrelated people, so that the two files are not taken for one tree. */
function addStrangers(spec: TreeSpec, prefix: string): TreeSpec {
  const strangers = [1, 2, 3, 4].map((number) => [`${prefix}${number}`, {}]);
  return { ...spec, people: { ...spec.people, ...Object.fromEntries(strangers) } };
}

describe.each(MATCHERS)('matching %s', (_description, findMatch) => {
  const findInOtherTree = (previous: TreeSpec, current: TreeSpec) =>
    findMatch(addStrangers(previous, 'a'), addStrangers(current, 'b'));
  const father = { name: 'Enoch /Penn/', birthDate: '3 MAR 1790' };
  const mother = { name: 'Lydia /Marsh/' };

  test('accepts a dated father', () => {
    expect(findInOtherTree(buildSonOf(father, null), buildSonOf(father, null))).toBe('@old@');
  });

  test("rejects the son of the father's namesake", () => {
    const namesake = { ...father, birthDate: '7 JUL 1850' };

    expect(findInOtherTree(buildSonOf(father, null), buildSonOf(namesake, null))).toBeNull();
  });

  test("rejects an undated father's name alone", () => {
    const spec = buildSonOf({ name: father.name }, null);

    expect(findInOtherTree(spec, spec)).toBeNull();
  });

  test('rejects a later namesake of a renamed person', () => {
    const renamed = buildSonOf(father, mother, { name: 'Silas Amos /Penn/' });
    const current = {
      people: {
        ...renamed.people,
        namesake: { ...SILAS, birthDate: '8 AUG 1880' },
        laterEnoch: { ...father, birthDate: '7 JUL 1850' },
      },
      families: [...(renamed.families ?? []), { husband: 'laterEnoch', children: ['namesake'] }],
    };

    expect(findMatch(buildSonOf(father, mother), current)).not.toBe('@namesake@');
  });

  test('rejects two years alone', () => {
    const spec = { people: { old: { ...SILAS, birthDate: '1702', deathDate: '1770' } } };

    expect(findInOtherTree(spec, spec)).toBeNull();
  });

  test('accepts two years and a child', () => {
    const spec = {
      people: {
        old: { ...SILAS, birthDate: '1702', deathDate: '1770' },
        son: { name: 'Job /Penn/' },
      },
      families: [{ husband: 'old', children: ['son'] }],
    };

    expect(findInOtherTree(spec, spec)).toBe('@old@');
  });

  test('accepts a mistyped birth year when both parents agree', () => {
    const buildBorn = (birthDate: string) =>
      buildSonOf(father, { ...mother, birthDate: '1794' }, { ...SILAS, birthDate });

    expect(findMatch(buildBorn('5 MAY 1815'), buildBorn('5 MAY 1816'))).toBe('@old@');
  });

  test('accepts an added middle name when the birth and a parent agree', () => {
    const buildNamed = (name: string) =>
      buildSonOf(father, null, { name, birthDate: '5 MAY 1815' });

    expect(findMatch(buildNamed(SILAS.name), buildNamed('Silas Amos /Penn/'))).toBe('@old@');
  });

  test('rejects a twin', () => {
    const buildNamed = (name: string) =>
      buildSonOf(father, mother, { name, birthDate: '5 MAY 1815' });

    expect(findMatch(buildNamed(SILAS.name), buildNamed('Enos /Penn/'))).toBeNull();
  });

  test('rejects Jr. for Sr.', () => {
    const buildNamed = (suffix: string) =>
      buildSonOf(father, mother, { name: `${SILAS.name} ${suffix}` });

    expect(findMatch(buildNamed('Sr.'), buildNamed('Jr.'))).toBeNull();
  });

  test('rejects a namesake with another UID when the files share UIDs', () => {
    const buildWithUid = (uid: string) =>
      buildSonOf({ ...father, lines: ['1 _UID EF'] }, mother, {
        ...SILAS,
        lines: [`1 _UID ${uid}`],
      });

    expect(findMatch(buildWithUid('AB'), buildWithUid('CD'))).toBeNull();
  });

  describe('a record with only a name', () => {
    const spec = addStrangers({ people: { old: SILAS } }, 'a');

    test('matches while it is unchanged in the same tree', () => {
      expect(findMatch(spec, spec)).toBe('@old@');
    });

    test('does not match in another tree', () => {
      expect(findMatch(spec, addStrangers({ people: { old: SILAS } }, 'b'))).toBeNull();
    });

    test('does not match a namesake with other facts', () => {
      const namesake = { ...SILAS, birthPlace: 'Ely' };

      expect(findMatch(spec, addStrangers({ people: { namesake } }, 'a'))).toBeNull();
    });

    test('does not match when a removed namesake may have been the same', () => {
      const previous = { people: { ...spec.people, other: { ...SILAS, birthPlace: 'Ely' } } };

      expect(findMatch(previous, addStrangers({ people: { other: SILAS } }, 'a'))).toBeNull();
    });
  });
});

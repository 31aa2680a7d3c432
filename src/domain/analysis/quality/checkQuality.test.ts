import type { PersonSpec, TreeSpec } from '@tests/builders/buildGedcomText';
import { buildTree } from '@tests/builders/buildTree';
import { TODAY_KEY } from '@tests/support/todayKey';

import { checkQuality, getQualityIndex } from './checkQuality';
import { runTaskToCompletion } from '../../task/ChunkedTask';

/** Returns the xref of each issue of the rule. */
function findXrefs(ruleId: number, spec: TreeSpec) {
  const { ruleResults } = runTaskToCompletion(checkQuality(buildTree(spec), TODAY_KEY));
  const result = ruleResults.find((candidate) => candidate.ruleId === ruleId);
  return result?.issues.map((issue) => issue.person.xref);
}

function buildFamilySpec(parent: PersonSpec, child: PersonSpec): TreeSpec {
  return { people: { parent, child }, families: [{ wife: 'parent', children: ['child'] }] };
}

describe('rule 1, death before birth', () => {
  test.each([
    ['1950', '1900', 1],
    ['2 JUN 1900', '1 JUN 1900', 1],
    ['2 JUN 1900', '2 JUN 1900', 0],
    ['JUN 1900', '1900', 0],
    ['5 JAN 1701', 'JULIAN DEC 1700', 0],
    ['100 BC', '44 BC', 0],
    ['BEF 1950', '1900', 0],
    ['1950', 'AFT 1900', 0],
    ['1950', 'BEF 1949', 1],
    ['ABT 1902', '1900', 0],
    ['ABT 1903', '1900', 1],
    ['1950', '3 MAR', 0],
  ])('born "%s" and died "%s" gives %d issues', (birthDate, deathDate, issueCount) => {
    expect(findXrefs(1, { people: { ada: { birthDate, deathDate } } })).toHaveLength(issueCount);
  });
});

describe('rule 2, age at death over 120', () => {
  test.each([
    ['1800', '1920', 0],
    ['1800', '1921', 1],
    ['2 JUN 1800', '1 JUN 1921', 0],
    ['2 JUN 1800', '2 JUN 1921', 1],
    ['ABT 1800', '1923', 0],
    ['ABT 1800', '1924', 1],
    ['1800', 'BEF 1990', 0],
    ['60 BC', '61', 0],
    ['60 BC', '62', 1],
  ])('born "%s" and died "%s" gives %d issues', (birthDate, deathDate, issueCount) => {
    expect(findXrefs(2, { people: { ada: { birthDate, deathDate } } })).toHaveLength(issueCount);
  });
});

describe('rule 3, parent younger than 12', () => {
  test.each([
    ['1900', '1911', ['@parent@']],
    ['1900', '1912', []],
    ['2 JUN 1900', '1 JUN 1912', ['@parent@']],
    ['2 JUN 1900', '2 JUN 1912', []],
    ['1900', '1850', ['@parent@']],
    ['BEF 1900', '1905', []],
    ['ABT 1900', '1910', []],
  ])('a parent born "%s" and a child born "%s" report %j', (parentBirth, childBirth, xrefs) => {
    const spec = buildFamilySpec({ birthDate: parentBirth }, { birthDate: childBirth });

    expect(findXrefs(3, spec)).toEqual(xrefs);
  });

  test('reports a parent who is linked through two families once', () => {
    const family = { wife: 'parent', children: ['child'] };
    const people = { parent: { birthDate: '1900' }, child: { birthDate: '1905' } };

    expect(findXrefs(3, { people, families: [family, family] })).toEqual(['@parent@']);
  });
});

describe('rule 4, mother older than 60', () => {
  test.each([
    ['F', '1960', []],
    ['F', '1961', ['@parent@']],
    ['F', 'BEF 1990', []],
    ['M', '1961', []],
    ['U', '1961', []],
  ])('a parent of sex %s born 1900 and a child born "%s" report %j', (sex, birthDate, xrefs) => {
    expect(findXrefs(4, buildFamilySpec({ sex, birthDate: '1900' }, { birthDate }))).toEqual(xrefs);
  });
});

describe("rule 5, birth after a parent's death", () => {
  test.each([
    ['F', '2 JUN 1900', '2 JUN 1900', []],
    ['F', '2 JUN 1900', '3 JUN 1900', ['@child@']],
    ['F', '1900', 'DEC 1900', []],
    ['F', '1900', '1901', ['@child@']],
    ['F', 'AFT 1900', '1910', []],
    ['M', '2 JUN 1900', '2 JUN 1901', []],
    ['M', '2 JUN 1900', '3 JUN 1901', ['@child@']],
    ['M', '1900', '1901', []],
    ['M', '1900', '1902', ['@child@']],
    ['U', '1900', '1901', []],
  ])('sex %s, died "%s", and a child born "%s" report %j', (sex, deathDate, birthDate, xrefs) => {
    expect(findXrefs(5, buildFamilySpec({ sex, deathDate }, { birthDate }))).toEqual(xrefs);
  });
});

test.each([
  [3, '1905'],
  [4, '1990'],
  [5, '1990'],
])('rule %d ignores an adoptive parent', (ruleId, birthDate) => {
  const spec = buildFamilySpec(
    { sex: 'F', birthDate: '1900', deathDate: '1950' },
    { birthDate, lines: ['1 FAMC @F1@', '2 PEDI adopted'] },
  );

  expect(findXrefs(ruleId, spec)).toEqual([]);
});

describe('rule 6, marriage before age 12', () => {
  test.each([
    ['1911', ['@ada@']],
    ['1912', []],
    ['1 JUN 1912', ['@ada@']],
    ['2 JUN 1912', []],
    ['AFT 1905', []],
    ['BEF 1911', ['@ada@']],
  ])('a marriage dated "%s" reports %j', (marriageDate, xrefs) => {
    const people = { ada: { birthDate: '2 JUN 1900' }, tam: { birthDate: '1880' } };
    const families = [{ husband: 'tam', wife: 'ada', marriageDate }];

    expect(findXrefs(6, { people, families })).toEqual(xrefs);
  });
});

describe('rule 7, event dated in the future', () => {
  test.each([
    ['15 JUN 2026', 0],
    ['16 JUN 2026', 1],
    ['2026', 0],
    ['JUL 2026', 1],
    ['ABT 2028', 0],
    ['ABT 2029', 1],
    ['BEF 2090', 0],
    ['@#DHEBREW@ 3 NSN 5600', 0],
  ])('an event dated "%s" gives %d issues on 15 June 2026', (date, issueCount) => {
    const people = { ada: { lines: ['1 RESI', `2 DATE ${date}`] } };

    expect(findXrefs(7, { people })).toHaveLength(issueCount);
  });

  test('reports a family event once', () => {
    const families = [{ husband: 'tam', wife: 'ada', marriageDate: '2090' }];

    expect(findXrefs(7, { families })).toEqual(['@tam@']);
  });

  test('is checked again on a later day', () => {
    const tree = buildTree({ people: { ada: { birthDate: '16 JUN 2026' } } });

    const issueCounts = [2026_06_15, 2026_06_16].map(
      (todayKey) => runTaskToCompletion(getQualityIndex(todayKey).load(tree)).issueCount,
    );

    expect(issueCounts).toEqual([1, 0]);
  });
});

describe('rule 8, person with no name', () => {
  test.each([
    [null, 1],
    ['', 1],
    ['//', 1],
    ['Orla //', 0],
    ['/Venn/', 0],
  ])('the name %j gives %d issues', (name, issueCount) => {
    expect(findXrefs(8, { people: { ada: { name } } })).toHaveLength(issueCount);
  });
});

test('reports all 8 rules for a tree without issues', () => {
  const report = runTaskToCompletion(checkQuality(buildTree({ people: { ada: {} } }), TODAY_KEY));

  expect(report.ruleResults.map((result) => result.ruleId)).toEqual([1, 2, 3, 4, 5, 6, 7, 8]);
});

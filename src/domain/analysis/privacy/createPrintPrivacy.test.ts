import {
  buildLivingFamily,
  getRoleXref,
  type ExtraLines,
  type Role,
} from '@tests/builders/buildLivingFamily';
import { buildTree } from '@tests/builders/buildTree';
import { buildPrintPrivacy } from '@tests/support/buildPrintPrivacy';

import type { PrintPrivacyOptions } from './createPrintPrivacy';
import { getBirthPlace } from '../../model/events';
import { getMainParents } from '../../model/parents';
import { getChildren, getParentLinks } from '../../model/relatives';
import { getUnionStatus } from '../../model/unions';

function getPrintable(role: Role, lines?: ExtraLines, options?: Partial<PrintPrivacyOptions>) {
  const tree = buildTree(buildLivingFamily(lines));
  return buildPrintPrivacy(tree, options).getPerson(tree.peopleByXref.get(getRoleXref(role))!);
}

function listEventTypes(...parameters: Parameters<typeof getPrintable>) {
  return getPrintable(...parameters).events.map((event) => event.type);
}

describe('a hidden person', () => {
  test('has no name, sex, events or portrait', () => {
    expect(getPrintable('living')).toMatchObject({
      fullName: 'Living',
      surname: '',
      sex: 'U',
      events: [],
      showsPortrait: false,
    });
  });

  test('is named Private when restricted', () => {
    expect(getPrintable('uncle', { uncle: ['1 RESN confidential'] }).fullName).toBe('Private');
  });

  test('is hidden when reached through a relative', () => {
    const children = getChildren(getPrintable('father'));

    expect(children.map(({ givenName }) => givenName)).toEqual([
      'Living',
      'sibling',
      'halfSibling',
    ]);
  });

  test('has no link types', () => {
    const person = getPrintable('living', { living: ['1 FAMC @F3@', '2 PEDI adopted'] });

    expect(getParentLinks(person)).toMatchObject([{ pedigree: 'birth' }]);
  });

  test('keeps the parents that a chart follows', () => {
    const person = getPrintable('living', { living: ['1 FAMC @F1@', '2 PEDI foster'] });

    expect(getMainParents(person).father?.parent.givenName).toBe('father');
  });

  test('takes the status from their family', () => {
    const [family] = getPrintable('spouse', { ownFamily: ['1 DIV Y'] }).familyAsSpouse;

    expect(getUnionStatus(family!).hasEnded).toBe(false);
  });

  test('shows the name and nothing else once revealed', () => {
    const tree = buildTree(buildLivingFamily());
    const person = tree.peopleByXref.get(getRoleXref('living'))!;

    const privacy = buildPrintPrivacy(tree, { revealedPeople: [person] });

    expect(privacy.getPerson(person)).toMatchObject({
      fullName: 'Zoë Ann Quill',
      sex: 'U',
      events: [],
    });
  });

  test('is shown whole with the switch off', () => {
    expect(getPrintable('living', {}, { hidesLivingPeople: false })).toMatchObject({
      fullName: 'Zoë Ann Quill',
      events: [{ dateText: '1980' }],
    });
  });
});

describe('a visible person', () => {
  const OCCUPATION = ['1 OCCU Miner'];

  test('has only the events of the allowlist', () => {
    expect(listEventTypes('uncle', { uncle: OCCUPATION })).toEqual(['DEAT']);
  });

  test('gets the other facts with the second switch', () => {
    const options = { includesDetails: true };

    expect(listEventTypes('uncle', { uncle: OCCUPATION }, options)).toEqual(['DEAT', 'OCCU']);
  });

  test('gets no other facts as a close relative', () => {
    const options = { includesDetails: true };

    expect(listEventTypes('father', { father: OCCUPATION }, options)).toEqual(['DEAT']);
  });

  test('loses a restricted fact', () => {
    const uncle = ['1 BIRT', '2 DATE 1900', '2 RESN privacy'];

    expect(listEventTypes('uncle', { uncle })).toEqual(['DEAT']);
  });

  test('loses a restricted name', () => {
    const tree = buildTree({ people: { ada: { lines: ['2 RESN privacy', '1 DEAT Y'] } } });

    expect(buildPrintPrivacy(tree).getPerson(tree.people[0]!).fullName).toBe('Private');
  });

  test('has a scrubbed birthplace as a close relative', () => {
    const father = ['1 BIRT', '2 PLAC 12 Elm Street, Leeds'];

    expect(getBirthPlace(getPrintable('father', { father }))).toBe('Leeds');
  });

  test('has a scrubbed cemetery as a close relative', () => {
    const father = ['1 BURI Y', '2 ADDR Arnos Vale, plot of Zoë'];

    expect(getPrintable('father', { father }).cemetery).toBe('Arnos Vale');
  });

  test('shows a portrait', () => {
    expect(getPrintable('father').showsPortrait).toBe(true);
  });

  test.each(['OBJE', '_PHOTO'])('shows no portrait when the photo of %s is restricted', (tag) => {
    const lines = { uncle: [`1 ${tag} @M1@`], records: ['0 @M1@ OBJE', '1 RESN privacy'] };

    expect(getPrintable('uncle', lines).showsPortrait).toBe(false);
  });

  test('keeps link types', () => {
    const person = getPrintable('uncle', { uncle: ['1 FAMC @F2@', '2 PEDI foster'] });

    expect(getParentLinks(person)).toMatchObject([{ pedigree: 'foster' }]);
  });

  test('keeps the status of their family', () => {
    const person = getPrintable('greatGrandfather', { distantFamily: ['1 _NMR', '1 _CURRENT N'] });

    expect(getUnionStatus(person.familyAsSpouse[0]!)).toEqual({
      isMarriage: false,
      hasEnded: true,
    });
  });
});

test('removes an e-mail address from a name', () => {
  const tree = buildTree({
    people: { ned: { name: 'Ned /Cole/ ned@@example.org', deathDate: '1999' } },
  });

  expect(buildPrintPrivacy(tree).getPerson(tree.people[0]!).fullName).not.toContain('example');
});

describe('text that a program marks as private', () => {
  const lines = ['1 NOTE Kept bees{SECRET}', '1 EVEN Miner[[SECRET]]', '2 TYPE Work[[SECRET]]'];
  const tree = buildTree({
    people: { tam: { name: 'Tam[[SECRET]] /Venn/', deathDate: '1800', lines } },
  });
  const privacy = buildPrintPrivacy(tree, { includesDetails: true });
  const person = privacy.getPerson(tree.people[0]!);

  test('is cut out of a note', () => {
    expect(privacy.getTexts(person).notes).toEqual(['Kept bees']);
  });

  test('is cut out of a fact', () => {
    expect(person.events.at(-1)).toMatchObject({ value: 'Miner', typeDescription: 'Work' });
  });

  test('is cut out of a name', () => {
    expect(person.fullName).toBe('Tam Venn');
  });
});

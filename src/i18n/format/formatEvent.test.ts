import { KINDS_BY_VENDOR_TAG } from '@/domain/gedcom/records/eventTags';
import { buildPerson, buildTree } from '@tests/builders/buildTree';

import { formatEventLabel, formatEventPeople, formatEventTypeWithRank } from './formatEvent';

test.each([
  [['1 OCCU Blacksmith'], 'Occupation: Blacksmith'],
  [['1 DEAT Y'], 'Death'],
  [['1 EVEN', '2 TYPE Voyage'], 'Voyage'],
  [['1 FACT Left-handed', '2 TYPE Trait'], 'Trait: Left-handed'],
  [['1 GRAD', '2 TYPE College'], 'Graduation: College'],
  [['1 _MILT', '2 DATE 1917'], 'Military service'],
  [['1 _XYZ', '2 DATE 1917'], 'Event'],
  [['1 _INTE'], 'Interment'],
  [['1 EVEN Earl', '2 TYPE TitleOfNobility'], 'Title of nobility: Earl'],
  [['1 EVEN', '2 TYPE LifeSketch'], 'Life sketch'],
  [['1 BAPM', '2 TYPE BAPM'], 'Baptism'],
  [['1 _NMR', '2 DATE 1970'], 'Partnership'],
])('labels %j as "%s"', (lines, expectedLabel) => {
  expect(buildPerson({ lines }).events.map(formatEventLabel)).toEqual([expectedLabel]);
});

test.each([
  [{ husband: 'Tam', wife: 'Ada' }, 'Tam Test & Ada Test'],
  [{ wife: 'Ada' }, 'Ada Test'],
  [{ children: ['Orla'] }, 'Unknown couple'],
])('names the people of the marriage of %j', (members, expectedText) => {
  const { families } = buildTree({ families: [{ ...members, marriageDate: '1927' }] });

  expect(families[0]?.events.map(formatEventPeople)).toEqual([expectedText]);
});

test.each([...KINDS_BY_VENDOR_TAG.keys()])('has a title for %s', (tag) => {
  expect(buildPerson({ lines: [`1 ${tag}`] }).events.map(formatEventLabel)).not.toEqual(['Event']);
});

test('marks a version that is not the preferred one', () => {
  const { events } = buildPerson({ birthDate: '1850', lines: ['1 BIRT', '2 DATE 1851'] });

  expect(events.map(formatEventTypeWithRank)).toEqual(['Birth', 'Birth (alternative)']);
});

test('omits the description that Gramps generates', () => {
  const { people } = buildTree({
    people: { Ada: { lines: ['1 BIRT', '2 TYPE Birth of Ada Test'] } },
  });

  expect(people[0]?.events.map(formatEventLabel)).toEqual(['Birth']);
});

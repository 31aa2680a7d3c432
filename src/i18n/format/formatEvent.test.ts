import { buildPerson, buildTree } from '@tests/builders/buildTree';

import { formatEventLabel, formatEventPeople } from './formatEvent';

test.each([
  [['1 OCCU Blacksmith'], 'Occupation: Blacksmith'],
  [['1 DEAT Y'], 'Death'],
  [['1 EVEN', '2 TYPE Voyage'], 'Voyage'],
  [['1 FACT Left-handed', '2 TYPE Trait'], 'Trait: Left-handed'],
  [['1 GRAD', '2 TYPE College'], 'Graduation: College'],
  [['1 _MILT', '2 DATE 1917'], 'Military service'],
  [['1 _XYZ', '2 DATE 1917'], 'Event'],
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

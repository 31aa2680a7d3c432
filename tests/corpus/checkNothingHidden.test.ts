import * as formatDetails from '@/i18n/format/formatDetails';

import { checkNothingHidden } from './checkNothingHidden';
import type { TreeSpec } from '../builders/buildGedcomText';
import { buildTree } from '../builders/buildTree';

const SPEC = {
  people: { nora: { name: 'Nora /Pike/', sex: 'F', lines: ['1 _GUILD Glovers', '1 _UID 5F3A'] } },
} satisfies TreeSpec;

afterEach(() => jest.restoreAllMocks());

test('counts the values of each outcome', () => {
  expect(checkNothingHidden(buildTree(SPEC))).toMatchObject({
    written: 2,
    reworded: 1,
    exempt: 1,
    hidden: 0,
  });
});

test('fails when a formatter drops a value', () => {
  jest
    .spyOn(formatDetails, 'formatDetail')
    .mockReturnValue(formatDetails.createField('other', 'Nothing'));

  expect(() => checkNothingHidden(buildTree(SPEC))).toThrow('@nora@ _GUILD Glovers');
});

import { buildTree, getPerson } from '@tests/builders/buildTree';

import { getUniqueUids, uidIndex } from './uidIndex';
import { runTaskToCompletion } from '../../task/ChunkedTask';

const GUID = 'C2159006AAAA414987DB36E5F6D08A37';

function readUidsOfLines(lines: string[]) {
  const tree = buildTree({ people: { ada: { lines }, next: { lines: ['1 _UID NEXT'] } } });
  return getUniqueUids(runTaskToCompletion(uidIndex.load(tree)), getPerson(tree, 'ada'));
}

test.each([
  `1 _UID ${GUID}`,
  `1 _UID ${GUID}68A3`,
  '1 _UID {C2159006-AAAA-4149-87DB-36E5F6D08A37}',
  '1 UID c2159006-aaaa-4149-87db-36e5f6d08a37',
])('normalizes %s', (line) => {
  expect(readUidsOfLines([line])).toEqual([GUID]);
});

test.each(['1 _UID', '1 _UID 17', '1 _UID I17', `1 _UID ${'0'.repeat(36)}`])(
  'ignores %s',
  (line) => {
    expect(readUidsOfLines([line])).toEqual([]);
  },
);

test('ignores the UID of an event', () => {
  expect(readUidsOfLines(['1 BIRT', `2 UID ${GUID}`])).toEqual([]);
});

test('getUniqueUids omits the UIDs that an earlier or a later person has too', () => {
  const tree = buildTree({
    people: {
      earlier: { lines: ['1 _UID AB'] },
      ada: { lines: ['1 _UID AB', '1 _UID cd', '1 _UID EF'] },
      later: { lines: ['1 _UID {ef}'] },
    },
  });

  const index = runTaskToCompletion(uidIndex.load(tree));

  expect(getUniqueUids(index, getPerson(tree, 'ada'))).toEqual(['CD']);
});

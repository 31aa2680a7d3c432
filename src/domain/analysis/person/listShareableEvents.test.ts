import { buildTree, getPerson } from '@tests/builders/buildTree';

import { listShareableEvents } from './listShareableEvents';

function listEvents(lines: string[]) {
  const tree = buildTree({ people: { ada: { lines } } });
  return listShareableEvents(tree, getPerson(tree, 'ada'));
}

test('omits a sole disproven event', () => {
  expect(listEvents(['1 BIRT', '2 DATE 1851', '2 _PROOF disproven'])).toEqual([]);
});

test('cuts private text out of a value', () => {
  expect(listEvents(['1 OCCU Clerk [[and spy]]'])).toMatchObject([{ value: 'Clerk' }]);
});

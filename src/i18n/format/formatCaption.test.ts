import { buildPerson } from '@tests/builders/buildTree';

import { formatCaption } from './formatCaption';

test.each([
  ['Tam /Venn/ III', { givenName: 'Tam', surname: 'Venn III', isSurnameFirst: false }],
  ['/Wen/ Shulan', { givenName: 'Shulan', surname: 'Wen', isSurnameFirst: true }],
  ['Sir Tam_VII /Venn/', { givenName: 'Tam VII', surname: 'Venn', isSurnameFirst: false }],
  ['Tam /Venn/, Lord Venn', { givenName: 'Tam', surname: 'Venn' }],
  ['/Venn/', { givenName: 'Venn', surname: '' }],
  ['//', { givenName: '(No name)', surname: '' }],
])('splits the name %s', (name, expectedCaption) => {
  expect(formatCaption(buildPerson({ name }))).toMatchObject(expectedCaption);
});

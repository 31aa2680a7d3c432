import { fitPedigreeCaption } from './fitPedigreeCaption';
import type { Caption } from '../fitCaption';

function fitTexts(changes: Partial<Caption>) {
  const caption = { givenName: 'Ann', surname: 'Pryce', isSurnameFirst: false, lifeSpan: '' };
  return fitPedigreeCaption({ ...caption, ...changes }, '', { width: 100, height: 54 }, 13).map(
    ({ text }) => text,
  );
}

test('drops middle names and keeps the surname', () => {
  expect(fitTexts({ givenName: 'Ann Wilhelmina Margaret' })).toEqual(['Ann Pryce']);
});

test('keeps a surname that is written first in front', () => {
  expect(fitTexts({ isSurnameFirst: true })).toEqual(['Pryce Ann']);
});

test('breaks a long name into two lines', () => {
  expect(fitTexts({ surname: 'of Brandenburg' })).toEqual(['Ann of', 'Brandenburg']);
});

test('never cuts the years', () => {
  const lifeSpan = 'bap. 1491/1492–bur. 1546/1547';

  expect(fitTexts({ lifeSpan })).toEqual(['Ann Pryce', lifeSpan]);
});

import { fitCaption, type Caption } from './fitCaption';

const CONSTRAINTS = { maxWidth: 78, maxFontSize: 13, minFontSize: 10 };

function fitLines(parts: Partial<Caption>, maxLineCount = 3) {
  const caption = { givenName: 'Ada', surname: '', isSurnameFirst: false, lifeSpan: '', ...parts };
  return fitCaption(caption, maxLineCount, CONSTRAINTS);
}

function fitTexts(parts: Partial<Caption>, maxLineCount?: number) {
  return fitLines(parts, maxLineCount).map((line) => line.text);
}

test('shrinks a name that is slightly too wide', () => {
  const [line] = fitLines({ givenName: 'Bartholomaeus' });

  expect(line?.text).toBe('Bartholomaeus');
  expect(line?.fontSize).toBeLessThan(CONSTRAINTS.maxFontSize);
});

test('truncates a name that is too wide at the smallest font size', () => {
  expect(fitTexts({ surname: 'Featherstonehaugh-Cholmondeley' })).toEqual(['Ada', 'Featherstone…']);
});

test('gives Chinese characters a full em', () => {
  expect(fitTexts({ givenName: '孛兒只斤愛育黎拔力八達' })).toEqual(['孛兒只斤愛育…']);
});

test('drops middle names that do not fit', () => {
  expect(fitTexts({ givenName: 'Ada Wilhelmina Maud', surname: 'Cole' })).toEqual(['Ada', 'Cole']);
});

test('continues the given names on the line of a missing surname', () => {
  expect(fitTexts({ givenName: 'Wilhelmina Augusta' })).toEqual(['Wilhelmina', 'Augusta']);
});

test('keeps a surname first that is written first', () => {
  expect(fitTexts({ givenName: 'Shulan', surname: 'Wen', isSurnameFirst: true })).toEqual([
    'Wen',
    'Shulan',
  ]);
});

test('uses a single line for the given name', () => {
  expect(fitTexts({ givenName: 'Shulan', surname: 'Wen', isSurnameFirst: true }, 1)).toEqual([
    'Shulan',
  ]);
});

describe('a life span that is too wide at the smallest font size', () => {
  const caption = {
    givenName: 'Ada',
    surname: '',
    isSurnameFirst: false,
    lifeSpan: 'bap. 1491–bur. 1546/1547',
  };

  test('is left out instead of being cut', () => {
    expect(fitTexts(caption)).toEqual(['Ada']);
  });

  test('shrinks further if the constraints allow that', () => {
    const lines = fitCaption(caption, 3, { ...CONSTRAINTS, minLifeSpanFontSize: 0 });

    expect(lines.at(-1)?.text).toBe(caption.lifeSpan);
  });
});

test.each([
  ['(No name)', '(No name)'],
  ['Ann (Li Bet)', 'Ann'],
])('does not end the name %s inside brackets', (givenName, expectedText) => {
  const caption = { givenName, surname: '', isSurnameFirst: false, lifeSpan: '' };

  const [line] = fitCaption(caption, 1, { maxWidth: 50, maxFontSize: 14, minFontSize: 8 });

  expect(line?.text).toBe(expectedText);
});

import { createResidences, locateTestPlaces } from '@tests/support/locateTestPlaces';

function findName(placeName: string, ...otherNames: string[]) {
  return locateTestPlaces(createResidences(placeName, ...otherNames)).getName(placeName);
}

test.each([
  ['its county', 'Ludlow, Shropshire, England', /^Ludlow, Shropshire/],
  ['its state', 'Paris, Texas', /^Paris, .*Texas/],
  ['a postal abbreviation', 'Ludlow, VT', /^Ludlow, .*Vermont/],
  ['an abbreviation that is also a word', 'Salem, IN', /^Salem, .*Indiana/],
  ['a traditional abbreviation', 'Salem, Essex Co., Mass.', /^Salem, Essex County/],
  ['native names', 'München, Bayern, Deutschland', /^Munich/],
  ['Cyrillic names', 'г. Тверь, Россия', /^Tver/],
  ['a former name', 'Breslau, Schlesien', /^Wrocław/],
  ['a historic county', 'Whitby, Yorkshire', /^Whitby, North Yorkshire/],
  ['a county that it has left', 'Liverpool, Lancashire, England', /^Liverpool/],
  ['a country that it has left', 'Strassburg, Germany', /^Strasbourg/],
  ['empty parts and a postal code', ', Tarare, 69170, , FRANCE', /^Tarare/],
  ['a house number', 'Žalec 46, Slovenija', /^Žalec/],
  ['no commas', 'Dayton Ohio USA', /^Dayton, .*Ohio/],
  ['its castle', 'Ludlow Castle, England', /^Ludlow/],
  ['an unknown building', 'The Old Forge, Clun, Shropshire', /^Clun/],
])('finds a town written with %s', (_, placeName, expected) => {
  expect(findName(placeName)).toMatch(expected);
});

test.each([
  ['an unknown village', 'Nethercombe Parva, Shropshire, England', 'county'],
  ['a county that has the name of its seat', 'Co. Kilkenny, Ireland', 'county'],
  ['a state that has the name of its city', 'New York, USA', 'region'],
  ['a town of another state', 'Chicago, Ohio, USA', 'region'],
  [
    'an unknown village in a county named like a distant town',
    'Nowhere Mills, Spencer, Indiana',
    'county',
  ],
  ['a town that has the name of a distant county', 'Decatur, Tennessee', 'region'],
  ['a town near a namesake of the country', 'Whitehall, England', 'region'],
  ['an ambiguous town', 'Springfield, USA', 'country'],
  ['a palace named after a distant town', 'Buckingham Palace, England', 'region'],
  ['a cemetery whose last word is a part of its own', 'St Albans, Cemetery, England', 'region'],
])('stays at the area for %s', (_, placeName, precision) => {
  expect(locateTestPlaces(createResidences(placeName)).getLocation(placeName)).toMatchObject({
    precision,
  });
});

test.each([
  'Springfield',
  'Unknown',
  'None',
  'At sea',
  'Margit',
  'Isabella',
  'Paris, Xanadu Territories',
  'Mill Island',
])('leaves "%s" off the map', (placeName) => {
  expect(findName(placeName)).toBeNull();
});

test('takes an ambiguous name for the town that the file names in full', () => {
  expect(findName('Ludlow', 'Ludlow, Vermont')).toMatch(/Vermont/);
});

test('takes an ambiguous name for the town in the country of the other places', () => {
  expect(findName('Ludlow', 'Clun, England')).toMatch(/Shropshire/);
});

test('does not prefer a foreign county to a town in the country of the other places', () => {
  expect(findName('The Old Forge, Perth', 'Perth, Scotland')).toBeNull();
});

test('does not take a hamlet more than 20 km from the town that follows it', () => {
  expect(findName('Frogmore, Windsor, Berkshire, England')).toMatch(/^Windsor/);
});

test('does not apply a town that the file names in full to its other names', () => {
  expect(findName('Gmunden, Austria', 'Grünau, Gmunden, Austria')).toMatch(/^Gmunden/);
});

const ENGLISH_PLACES = Array.from(
  { length: 40 },
  (_, index) => `${index} Mill Lane, Clun, England`,
);

test('does not take two names for a pair of towns in a foreign country', () => {
  expect(findName('Waltham, near Winchester', ...ENGLISH_PLACES)).toBeNull();
});

test('does not take a town in an unknown area for one in a country with few places', () => {
  expect(findName('Dole, Xanadu', 'Lyon, France', ...ENGLISH_PLACES)).toBeNull();
});

test('leaves a name off the map that is also a name of another town in the file', () => {
  expect(findName('Marienberg', 'Marienberg, Sachsen', 'Bad Marienberg, Germany')).toBeNull();
});

test('does not take a county for the independent city of the same name', () => {
  expect(findName('Richmond Co., VA')).toMatch(/^Richmond County/);
});

test('leaves a common village name without an area off the map', () => {
  expect(findName('Neudorf', 'Arad, Romania')).toBeNull();
});

test('does not take a cemetery for a town of the same name', () => {
  const { getName } = locateTestPlaces(['1 BURI Oak Hill', '2 PLAC Ohio, USA']);

  expect(getName('Oak Hill, Ohio, USA')).toBe('Ohio, United States');
});

test('finds a city of the named country beside an area that now lies abroad', () => {
  expect(findName('Pau, Navarre, France')).toMatch(/^Pau, .*France/);
});

test('does not take a foreign city that has a namesake where the file has more places', () => {
  expect(findName('Belem', 'Estoril, Portugal')).toBeNull();
});

test('takes a foreign city without such a namesake', () => {
  expect(findName('Bangkok', ...ENGLISH_PLACES)).toMatch(/^Bangkok/);
});

import { buildPerson, buildTree } from '@tests/builders/buildTree';

test.each([
  ['Orla /Venn/', 'Orla', 'Venn', 'Orla Venn'],
  ['Orla //', 'Orla', '', 'Orla'],
  ['Orla', 'Orla', '', 'Orla'],
  ['/Venn/', '', 'Venn', 'Venn'],
  ['Tam /Venn/ III', 'Tam', 'Venn', 'Tam Venn III'],
  ['Tam /Venn/, Jr.', 'Tam', 'Venn', 'Tam Venn, Jr.'],
  ['/Wen/ Shulan', 'Shulan', 'Wen', 'Wen Shulan'],
  ['Tam /Venn/Fenn/', 'Tam', 'Venn Fenn', 'Tam Venn Fenn'],
  ['Tam/Tom', 'Tam/Tom', '', 'Tam/Tom'],
  ['Tam/Tom /Venn/', 'Tam/Tom', 'Venn', 'Tam/Tom Venn'],
  ['Tam /Venn', 'Tam', 'Venn', 'Tam Venn'],
  ['Tam /Ruiz/ /Soler/', 'Tam', 'Ruiz Soler', 'Tam Ruiz Soler'],
  ['Tam/Ruiz/ /Soler/', 'Tam', 'Ruiz Soler', 'Tam Ruiz Soler'],
  ['Tam /de Venne/', 'Tam', 'de Venne', 'Tam de Venne'],
  ['Tam  Ivo/ Venn /', 'Tam Ivo', 'Venn', 'Tam Ivo Venn'],
  ['Tam of_Venn //', 'Tam of_Venn', '', 'Tam of Venn'],
  ['Tam /_____/', 'Tam', '_____', 'Tam _____'],
  ['? /Веннов/', '?', 'Веннов', '? Веннов'],
])('splits the NAME %j', (name, givenName, surname, fullName) => {
  expect(buildPerson({ name })).toMatchObject({ givenName, surname, fullName });
});

test.each([null, '', '//', ' / / '])('leaves a person with the NAME %j unnamed', (name) => {
  expect(buildPerson({ name })).toMatchObject({ givenName: '', surname: '', fullName: '' });
});

test.each([
  ['Orla Venn', ['2 SURN Venn']],
  ['Orla', ['2 SURN Venn']],
  ['/Venn/', ['2 GIVN Orla']],
  ['', ['2 GIVN Orla', '2 SURN Venn']],
])('completes the NAME %j from %j', (name, lines) => {
  expect(buildPerson({ name, lines })).toMatchObject({
    givenName: 'Orla',
    surname: 'Venn',
    fullName: 'Orla Venn',
  });
});

test.each([
  ['Tam /Venn/', ['2 NPFX Rev.', '2 NSFX Sr.'], 'Rev. Tam Venn Sr.'],
  ['Rev Tam /Venn/, Sr', ['2 NPFX Rev.', '2 NSFX sr.'], 'Rev Tam Venn, Sr'],
  ['Tam /Venn/', ['2 NSFX Earl of Fenn'], 'Tam Venn, Earl of Fenn'],
  ['Tam /Ives/', ['2 NSFX IV'], 'Tam Ives IV'],
  ['Tam/Venn/', ['2 _PATR Bramse'], 'Tam Bramse Venn'],
  ['/Venn/ Tam', ['2 _PATN Bramse'], 'Venn Tam Bramse'],
  ['Orla /Venn/', ['2 SECG Ida'], 'Orla Ida Venn'],
  ['Tam /Venne/', ['2 SPFX van der'], 'Tam van der Venne'],
  ['Tam /van Venne/', ['2 SPFX van', '2 SURN Venne'], 'Tam van Venne'],
  ['Tam Lee-Venn, 1st Earl', ['2 SURN Lee-Venn'], 'Tam Lee-Venn, 1st Earl'],
  ['Tam /Venn/', ['2 NPFX', '2 NSFX'], 'Tam Venn'],
])('shows the NAME %j with %j as %j', (name, lines, expectedName) => {
  expect(buildPerson({ name, lines }).fullName).toBe(expectedName);
});

test('keeps added pieces out of givenName and surname', () => {
  const person = buildPerson({ name: 'Tam /Venn/', lines: ['2 NPFX Rev.', '2 SECG Ivo'] });

  expect(person).toMatchObject({ givenName: 'Tam', surname: 'Venn' });
});

test('lists the words of GIVN that the NAME lacks', () => {
  const person = buildPerson({ name: 'Prince Tam of Venn', lines: ['2 GIVN Tam, Ivo, Bram'] });

  expect(person.nameDetails?.otherWords).toEqual(['Ivo', 'Bram']);
});

test('finds the comma-separated surnames of SURN in the NAME', () => {
  const person = buildPerson({ name: 'Tam Ruiz Soler', lines: ['2 SURN Ruiz, Soler'] });

  expect(person).toMatchObject({ givenName: 'Tam', fullName: 'Tam Ruiz Soler' });
});

test('prefers the text between slashes to SURN', () => {
  expect(buildPerson({ name: 'Tam /de Venne/', lines: ['2 SURN Venne'] }).surname).toBe('de Venne');
});

test('takes the first NAME as the primary name', () => {
  expect(buildPerson({ name: 'Orla /Venn/', lines: ['1 NAME Orla /Fenn/'] }).fullName).toBe(
    'Orla Venn',
  );
});

describe('otherNameOwners', () => {
  function countOwners(lines: string[]) {
    return buildTree({ people: { orla: { name: 'Orla /Venn/', lines } } }).otherNameOwners.length;
  }

  test.each([
    [['1 NAME Orla /Fenn/']],
    [['2 GIVN Orla', '2 NICK Orly']],
    [['1 _MARNM Fenn']],
    [['2 NICK Orly', '1 NAME Orla /Fenn/']],
  ])('lists a person with the lines %j once', (lines) => {
    expect(countOwners(lines)).toBe(1);
  });

  test('omits a person whose only name has pieces and a citation', () => {
    expect(countOwners(['2 GIVN Orla', '2 SURN Venn', '2 SOUR Parish register'])).toBe(0);
  });
});

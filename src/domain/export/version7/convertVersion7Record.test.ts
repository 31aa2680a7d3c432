import { exportTreeSpec, readExportedLines } from '@tests/support/exportGedcom';

function exportVersion7(lines: string[], recordLines: string[] = []) {
  const people = { root: { name: null, lines } };
  const families = [{ husband: 'root', wife: 'spouse' }];
  return exportTreeSpec(
    { version: '7.0', people, families, recordLines },
    { hidesLivingPeople: false },
  );
}

test.each([
  [
    'a calendar and an era',
    '1 BIRT|2 DATE JULIAN 3 MAR 70 BCE',
    '1 BIRT|2 DATE @#DJULIAN@ 3 MAR 70 B.C.',
  ],
  ['an extension calendar', '1 BIRT|2 DATE _MAYAN 12', '1 BIRT|2 DATE (_MAYAN 12)'],
  ['a phrase without a date', '1 BIRT|2 DATE|3 PHRASE in winter', '1 BIRT|2 DATE (in winter)'],
  ['the time of an event', '1 BIRT|2 DATE 1900|3 TIME 8:30', '1 BIRT|2 DATE 1900|3 _TIME 8:30'],
  [
    'a change time in UTC',
    '1 CHAN|2 DATE 1 MAY 2020|3 TIME 8:30Z',
    '1 CHAN|2 DATE 1 MAY 2020|3 TIME 8:30',
  ],
  ['an ordinance status', '1 BAPL|2 STAT PRE_1970', '1 BAPL|2 STAT PRE-1970'],
  ['an age in weeks', '1 DEAT|2 AGE 1y 2w 3d', '1 DEAT|2 AGE 1y 17d'],
  ['a name type', '1 NAME Ada|2 TYPE MAIDEN', '1 NAME Ada|2 TYPE maiden'],
  ['a name type phrase', '1 NAME Ada|2 TYPE OTHER|3 PHRASE Pen name', '1 NAME Ada|2 TYPE Pen name'],
  [
    'a translation',
    '1 NOTE Smith|2 TRAN Schmied|3 LANG de',
    '1 NOTE Smith|1 NOTE Schmied|2 _LANG de',
  ],
  ['sex X', '1 SEX X', '1 SEX U|2 _SEX X'],
  ['an external id', '1 EXID 12|2 TYPE urn:x', '1 REFN 12|2 TYPE urn:x'],
  ['a UID', '1 UID 1234', '1 _UID 1234'],
  ['a restriction list', '1 RESN LOCKED, PRIVACY', '1 RESN privacy'],
  ['a non-event', '1 NO NATU|2 DATE TO 1900', '1 NOTE No NATU event TO 1900'],
  ['an association', '1 ASSO @spouse@|2 ROLE GODP', '1 ASSO @spouse@|2 RELA godparent'],
  ['a witness', '1 CHR|2 ASSO @spouse@|3 ROLE WITN', '1 CHR|2 _ASSO @spouse@|3 RELA witness'],
  [
    'an associate without a record',
    '1 ASSO @VOID@|2 PHRASE Mr Venn|2 ROLE FRIEND',
    '1 NOTE Mr Venn (friend)',
  ],
  ['a citation without a record', '1 SOUR @VOID@|2 PAGE A letter', '1 SOUR A letter'],
])('converts %s', (_description, input, expected) => {
  const lines = readExportedLines(exportVersion7(input.split('|')), '@root@');

  expect(lines).toEqual([...expected.split('|'), '1 FAMS @F1@']);
});

test('converts a shared note and its pointer', () => {
  const text = exportVersion7(['1 SNOTE @N1@'], ['0 @N1@ SNOTE Shared']);

  expect(text.match(/.*@N1@.*/g)).toEqual(['1 NOTE @N1@', '0 @N1@ NOTE Shared']);
});

test('converts the format of a media record', () => {
  const record = ['0 @O1@ OBJE', '1 FILE a.jpg', '2 FORM image/jpeg', '3 MEDI PHOTO'];
  const text = exportVersion7(['1 OBJE @O1@'], record);

  expect(readExportedLines(text, '@O1@')).toEqual(['1 FILE a.jpg', '2 FORM jpg', '3 TYPE photo']);
});

test('drops null pointers', () => {
  expect(exportVersion7(['1 FAMC @VOID@', '1 SNOTE @VOID@'])).not.toContain('VOID');
});

test('escapes the at signs that 7.0 leaves single', () => {
  expect(exportVersion7(['1 NOTE @@home or ada@example.org'])).toContain(
    '@@home or ada@@example.org',
  );
});

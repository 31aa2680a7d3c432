import { removeContactDetails } from './contactDetails';

test.each([
  'ada.cole+tree@example.org',
  '<ada@mail.example.co.uk>',
  '0113 555 0101',
  '01135550101',
  '0113 555 1987',
  '+44 113 555 0101',
  '(212) 555-1987',
  '212.555.0101',
  '555-0101',
  '212–555–1987',
  '212\u00a0555\u00a01987',
  '212-555-1987x12',
  'Tel.Nr. 12345678',
  '030/12345678',
  '01 23 45 67 89',
  '12 34 56 78',
  'tel. 555010',
  'Phone:5550101',
  '078-05-1120',
])('removes %s', (text) => {
  expect(removeContactDetails(`Ask ${text} first`)).toBe('Ask  first');
});

test.each([
  '1914-1918',
  '987–1031',
  '1790–1851 (1820–1822)',
  '(1790-1851) 1820',
  '12.03.1901 - 14.05.1950',
  '1901-03-12',
  '1841 1851 1861 1871',
  'RG 9/1234, folio 56',
  'Film 1234567',
  'Munich, 09162000',
  'https://example.org/ark/123456789012?id=123456789012',
])('keeps %s', (text) => {
  expect(removeContactDetails(text)).toBe(text);
});

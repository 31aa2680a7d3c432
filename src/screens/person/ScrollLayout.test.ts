import { findSectionAt, getBlockOffset, getUserNoteOffset, SECTIONS } from './ScrollLayout';

const LAYOUT = {
  viewport: 700,
  header: 300,
  links: 50,
  life: 600,
  family: 400,
  photos: 200,
  userNote: 180,
  sources: 100,
};
const END_OFFSET = 1130;

test('a section scrolls to right under the links', () => {
  expect(getBlockOffset(LAYOUT, 'family')).toBe(900);
});

test.each([
  [0, 'life'],
  [800, 'life'],
  [900, 'family'],
  [END_OFFSET, 'sources'],
])('at offset %d the section is %s', (offset, expectedSection) => {
  expect(findSectionAt(LAYOUT, SECTIONS, offset, null)).toBe(expectedSection);
});

test('a requested section stays selected when it cannot reach the top', () => {
  expect(findSectionAt(LAYOUT, SECTIONS, END_OFFSET, 'notes')).toBe('notes');
});

test('the note starts under the links when it fits', () => {
  expect(getUserNoteOffset(LAYOUT)).toBe(1500);
});

test('the end of the note stays above a keyboard that leaves too little height', () => {
  expect(getUserNoteOffset({ ...LAYOUT, viewport: 200 })).toBe(1542);
});

import { getFileName } from './mediaCatalog';

test('getFileName returns the decoded last segment', () => {
  expect(getFileName('C:\\Tree Media\\Bront%C3%AB.jpg')).toBe('Brontë.jpg');
});

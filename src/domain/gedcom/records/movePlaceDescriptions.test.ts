import { parseBytes } from '@tests/builders/parseLines';
import { buildPrintPrivacy } from '@tests/support/buildPrintPrivacy';

const DEATH_LINES = ['1 DEAT', '2 DATE 1850', '2 PLAC Trier, Deutschland'];
const BANKER_LINES = ['1 OCCU', '2 PLAC Bankier'];

function parseFact(factLines: string[], producer = 'FTM') {
  const lines = ['0 HEAD', `1 SOUR ${producer}`, '0 @I1@ INDI', ...factLines, ...DEATH_LINES];
  const tree = parseBytes(new TextEncoder().encode(lines.join('\n')));
  return { tree, event: tree.people[0]!.events[0]! };
}

test.each([
  ['an occupation', ['1 OCCU'], 'Kämmerer, Geheimer Rat'],
  ['a religion', ['1 RELI'], 'Lutheran'],
  ['an undated custom fact', ['1 EVEN', '2 TYPE genannt'], 'der Faule'],
])('reads the PLAC of %s as its value', (_name, lines, text) => {
  expect(parseFact([...lines, `2 PLAC ${text}`]).event).toMatchObject({ value: text, place: null });
});

test.each([
  ['within an area of a dated event', ['1 OCCU'], 'Mainz, Deutschland'],
  ['beside a value', ['1 OCCU Bankier'], 'Kalocsa'],
  ['of a dated custom event', ['1 EVEN', '2 TYPE Reise', '2 DATE 1820'], 'Kalocsa'],
  ['of a residence', ['1 RESI'], 'Kalocsa'],
])('keeps a place %s', (_name, lines, place) => {
  expect(parseFact([...lines, `2 PLAC ${place}`]).event.place).toBe(place);
});

test("keeps the places of another program's file", () => {
  expect(parseFact(BANKER_LINES, 'Legacy').event.place).toBe('Bankier');
});

test('a printed page shows the description as the value', () => {
  const { tree } = parseFact(BANKER_LINES);

  const person = buildPrintPrivacy(tree, { includesDetails: true }).getPerson(tree.people[0]!);

  expect(person.events[0]).toMatchObject({ value: 'Bankier', place: null });
});

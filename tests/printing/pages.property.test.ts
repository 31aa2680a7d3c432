import * as fc from 'fast-check';

import { containsPoint, enclosePoints, expandBounds, type Bounds } from '@/domain/model/geometry';
import type { Layer, PageSet, TextShape } from '@/printing/Page';
import { measureText } from '@/printing/text/measureText';
import { PAPERS } from '@/storage/printPapers';
import { FAN_COLOR_MODES } from '@/storage/treeOptions';
import { buildTree } from '@tests/builders/buildTree';
import { createFamiliesArbitrary } from '@tests/builders/familyArbitraries';
import { layOutPages, listDocuments } from '@tests/support/layOutPages';

const PERSON_COUNT = 14;
/** The distance from the edge of the paper to the inner rule of the frame. */
const FRAME_INSET = 25;
const TOLERANCE = 0.01;

const wordArbitrary = fc.oneof(
  {
    weight: 4,
    arbitrary: fc.constantFrom('Ada', 'Wilhelmina', 'VIII', 'Константиновна', '成吉思汗'),
  },
  fc.constantFrom('Schleswig-Holstein-Sonderburg-Glücksburg', 'W'.repeat(40), 'محمد بن عبد الله'),
);
const wordsArbitrary = fc.array(wordArbitrary, { maxLength: 4 }).map((words) => words.join(' '));
const personArbitrary = fc.record({
  name: fc.tuple(wordsArbitrary, wordsArbitrary).map(([given, surname]) => `${given} /${surname}/`),
  sex: fc.constantFrom('M', 'F', 'U'),
  birthDate: fc.constantFrom('1800', 'BET 1491 AND 1493', 'ABT 44 B.C.', '1990'),
  birthPlace: wordsArbitrary,
  deathDate: fc.constantFrom(undefined, 'BEF 28 JAN 1851'),
});
const caseArbitrary = fc.record({
  people: fc.array(personArbitrary, { minLength: PERSON_COUNT, maxLength: PERSON_COUNT }),
  families: createFamiliesArbitrary(PERSON_COUNT, 14),
  treeOptions: fc.record({
    generationsUp: fc.integer({ min: 1, max: 6 }),
    generationsDown: fc.integer({ min: 0, max: 5 }),
    pedigreeGenerationCount: fc.integer({ min: 1, max: 8 }),
    showsAncestorNumbers: fc.boolean(),
    fanGenerationCount: fc.constantFrom(3, 4, 5, 6, 7),
    fanColorMode: fc.constantFrom(...FAN_COLOR_MODES),
  }),
  printOptions: fc.record({
    paper: fc.constantFrom(...PAPERS),
    hidesLivingPeople: fc.boolean(),
    showsPortraits: fc.boolean(),
  }),
});

let pageSets: PageSet[];

beforeAll(async () => {
  const testCases = await fc.sample(caseArbitrary, { seed: 17, numRuns: 80 });
  pageSets = testCases.flatMap((testCase) => {
    const people = Object.fromEntries(
      testCase.people.map((person, index) => [`p${index}`, person]),
    );
    const tree = buildTree({ people, families: testCase.families });
    return listDocuments(tree, tree.people[1]!, testCase.treeOptions).flatMap(
      (document) => layOutPages(tree, document, testCase.printOptions).pageSet ?? [],
    );
  });
});

function listLines() {
  return pageSets.flatMap(({ size, pages }) =>
    pages
      .flatMap((page) => page.layers)
      .flatMap((layer) =>
        layer.shapes.flatMap((shape) => (shape.kind === 'text' ? { shape, layer, size } : [])),
      ),
  );
}

/** Encloses the line from its ascenders to its descenders, in the coordinates of its layer. */
function getLineBounds(shape: TextShape) {
  const width = measureText(shape);
  const start = shape.anchor === 'middle' ? -width / 2 : 0;
  const angle = (shape.rotationDegrees * Math.PI) / 180;
  const corners = [start, start + width].flatMap((x) =>
    [-0.8 * shape.fontSize, 0.25 * shape.fontSize].map((y) => ({
      x: shape.origin.x + x * Math.cos(angle) - y * Math.sin(angle),
      y: shape.origin.y + x * Math.sin(angle) + y * Math.cos(angle),
    })),
  );
  return enclosePoints(corners);
}

function mapToPage({ left, top, right, bottom }: Bounds, { scale, offset }: Layer) {
  return {
    left: left * scale + offset.x,
    top: top * scale + offset.y,
    right: right * scale + offset.x,
    bottom: bottom * scale + offset.y,
  };
}

function containsBounds(outer: Bounds, { left, top, right, bottom }: Bounds) {
  const area = expandBounds(outer, TOLERANCE);
  return containsPoint(area, { x: left, y: top }) && containsPoint(area, { x: right, y: bottom });
}

test('the generated cases include tiled charts', () => {
  expect(pageSets.filter((pageSet) => pageSet.isTiled).length).toBeGreaterThan(10);
});

test('no text is smaller than 7 points', () => {
  const smallLines = listLines().filter(
    ({ shape, layer }) => shape.fontSize * layer.scale < 7 - TOLERANCE,
  );

  expect(smallLines.map(({ shape }) => shape.text)).toEqual([]);
});

test('all text is inside the frame', () => {
  const outsideLines = listLines().filter(({ shape, layer, size }) => {
    const page = { left: 0, top: 0, right: size.width, bottom: size.height };
    return !containsBounds(
      expandBounds(page, -FRAME_INSET),
      mapToPage(getLineBounds(shape), layer),
    );
  });

  expect(outsideLines.map(({ shape }) => shape.text)).toEqual([]);
});

test('the edge of a sheet cuts no text', () => {
  const cutLines = listLines().filter(
    ({ shape, layer }) => layer.clip && !containsBounds(layer.clip, getLineBounds(shape)),
  );

  expect(cutLines.map(({ shape }) => shape.text)).toEqual([]);
});

test('no text is truncated', () => {
  expect(listLines().filter(({ shape }) => shape.text.includes('…'))).toEqual([]);
});

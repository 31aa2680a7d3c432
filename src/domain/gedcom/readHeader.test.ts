import { readHeader } from './readHeader';

function readHeaderLines(lines: string[]) {
  return readHeader(Buffer.from(['0 HEAD', ...lines].join('\n')), null);
}

test.each([
  ['5.5', '5.5', 5],
  ['5.5.5', '5.5.5', 5],
  ['7.0', '7.0', 7],
  ['7.0.3', '7.0', 7],
])('reads VERS %s as version %s', (declaredVersion, version, majorVersion) => {
  expect(readHeaderLines(['1 GEDC', `2 VERS ${declaredVersion}`])).toMatchObject({
    version,
    majorVersion,
  });
});

test('treats a missing version as 5.5.1', () => {
  expect(readHeaderLines(['1 SOUR KIN', '2 VERS 7.2'])).toMatchObject({
    version: '5.5.1',
    majorVersion: 5,
  });
});

test.each([
  [['1 SOUR KIN'], 'KIN'],
  [['1 SOUR KIN', '2 NAME Kinbook', '2 VERS 4.2'], 'Kinbook 4.2'],
  [['1 SOUR KIN', '2 NAME Kinbook', '2 VERS Kinbook (4.2)'], 'Kinbook 4.2'],
  [[], null],
])('reads the producer of %j as %s', (lines, expectedProducer) => {
  expect(readHeaderLines(lines).producer).toBe(expectedProducer);
});

import { act, fireEvent, screen } from '@testing-library/react-native';

import * as comparisonModule from '@/domain/analysis/comparison/compareTrees';
import { buildGedcomText, type TreeSpec } from '@tests/builders/buildGedcomText';
import type { FileContent } from '@tests/support/createTestFileServices';
import { injectFailure } from '@tests/support/createTestServices';
import { openFile, pressButton, pressTab, renderApp } from '@tests/support/renderApp';
import { shortenTimeSlices } from '@tests/support/shortenTimeSlices';

const ADA = { name: 'Ada /Cole/', birthDate: '2 MAY 1880', birthPlace: 'Clun' };
const BEN = { name: 'Ben /Cole/', birthDate: '9 JUN 1883' };
const OLD_EXPORT = { people: { ada: ADA, ben: BEN } };
const NEW_EXPORT = {
  people: { I1: BEN, I2: { ...ADA, birthPlace: 'Ludlow' }, I3: { name: 'Zoe /Cole/' } },
};
const COUSIN_TREE = {
  people: { ada: ADA, hugh: { name: 'Hugh /Cole/', sex: 'M' }, a: {}, b: {} },
  families: [{ husband: 'hugh', children: ['ada'] }],
};

function buildDatedText(spec: TreeSpec, exportDate: string) {
  return buildGedcomText(spec).replace('0 HEAD', `0 HEAD\n1 DATE ${exportDate}`);
}

async function openChooser() {
  await pressTab('More');
  await pressButton(/Compare with another file/);
}

async function compareWithPickedFile(content: FileContent) {
  const services = await renderApp();
  await openFile(services, NEW_EXPORT, 'Cole 2.ged');
  await openChooser();
  services.setPickedFile(content, 'Other.ged');
  await pressButton('Choose a file');
  return services;
}

async function openBothExports() {
  const services = await renderApp();
  await openFile(services, OLD_EXPORT, 'Cole.ged');
  await pressTab('Home');
  await openFile(services, NEW_EXPORT, 'Cole 2.ged');
  await openChooser();
  return services;
}

afterEach(() => jest.restoreAllMocks());

test('a recent export shows a changed place with before and after', async () => {
  await openBothExports();

  await pressButton(/Cole\.ged/);

  expect((await screen.findByText('Birth · place')).parent).toHaveTextContent(
    /BeforeClunAfterLudlow/,
  );
});

test('an open file that is the older export is shown as before', async () => {
  const services = await renderApp();
  await openFile(services, buildDatedText(OLD_EXPORT, '3 MAR 2024'), 'Cole.ged');
  await openChooser();
  services.setPickedFile(buildDatedText(NEW_EXPORT, '9 JAN 2026'), 'Cole 2.ged');

  await pressButton('Choose a file');

  expect((await screen.findByText('Current file')).parent).toHaveTextContent(/^Before.*2024/);
  expect(screen.getByText('Birth · place').parent).toHaveTextContent(/BeforeClunAfterLudlow/);
});

test('an added person opens', async () => {
  await compareWithPickedFile(OLD_EXPORT);

  await fireEvent.press(await screen.findByRole('radio', { name: /Added/ }));
  await pressButton(/Zoe Cole/);

  expect(await screen.findByRole('heading', { name: 'Zoe Cole' })).toBeOnTheScreen();
});

test('a different tree shows what it has for the people in common', async () => {
  await compareWithPickedFile(COUSIN_TREE);

  await screen.findByText('1 person found in both trees');

  expect(
    screen.getByRole('button', { name: /A father for Ada Cole.*Hugh Cole/ }),
  ).toBeOnTheScreen();
});

test('a picked file is not stored', async () => {
  const services = await compareWithPickedFile(COUSIN_TREE);

  await screen.findByText('1 person found in both trees');

  expect([...services.storedFiles.keys()].filter((path) => path.endsWith('.ged'))).toHaveLength(1);
});

test('a refused file can be replaced with another', async () => {
  const services = await compareWithPickedFile('Dear Orla');
  await screen.findByText('This is not a GEDCOM file');

  services.setPickedFile(OLD_EXPORT);
  await pressButton('Choose a file');

  expect(await screen.findByText('Birth · place')).toBeOnTheScreen();
});

test('an unreadable copy is reported', async () => {
  const services = await openBothExports();
  injectFailure(services.files, 'readFile');

  await pressButton(/Cole\.ged/);

  expect(await screen.findByText('The other file is unavailable')).toBeOnTheScreen();
});

describe('Cancel', () => {
  const runStep = jest.fn(() => 0.4);

  beforeEach(async () => {
    await openBothExports();
    shortenTimeSlices();
    jest.spyOn(comparisonModule, 'compareTrees').mockImplementation(function* () {
      for (;;) yield runStep();
    });
    await pressButton(/Cole\.ged/);
    await pressButton('Cancel');
  });

  test('returns to the choice of a file', () => {
    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeVisible();
  });

  test('aborts the comparison', async () => {
    runStep.mockClear();

    await act(() => jest.advanceTimersByTimeAsync(100));

    expect(runStep).not.toHaveBeenCalled();
  });
});

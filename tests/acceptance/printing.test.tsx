import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as sourceReader from '@/domain/analysis/evidence/findSourcedXrefs';
import { buildPhotoArchive } from '@tests/builders/buildPhotoArchive';
import { ELEANOR_FAMILY } from '@tests/builders/eleanorFamily';
import {
  pressViewOptions,
  selectMenuItem,
  selectTreeView,
  tapNode,
} from '@tests/support/chartActions';
import { injectFailure, type TestServices } from '@tests/support/createTestServices';
import { pressButton, renderAppWithFile } from '@tests/support/renderApp';
import { readStoredText } from '@tests/support/storedMedia';

const PHOTO_ARCHIVE = buildPhotoArchive(
  {
    people: {
      ada: { deathDate: '2001', lines: ['1 OBJE', '2 FILE ada.jpg'] },
      ruth: { birthDate: '1990', lines: ['1 OBJE', '2 FILE ruth.jpg'] },
    },
    families: [{ wife: 'ada', children: ['ruth'] }],
  },
  ['ada.jpg', 'ruth.jpg'],
);

function buildFamily(childCount: number) {
  const children = Array.from({ length: childCount }, (_, index) => `child${index}`);
  return { families: [{ husband: 'father', children }] };
}

async function openPrintScreen() {
  await selectMenuItem('More options', 'Print or share…');
}

async function waitForPreview() {
  await screen.findByLabelText(/^Preview of page 1 of/);
}

async function setSwitch(label: string, value: boolean) {
  await fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

async function sharePdf({ sharedPdfs }: TestServices) {
  await waitForPreview();
  await pressButton('Share PDF');
  await waitFor(() => expect(sharedPdfs).toHaveLength(1));
  return { fileName: sharedPdfs[0]!.fileName, ...sharedPdfs[0]!.job };
}

test('shares the tree as a PDF that is named after the focus person', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await openPrintScreen();

  expect((await sharePdf(services)).fileName).toBe('Family tree of Eleanor Ashby.pdf');
});

test('prints the view that the tab shows', async () => {
  const { printedJobs } = await renderAppWithFile(ELEANOR_FAMILY);
  await selectTreeView('Fan');
  await openPrintScreen();
  await waitForPreview();

  await pressButton('Print');

  await waitFor(() => expect(printedJobs[0]?.html).toContain('>The ancestors of</text>'));
});

test('the chosen paper persists', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await openPrintScreen();
  await pressButton('Letter');
  await pressButton('Back');

  await openPrintScreen();

  expect((await sharePdf(services)).pageSize).toEqual({ width: 612, height: 792 });
});

test.each([
  ['en-US', { width: 612, height: 792 }],
  ['en-GB', { width: 595, height: 842 }],
])('the default paper follows the region of %s', async (tag, expectedPageSize) => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  services.setDeviceLocales(tag);

  await openPrintScreen();

  expect((await sharePdf(services)).pageSize).toEqual(expectedPageSize);
});

test('a chosen paper persists across a change of region', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await openPrintScreen();
  await pressButton('Letter');
  await pressButton('Back');

  services.setDeviceLocales('en-AU');
  await openPrintScreen();

  expect((await sharePdf(services)).pageSize).toEqual({ width: 612, height: 792 });
});

test('hides a living focus person by default, in the file name too', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await tapNode('Ruth Okafor');
  await openPrintScreen();

  const { fileName, html } = await sharePdf(services);

  expect(fileName + html).not.toMatch(/Ruth|Okafor|born.1941|Bristol/);
});

test('shows living people once the switch is off', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await openPrintScreen();

  await setSwitch('Hide details of living people', false);

  expect((await sharePdf(services)).html).toContain('>Ruth Okafor</text>');
});

test('a relationship page can show the two names', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await selectMenuItem('More options', 'Find me in this tree');
  await fireEvent.press(await screen.findByText('Thomas Ashby'));
  await tapNode('Ruth Okafor');
  await pressButton('Your granddaughter');
  await pressButton('Print or share');

  await setSwitch('Show these two names', true);

  expect((await sharePdf(services)).html).toContain('Ruth Okafor is Thomas Ashby’s grandchild.');
});

/** Each image of `buildPhotoArchive` holds its own path. */
function listEmbeddedImagePaths(services: TestServices, html: string) {
  const uris = [...html.matchAll(/<image href="data:[^,]*,([^"]+)/g)].map(([, uri]) => uri!);
  return uris.map((uri) => readStoredText(services, uri));
}

test('embeds the photos of visible people only', async () => {
  const services = await renderAppWithFile(PHOTO_ARCHIVE);
  await openPrintScreen();

  const { html } = await sharePdf(services);

  expect(listEmbeddedImagePaths(services, html)).toEqual(['ada.jpg']);
});

test('embeds the next portrait when the first cannot be decoded', async () => {
  const lines = ['1 DEAT Y', '1 OBJE', '2 FILE broken.jpg', '1 OBJE', '2 FILE ada.jpg'];
  const services = await renderAppWithFile(
    buildPhotoArchive({ people: { ada: { lines } } }, ['broken.jpg', 'ada.jpg']),
  );
  jest.spyOn(services.printing, 'renderPortrait').mockRejectedValueOnce(new Error('Cannot decode'));
  await openPrintScreen();

  const { html } = await sharePdf(services);

  expect(listEmbeddedImagePaths(services, html)).toEqual(['ada.jpg']);
});

test('embeds no photo once Portraits is off', async () => {
  const services = await renderAppWithFile(PHOTO_ARCHIVE);
  await openPrintScreen();

  await setSwitch('Portraits', false);

  expect((await sharePdf(services)).html).not.toContain('<image');
});

test('sends nothing when the pages change while the PDF is prepared', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  const font = Promise.withResolvers<string>();
  services.printing.readFont = () => font.promise;
  await openPrintScreen();
  await setSwitch('Hide details of living people', false);
  await waitForPreview();
  await pressButton('Share PDF');

  await setSwitch('Hide details of living people', true);
  font.resolve('FONT');

  await waitFor(() => expect(screen.getByLabelText('Share PDF')).toBeEnabled());
  expect(services.sharedPdfs).toEqual([]);
});

test('a name that looks like markup stays text', async () => {
  const services = await renderAppWithFile({
    people: { ada: { name: '<img> /<b>/', deathDate: '1900' } },
  });
  await openPrintScreen();

  expect((await sharePdf(services)).html).toContain('>&lt;img&gt; &lt;b&gt;</text>');
});

test('the preview of many sheets mounts only a few', async () => {
  await renderAppWithFile(buildFamily(100));
  await openPrintScreen();

  await pressButton('Next page');

  expect(screen.getAllByLabelText(/^Preview of page/).length).toBeLessThanOrEqual(4);
});

test("the preview opens on the focus person's sheet, and turns from there", async () => {
  await renderAppWithFile(buildFamily(100));
  await openPrintScreen();
  expect(await screen.findByText('Sheet 4 of 8')).toBeOnTheScreen();

  await pressButton('Next page');

  expect(await screen.findByText('Sheet 5 of 8')).toBeOnTheScreen();
});

test('a double tap on "Share PDF" shares one PDF', async () => {
  const { printing } = await renderAppWithFile(ELEANOR_FAMILY);
  const share = jest.spyOn(printing, 'sharePdf').mockReturnValue(new Promise(() => {}));
  await openPrintScreen();
  await waitForPreview();

  await pressButton('Share PDF');
  await pressButton('Share PDF');
  await act(() => jest.advanceTimersByTimeAsync(1000));

  expect(share).toHaveBeenCalledTimes(1);
});

test('a failure to create the PDF is shown', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  injectFailure(services.printing, 'sharePdf');
  await openPrintScreen();
  await waitForPreview();

  await pressButton('Share PDF');

  expect(await screen.findByText('Could not create the PDF. Please try again.')).toBeOnTheScreen();
});

test('a fan by sources cannot be printed when the sources cannot be read', async () => {
  await renderAppWithFile(ELEANOR_FAMILY);
  await selectTreeView('Fan');
  await pressViewOptions('Sources');
  jest.spyOn(sourceReader, 'findSourcedXrefs').mockImplementationOnce(() => {
    throw new Error('Injected read failure');
  });

  await openPrintScreen();

  expect(await screen.findByText(/could not read everything/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Print')).toBeDisabled();
});

test('a tree that exceeds the largest poster cannot be shared as one', async () => {
  await renderAppWithFile(buildFamily(300));
  await openPrintScreen();

  await pressButton('Poster');

  expect(await screen.findByText(/does not fit one poster/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Share PDF')).toBeDisabled();
});

describe('a life sheet', () => {
  async function openLifeSheet() {
    const ada = { name: 'Ada /Cole/', deathDate: '1950', lines: ['1 OCCU Weaver'] };
    const services = await renderAppWithFile({ people: { ada } });
    await pressButton('Open details of Ada Cole');
    await fireEvent.changeText(await screen.findByLabelText('Your note'), 'Locket');
    await selectMenuItem('More options', 'Print life sheet');
    return services;
  }

  test("starts without other facts and the user's note", async () => {
    const { html } = await sharePdf(await openLifeSheet());

    expect(html).toContain('Life of Ada Cole');
    expect(html).not.toMatch(/Weaver|Locket/);
  });

  test.each([
    ['Include notes, sources and other facts', 'Weaver'],
    ['Include my note', 'Locket'],
  ])('"%s" adds %s', async (label, expectedText) => {
    const services = await openLifeSheet();

    await setSwitch(label, true);

    expect((await sharePdf(services)).html).toContain(expectedText);
  });
});

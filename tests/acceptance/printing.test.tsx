import { fireEvent, screen } from '@testing-library/react-native';

import { ELEANOR_FAMILY } from '@tests/builders/eleanorFamily';
import {
  pressViewOptions,
  selectMenuItem,
  selectTreeView,
  tapNode,
} from '@tests/support/chartActions';
import { injectFailure, type TestServices } from '@tests/support/createTestServices';
import { pressButton, renderAppWithFile } from '@tests/support/renderApp';

const DETAILS_OF_RUTH = /Ruth|Okafor|born 1941|Bristol|daughter/;

async function waitForPrivacyCheck() {
  await screen.findByText(/will appear without name|appears to be living/);
}

async function openPrintDialog() {
  await selectMenuItem('More options', 'Print or share…');
  await waitForPrivacyCheck();
}

async function sharePdf({ sharedPdfs }: TestServices) {
  await pressButton('Share PDF…');
  expect(sharedPdfs).toHaveLength(1);
  return { fileName: sharedPdfs[0]?.fileName, html: sharedPdfs[0]?.page.html };
}

test('shares the family tree as a PDF that is named after the focus person', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await openPrintDialog();

  const { fileName, html } = await sharePdf(services);

  expect(fileName).toBe('Family tree of Eleanor Ashby.pdf');
  expect(html).toContain('>1875–1948</text>');
});

test('prints the fan chart', async () => {
  const { printedPages } = await renderAppWithFile(ELEANOR_FAMILY);
  await selectTreeView('Fan');
  await openPrintDialog();

  await pressButton('Print…');

  expect(printedPages[0]?.html).toContain('>Ancestors of Eleanor Ashby</text>');
});

test.each([
  ['Family tree.pdf', 'Family', []],
  ['Ancestors.pdf', 'Fan', ['Birthplace']],
])('%s hides a living focus person by default', async (expectedFileName, viewName, optionNames) => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await tapNode('Ruth Okafor');
  await selectTreeView(viewName);
  await pressViewOptions(...optionNames);
  await openPrintDialog();

  const { fileName, html } = await sharePdf(services);

  expect(fileName).toBe(expectedFileName);
  expect(html).toContain('>Living</text>');
  expect(html).not.toMatch(DETAILS_OF_RUTH);
});

test('shows living people once the switch is off', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await openPrintDialog();

  await fireEvent(screen.getByLabelText('Hide details of living people'), 'valueChange', false);

  expect((await sharePdf(services)).html).toContain('>Ruth</text>');
});

test('a relationship path hides a living person, and their sex in the relationship', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  await selectMenuItem('More options', 'Find me in this tree');
  await fireEvent.press(await screen.findByText('Thomas Ashby'));
  await tapNode('Ruth Okafor');
  await pressButton('Your granddaughter');
  await pressButton('Print or share');
  await waitForPrivacyCheck();

  const { fileName, html } = await sharePdf(services);

  expect(fileName).toBe('Relationship.pdf');
  expect(html).toContain('is Thomas Ashby’s grandchild.');
  expect(html).not.toMatch(DETAILS_OF_RUTH);
});

test('a name that looks like markup stays text', async () => {
  const services = await renderAppWithFile({
    people: { ada: { name: '<img> /<b>/', deathDate: '1900' } },
  });
  await openPrintDialog();

  const { html } = await sharePdf(services);

  expect(html).toContain('>&lt;img&gt;</text>');
  expect(html).not.toMatch(/<img|<b>/);
});

test('a failure is shown in the dialog', async () => {
  const services = await renderAppWithFile(ELEANOR_FAMILY);
  injectFailure(services.printing, 'sharePdf');
  await openPrintDialog();

  await pressButton('Share PDF…');

  expect(await screen.findByText('Could not create the PDF. Please try again.')).toBeOnTheScreen();
});

test('a tree that exceeds the largest page shows a message and disables sharing', async () => {
  const children = Array.from({ length: 300 }, (_, index) => `child${index}`);
  await renderAppWithFile({ families: [{ husband: 'father', children }] });

  await openPrintDialog();

  expect(screen.getByText(/too wide for one readable page/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Share PDF…')).toBeDisabled();
});

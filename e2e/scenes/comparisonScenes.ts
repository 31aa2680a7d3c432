import { buildGedcomText } from '@tests/builders/buildGedcomText';

import { NON_GEDCOM_FILE, ONE_PERSON_FILE } from './fixtures';
import {
  goBack,
  openFile,
  pickFile,
  scrollToHeading,
  selectTab,
  suspendHashing,
  tapButton,
  waitForText,
  type PickedFile,
  type Step,
} from './steps';
import { createTextFile, openSampleTree } from '../support/appActions';

const KNIGHTON = 'Knighton, Radnorshire, Wales';

/** A cousin's tree, which shares one family with the sample. */
const COUSIN_FILE = createTextFile(
  'Bevan family (DNA match).ged',
  buildGedcomText({
    people: {
      sarah: {
        name: 'Sarah /Bevan/',
        sex: 'F',
        birthDate: '14 FEB 1821',
        birthPlace: KNIGHTON,
        deathDate: '10 AUG 1889',
        lines: ['1 CHR', '2 DATE 4 MAR 1821', `2 PLAC ${KNIGHTON}`],
      },
      edwin: { name: 'Edwin /Whitlock/', sex: 'M', birthDate: '5 SEP 1819' },
      alfred: { name: 'Alfred /Whitlock/', sex: 'M', birthDate: '1846' },
      lucy: { name: 'Lucy /Whitlock/', sex: 'F', birthDate: '1849', deathDate: '1920' },
      evan: { name: 'Evan /Bevan/', sex: 'M', birthDate: '1790', deathDate: '1851' },
      gwen: { name: 'Gwen /Pryce/', sex: 'F', birthPlace: 'Clun, Shropshire' },
      owen: { name: 'Owen /Bevan/', sex: 'M', birthDate: '1824', birthPlace: KNIGHTON },
    },
    families: [
      { husband: 'edwin', wife: 'sarah', children: ['alfred', 'lucy'] },
      { husband: 'evan', wife: 'gwen', children: ['sarah', 'owen'] },
    ],
  }),
);

function createColeExport(exportDate: string, birthPlace: string, children: string[]): PickedFile {
  const text = buildGedcomText({
    people: { ada: { name: 'Ada /Cole/', birthDate: '2 MAY 1880', birthPlace } },
    families: [{ husband: 'Hugh', wife: 'Ivy', children }],
  });
  return createTextFile('Cole.ged', text.replace('0 HEAD', `0 HEAD\n1 DATE ${exportDate}`));
}

/** The list is virtualized, so a heading far below is not mounted yet. */
const scrollToEnd: Step = async (page) => {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 5000);
};

function compareWith(file: PickedFile, expectedText: string): Step[] {
  return [pickFile(file, 'Choose a file'), waitForText(expectedText)];
}

export const COMPARISON_SCENES: Record<string, Step[]> = {
  chooser: [openSampleTree, selectTab('More'), tapButton('Compare with another file')],
  'people-in-common': compareWith(COUSIN_FILE, 'people in common'),
  'side-by-side': [scrollToHeading('Side by side')],
  'shared-surnames': [scrollToEnd, waitForText('Shared surnames')],
  'nobody-in-common': [goBack, ...compareWith(ONE_PERSON_FILE, 'No people in common')],
  'refused-file': [goBack, ...compareWith(NON_GEDCOM_FILE, 'This is not a GEDCOM file')],
  progress: [goBack, suspendHashing, ...compareWith(COUSIN_FILE, 'Comparing with')],
  'newer-export': [
    openFile(createColeExport('3 MAR 2024', 'Clun', ['ada'])),
    selectTab('More'),
    tapButton('Compare with another file'),
    ...compareWith(createColeExport('28 SEP 2026', 'Ludlow', ['ada', 'Zoe']), 'Current file'),
  ],
};

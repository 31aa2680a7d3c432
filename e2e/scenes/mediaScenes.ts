import { readFileSync } from 'node:fs';
import path from 'node:path';

import { unzipSync, zipSync } from 'fflate';

import { buildGedcomText } from '@tests/builders/buildGedcomText';

import {
  fillField,
  goBack,
  openFile,
  scrollToHeading,
  selectTab,
  tapButton,
  waitForText,
  type Step,
} from './steps';
import { createTextFile, openSampleTree, pickFile } from '../support/appActions';

const SAMPLE_ENTRIES = unzipSync(
  readFileSync(path.join(__dirname, '../../assets/sample/ashby-family.gdz')),
);

/** The sample without the portraits of Eleanor, John, Odile and Edwin. */
const INCOMPLETE_FILE = {
  name: 'Ashby export.zip',
  mimeType: 'application/zip',
  buffer: Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(SAMPLE_ENTRIES).filter(([name]) => !name.includes('portrait-i1')),
      ),
    ),
  ),
};

const NEWER_EXPORT_FILE = createTextFile(
  'Ashby export, March.ged',
  Buffer.from(SAMPLE_ENTRIES['gedcom.ged'] ?? [])
    .toString()
    .replace('2 NOV 1989', '3 NOV 1989'),
);

const REMOTE_FILE = createTextFile(
  'Online tree.ged',
  buildGedcomText({
    people: {
      ada: { name: 'Ada /Cole/', lines: ['1 OBJE', '2 FILE https://example.com/ada.jpg'] },
    },
  }),
);

const openMediaScreen = [selectTab('More'), tapButton(/^Photos and documents/)];
const chooseMissingFile: Step = (page) =>
  pickFile(
    page,
    { name: 'portrait-i1.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('image') },
    'Choose files instead',
  );

/** A media import then stays in progress until the next launch. */
const suspendFileReads: Step = (page) =>
  page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => new Promise(() => undefined);
  });

export const MEDIA_SCENES = {
  incomplete: [openFile(INCOMPLETE_FILE), ...openMediaScreen, waitForText('See missing')],
  missing: [tapButton('See missing')],
  steps: [tapButton('How to get them')],
  'earlier-export': [openFile(NEWER_EXPORT_FILE), ...openMediaScreen, waitForText('Keep these')],
  notice: [goBack, selectTab('Home')],
  importing: [...openMediaScreen, suspendFileReads, chooseMissingFile, waitForText('Cancel')],
  remote: [openFile(REMOTE_FILE), ...openMediaScreen],
  grid: [openSampleTree, ...openMediaScreen, waitForText('Family Bible')],
  viewer: [tapButton('Marriage, 1900')],
  document: [goBack, tapButton(/^Documents$/), tapButton('Will of John Ashby')],
  person: [tapButton(/^John Ashby$/), scrollToHeading('Photos and documents')],
  gallery: [tapButton('Open gallery')],
  citation: [goBack, tapButton(/Clun parish registers/)],
  'no-results': [
    goBack,
    goBack,
    tapButton(/^Search$/),
    fillField('Title, person or file name', 'atlantis'),
  ],
};

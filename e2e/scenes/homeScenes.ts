import {
  goBack,
  pickFile,
  scrollToHeading,
  selectTab,
  tapButton,
  waitForText,
  type Step,
} from './steps';
import { createTextFile, openSampleTree } from '../support/appActions';

const BACKUP_FILE = createTextFile(
  'Goldbough backup.json',
  '{"format":"goldbough-backup","version":2,"people":[],"files":[],"chosenEncodings":[]}',
);

/** A sticky header is drawn over its own row, after it. */
const openMonthSheet: Step = (page) =>
  page
    .getByRole('button', { name: /^\w+ \d{4}/ })
    .last()
    .tap();

export const HOME_SCENES: Record<string, Step[]> = {
  'recently-viewed': [
    openSampleTree,
    tapButton(/^Open details of/),
    goBack,
    selectTab('Home'),
    waitForText('Recently viewed'),
  ],
  'coming-up': [tapButton('See all birthdays and anniversaries'), waitForText('Living')],
  months: [openMonthSheet, waitForText('Go to a month')],
  living: [(page) => page.getByRole('radio').first().tap(), tapButton(/^Living$/)],
  'incoming-backup': [
    goBack,
    pickFile(BACKUP_FILE, 'Open another file'),
    waitForText('Restore this backup?'),
  ],
  'statistics-families': [
    tapButton('Cancel'),
    selectTab('More'),
    tapButton(/^Statistics/),
    scrollToHeading('Lifespans by century'),
  ],
};

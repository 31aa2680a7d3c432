import { BACKUP_FILE, NON_GEDCOM_FILE } from './fixtures';
import {
  closeDialog,
  closeSheet,
  goBack,
  launchApp,
  openFocusPerson,
  openSampleTree,
  openTool,
  pickFile,
  selectChoiceAt,
  selectTab,
  tapButton,
  tapLastButton,
  waitForText,
  type SceneGroup,
} from './steps';

/** A sticky header is drawn over its own row, after it. */
const openMonthSheet = tapLastButton(/^\S+ (de )?\d{4}/);

export const NO_FILE_SCENES: SceneGroup = {
  welcome: [launchApp, waitForText('home:whatIsGedcom.title')],
  help: [tapButton('home:help.title')],
  tree: [goBack, selectTab('Tree')],
  people: [selectTab('People')],
  more: [selectTab('More')],
  tool: [openTool('Timeline')],
  'my-notes': [goBack, openTool('MyNotes')],
  settings: [goBack, openTool('Settings')],
  language: [tapButton('settings:language.system')],
  'restore-failure': [
    closeSheet,
    pickFile(NON_GEDCOM_FILE, 'settings:restore.title'),
    waitForText('settings:restore.refused'),
  ],
  about: [closeDialog, tapButton('settings:about.title')],
  licenses: [tapButton('about:licenses.title')],
};

export const HOME_SCENES: SceneGroup = {
  'recently-viewed': [
    openSampleTree,
    openFocusPerson,
    goBack,
    selectTab('Home'),
    waitForText('home:recentlyViewed.title'),
  ],
  'coming-up': [tapButton('today:comingUp.seeAllLabel'), waitForText('today:comingUp.living')],
  months: [openMonthSheet, waitForText('today:comingUp.chooseMonth')],
  living: [selectChoiceAt(0), tapButton('today:comingUp.living')],
  'incoming-backup': [
    goBack,
    pickFile(BACKUP_FILE, 'home:openAnotherFile'),
    waitForText('settings:restore.incoming.title'),
  ],
};

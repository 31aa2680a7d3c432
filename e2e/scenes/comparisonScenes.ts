import {
  COUSIN_FILE,
  NEWER_COLE_FILE,
  NON_GEDCOM_FILE,
  OLDER_COLE_FILE,
  ONE_PERSON_FILE,
  REDATED_COLE_FILE,
} from './fixtures';
import { suspendHashing } from './simulations';
import {
  combineSteps,
  goBack,
  openFile,
  openSampleTree,
  openTool,
  pickFile,
  selectTab,
  waitForText,
  type PickedFile,
  type SceneGroup,
  type Step,
} from './steps';
import type { MessageKey } from '../support/catalogs';

/** The list is virtualized, so a heading far below is not mounted yet. */
const scrollToEnd: Step = async (page) => {
  await page.mouse.move(200, 300);
  await page.mouse.wheel(0, 5000);
};

function compareWith(file: PickedFile, expectedKey: MessageKey): Step {
  return combineSteps(pickFile(file, 'changes:chooser.pickFile'), waitForText(expectedKey));
}

export const COMPARISON_SCENES: SceneGroup = {
  chooser: [openSampleTree, selectTab('More'), openTool('Compare')],
  'people-in-common': [compareWith(COUSIN_FILE, 'changes:overlap.title')],
  'shared-surnames': [scrollToEnd, waitForText('changes:overlap.sections.surnames')],
  'nobody-in-common': [goBack, compareWith(ONE_PERSON_FILE, 'changes:overlap.title_zero')],
  'refused-file': [goBack, compareWith(NON_GEDCOM_FILE, 'fileImport:failure.notGedcom.title')],
  progress: [goBack, suspendHashing, compareWith(COUSIN_FILE, 'changes:comparing')],
  'newer-export': [
    openFile(OLDER_COLE_FILE),
    selectTab('More'),
    openTool('Compare'),
    compareWith(NEWER_COLE_FILE, 'changes:currentFile'),
  ],
  unchanged: [goBack, compareWith(REDATED_COLE_FILE, 'changes:unchanged.title')],
};

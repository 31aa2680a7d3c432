import {
  DAMAGED_FILE,
  EMPTY_FILE,
  NEWER_EXPORT_FILE,
  NON_GEDCOM_FILE,
  ONE_PERSON_FILE,
} from './fixtures';
import {
  deleteStoredFiles,
  failChartRendering,
  failDownloads,
  failRecordReadingDuring,
  failStorageWrites,
  suspendHashing,
  suspendTasks,
} from './simulations';
import {
  closeSheet,
  combineSteps,
  goBack,
  launchApp,
  openFile,
  openTool,
  openViewSheet,
  pickFile,
  selectTab,
  selectTreeView,
  tapButton,
  waitForText,
  type SceneGroup,
} from './steps';

const relaunchWithFile = combineSteps(launchApp, waitForText('today:title'));

export const FILE_PROBLEM_SCENES: SceneGroup = {
  'import-progress': [launchApp, suspendHashing, pickFile(ONE_PERSON_FILE), waitForText(/\d\s?%/)],
  'import-failure': [
    launchApp,
    pickFile(NON_GEDCOM_FILE),
    waitForText('fileImport:failure.notGedcom.title'),
  ],
  'empty-file': [
    pickFile(EMPTY_FILE, 'fileImport:chooseAnotherFile'),
    waitForText('fileImport:failure.empty.title'),
  ],
  'encoding-notice': [openFile(DAMAGED_FILE)],
  'file-details': [
    selectTab('More'),
    openTool('FileDetails'),
    tapButton('fileDetails:problemKinds.invalidDate.title'),
  ],
  'encoding-picker': [tapButton('fileDetails:encoding.title')],
  'save-failure': [
    goBack,
    goBack,
    selectTab('People'),
    failStorageWrites,
    tapButton('people:addBookmark'),
  ],
  'file-unavailable': [deleteStoredFiles, launchApp, waitForText('home:recents.unavailable')],
};

export const TASK_STATE_SCENES: SceneGroup = {
  'fan-sources-failure': [
    // The file has no portraits, which would read records during a render.
    openFile(NEWER_EXPORT_FILE),
    selectTreeView('fan'),
    openViewSheet,
    failRecordReadingDuring(
      tapButton('fan:colorModes.sources'),
      closeSheet,
      waitForText('fan:sourcesFailed'),
    ),
  ],
  'tool-failure': [
    selectTab('More'),
    failRecordReadingDuring(openTool('Sources'), waitForText('common:taskFailed.title')),
  ],
  'before-crash': [relaunchWithFile, selectTab('Tree'), selectTreeView('family')],
  crash: [failChartRendering, tapButton('tree:zoom.in'), waitForText('common:crash.title')],
  'export-failure': [
    relaunchWithFile,
    selectTab('More'),
    openTool('Export'),
    failDownloads,
    tapButton('export:save'),
    waitForText('export:failures.save'),
  ],
  'tool-progress': [
    relaunchWithFile,
    selectTab('More'),
    suspendTasks,
    openTool('Duplicates'),
    waitForText('duplicates:scanning'),
  ],
};

import { NEWER_SAMPLE_FILE, NOTE_TEXT } from './fixtures';
import { suspendSnackbarTimeouts } from './simulations';
import {
  cancelDialog,
  closeDialog,
  fillField,
  goBack,
  launchApp,
  openFocusPerson,
  openSampleTree,
  openTool,
  pickFile,
  pickPerson,
  selectChoiceAt,
  selectTab,
  tapButton,
  waitForText,
  type SceneGroup,
} from './steps';

const ARTHUR = { name: 'Arthur Ashby' };

export const NOTE_SCENES: SceneGroup = {
  bookmark: [
    openSampleTree,
    openFocusPerson,
    fillField('myNotes:editor.label', NOTE_TEXT),
    tapButton(/^Arthur Ashby/),
    tapButton('people:addBookmark', ARTHUR),
  ],
  'my-notes': [goBack, goBack, selectTab('More'), openTool('MyNotes')],
  'to-do-list': [tapButton('myNotes:share.action')],
  'no-results': [cancelDialog, fillField('myNotes:searchPlaceholder', 'qqq')],
  settings: [goBack, openTool('Settings')],
  'delete-all': [tapButton('settings:deleteAll.title')],
  'carry-over-offer': [
    launchApp,
    pickFile(NEWER_SAMPLE_FILE),
    waitForText('carryOver:offer.decline'),
  ],
  'file-details': [
    tapButton('carryOver:offer.decline'),
    selectTab('More'),
    openTool('FileDetails'),
  ],
  compare: [goBack, openTool('Compare')],
  changes: [tapButton(/\.gdz/)],
  'removed-person': [selectChoiceAt(-1), tapButton(/^Arthur Ashby/)],
  'carry-over': [
    closeDialog,
    goBack,
    goBack,
    openTool('FileDetails'),
    tapButton('carryOver:versions.links'),
  ],
  assignment: [tapButton('carryOver:actions.choose.text'), pickPerson('Walter Ashby')],
  linked: [
    tapButton('carryOver:assign.confirm'),
    tapButton('carryOver:accept'),
    waitForText('carryOver:summary.complete'),
  ],
  'link-removal': [tapButton('carryOver:actions.unlink.label', ARTHUR)],
  exports: [cancelDialog, goBack, goBack, openTool('MyNotes'), tapButton('myNotes:exports.show')],
  'delete-shared': [goBack, openTool('Settings'), tapButton('settings:deleteAnnotations.title')],
  'recents-cleared': [
    cancelDialog,
    suspendSnackbarTimeouts,
    tapButton('settings:clearRecents.title'),
  ],
  'removed-files': [goBack, openTool('MyNotes')],
  'delete-file-notes': [tapButton('myNotes:delete.label')],
};

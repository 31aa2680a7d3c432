import { ADOPTION_FILE } from './fixtures';
import { suspendSnackbarTimeouts } from './simulations';
import {
  closeDialog,
  closeSheet,
  combineSteps,
  fillField,
  goBack,
  keepMenuOpen,
  launchApp,
  openFile,
  openSampleTree,
  openViewSheet,
  pickPerson,
  selectChoiceAt,
  selectMenuItem,
  selectTab,
  selectTreeView,
  tapButton,
  waitForText,
  type SceneGroup,
} from './steps';

const showKey = combineSteps(tapButton('tree:menu.open'), selectMenuItem('tree:menu.key'));
const showPrintPreview = combineSteps(
  tapButton('tree:menu.open'),
  selectMenuItem('tree:menu.print'),
  waitForText('print:paper.title'),
);

export const TREE_SCENES: SceneGroup = {
  family: [openSampleTree],
  'view-sheet': [openViewSheet],
  list: [closeSheet, tapButton('tree:menu.open'), selectMenuItem('tree:menu.list')],
  key: [goBack, showKey],
  search: [closeDialog, tapButton('tree:findPerson')],
  'search-no-results': [
    fillField('people:searchPlaceholder', 'qqq'),
    waitForText('people:noMatches.title'),
  ],
  print: [goBack, showPrintPreview, waitForText('print:preview.onePage')],
  'print-poster': [tapButton('print:paper.poster'), waitForText('print:preview.poster')],
  home: [goBack, selectTab('Home')],
  'person-picker': [tapButton('homePerson:suggestion.action')],
  'home-person': [suspendSnackbarTimeouts, pickPerson('Karin Lind')],
  'long-relationship': [
    launchApp,
    selectTab('Tree'),
    tapButton('tree:findPerson'),
    pickPerson('Herbert Tudge'),
  ],
  menu: [launchApp, selectTab('Tree'), keepMenuOpen('tree:menu.open')],
};

export const TREE_VIEW_SCENES: SceneGroup = {
  fan: [openSampleTree, selectTreeView('fan')],
  'fan-options': [openViewSheet],
  'fan-birthplaces': [
    tapButton('fan:colorModes.birthplace'),
    ...Array.from({ length: 3 }, () => tapButton('tree:options.generations.increase')),
    closeSheet,
  ],
  'line-ends': [tapButton('fan:showLineEnds')],
  'fan-key': [goBack, showKey],
  'fan-print': [closeDialog, showPrintPreview],
  pedigree: [goBack, selectTreeView('pedigree')],
  'pedigree-options': [openViewSheet],
  'pedigree-key': [closeSheet, showKey],
  descendants: [
    closeDialog,
    selectTreeView('descendants'),
    waitForText('lineage:descendants.total'),
  ],
  'descendants-print': [showPrintPreview],
  'father-line': [goBack, selectTreeView('fatherLine'), waitForText('lineage:line.summary.father')],
  'mother-line': [selectTreeView('motherLine'), waitForText('lineage:line.summary.mother')],
};

export const FAMILY_CHART_SCENES: SceneGroup = {
  'other-parents': [openFile(ADOPTION_FILE), tapButton('tree:parentSets.open')],
  adopted: [selectChoiceAt(-1), waitForText('tree:tags.pedigree.adopted')],
  'full-detail': [tapButton('tree:zoom.in')],
  compact: [tapButton('tree:zoom.out'), tapButton('tree:zoom.out')],
};

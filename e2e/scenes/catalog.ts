import { COMPARISON_SCENES } from './comparisonScenes';
import {
  ADOPTION_FILE,
  BLENDED_FAMILY_FILE,
  DAMAGED_FILE,
  DETAILED_FILE,
  LONG_NAME_FILE,
  NEWER_SAMPLE_FILE,
  NON_GEDCOM_FILE,
  ONE_PERSON_FILE,
} from './fixtures';
import { HOME_SCENES } from './homeScenes';
import { MAP_SCENES } from './mapScenes';
import { MEDIA_SCENES } from './mediaScenes';
import { PLACE_SCENES } from './placeScenes';
import {
  deleteStoredFiles,
  failChartRendering,
  failStorageWrites,
  failRecordReading,
  fillField,
  goBack,
  keepMenuOpen,
  launchApp,
  openFile,
  pickFile,
  scrollToHeading,
  selectMenuItem,
  selectTab,
  selectTreeView,
  suspendHashing,
  suspendSnackbarTimeouts,
  suspendTasks,
  tapButton,
  waitForText,
  type PickedFile,
  type Step,
} from './steps';
import { getButton, openSampleTree } from '../support/appActions';

/** Maps each scene's name to the steps that reach it from the previous scene. */
export type SceneGroup = Record<string, Step[]>;

const openFocusPerson = tapButton(/^Open details of/);
const closeDialog = tapButton(/^Close$/);
const writeNote = fillField('Your note', 'Ask Ruth about the letters.');
const openViewSheet = tapButton('Change view');
/** The middle of the backdrop may be behind the sheet. */
const closeSheet: Step = (page) => getButton(page, /^Close$/).tap({ position: { x: 8, y: 8 } });
const openTreeMenu = tapButton('More options');

function selectChoice(name: string): Step {
  return (page) => page.getByRole('radio', { name }).tap();
}

function fillBroaderSearch(query: string): Step {
  return fillField('Names, places, years, notes', query);
}

function pickPerson(name: string) {
  // The screen behind the picker can list the same person.
  const tapRow: Step = (page) =>
    page
      .getByRole('dialog')
      .getByRole('button', { name: new RegExp(`^${name} `) })
      .first()
      .tap();
  return [fillField('Search people', name), tapRow];
}

/** The main screens, by steps that work for any file. */
export function createFileScenes(file: PickedFile): SceneGroup {
  return {
    tree: [openFile(file)],
    pedigree: [selectTreeView('Pedigree')],
    descendants: [selectTreeView('Descendants')],
    fan: [selectTreeView('Fan')],
    person: [openFocusPerson],
    people: [goBack, selectTab('People')],
    surnames: [tapButton('Surnames')],
    timeline: [selectTab('More'), tapButton(/^Timeline/)],
    statistics: [goBack, tapButton(/^Statistics/)],
    places: [goBack, tapButton(/^Places/)],
    sources: [goBack, tapButton(/^Sources/)],
    quality: [goBack, tapButton(/^Data quality/)],
    duplicates: [goBack, tapButton(/^Duplicate finder/)],
    export: [goBack, tapButton(/^Export/)],
    'file-details': [goBack, tapButton(/^File details/)],
    home: [goBack, selectTab('Home')],
  };
}

function selectSection(name: string): Step {
  return (page) => page.getByRole('tab', { name }).tap();
}

export const SCENE_GROUPS: Record<string, SceneGroup> = {
  'no-file': {
    welcome: [launchApp, waitForText('What is a .ged file?')],
    help: [tapButton('How to get yours')],
    tree: [goBack, selectTab('Tree')],
    people: [selectTab('People')],
    tool: [selectTab('More'), tapButton(/^Timeline/)],
    'my-notes': [goBack, tapButton(/^My notes/)],
    settings: [goBack, tapButton(/^Settings/)],
    'restore-failure': [pickFile(NON_GEDCOM_FILE, 'Restore'), waitForText('Nothing was restored')],
    about: [closeDialog, tapButton(/^About/)],
    licenses: [tapButton(/^Open-source/)],
  },
  problems: {
    'import-progress': [launchApp, suspendHashing, pickFile(ONE_PERSON_FILE), waitForText('%')],
    'import-failure': [launchApp, pickFile(NON_GEDCOM_FILE), waitForText('not a GEDCOM file')],
    'encoding-notice': [openFile(DAMAGED_FILE)],
    'file-details': [selectTab('More'), tapButton(/^File details/), tapButton(/^Invalid dates/)],
    'encoding-picker': [tapButton(/^Text encoding/)],
    'save-failure': [
      goBack,
      goBack,
      selectTab('People'),
      failStorageWrites,
      tapButton(/^Bookmark /),
    ],
    'file-unavailable': [deleteStoredFiles, launchApp, waitForText('File unavailable')],
  },
  'task-states': {
    'fan-sources-failure': [
      openSampleTree,
      selectTreeView('Fan'),
      failRecordReading,
      openViewSheet,
      tapButton(/^Sources/),
      closeSheet,
      waitForText('Could not read the sources'),
    ],
    'tool-failure': [selectTab('More'), tapButton(/^Sources/), waitForText('That didn’t work')],
    'before-crash': [
      launchApp,
      waitForText('Today in history'),
      selectTab('Tree'),
      selectTreeView('Family'),
    ],
    crash: [failChartRendering, tapButton('Zoom in'), waitForText('Something went wrong')],
    'tool-progress': [
      launchApp,
      waitForText('Today in history'),
      selectTab('More'),
      suspendTasks,
      tapButton(/^Duplicate finder/),
      waitForText('Comparing names'),
    ],
  },
  tree: {
    family: [openSampleTree],
    'view-sheet': [openViewSheet],
    list: [closeSheet, openTreeMenu, selectMenuItem('Show as a list')],
    key: [goBack, openTreeMenu, selectMenuItem('How to read the tree')],
    print: [closeDialog, openTreeMenu, selectMenuItem('Print or share'), waitForText('1 page')],
    'print-poster': [tapButton('Poster'), waitForText(/ cm$/)],
    fan: [goBack, selectTreeView('Fan')],
    'fan-birthplaces': [
      openViewSheet,
      tapButton('Birthplace'),
      ...Array.from({ length: 3 }, () => tapButton(/^Increase/)),
      closeSheet,
    ],
    'line-ends': [tapButton('a parent to find')],
    'fan-key': [goBack, openTreeMenu, selectMenuItem('How to read the tree')],
    pedigree: [closeDialog, selectTreeView('Pedigree')],
    'pedigree-options': [openViewSheet],
    descendants: [closeSheet, selectTreeView('Descendants'), waitForText('in all')],
    'father-line': [selectTreeView('Father’s line'), waitForText('back to')],
    home: [selectTreeView('Family'), selectTab('Home')],
    'person-picker': [tapButton('Find me in this tree')],
    'home-person': [suspendSnackbarTimeouts, ...pickPerson('Karin Lind')],
    menu: [launchApp, selectTab('Tree'), keepMenuOpen('More options')],
  },
  'family-chart': {
    'other-parents': [openFile(ADOPTION_FILE), tapButton(/^Other parents of/)],
    adopted: [(page) => page.getByRole('radio').last().tap(), waitForText('Adopted')],
    'full-detail': [tapButton('Zoom in')],
    compact: [tapButton('Zoom out'), tapButton('Zoom out')],
  },
  comparison: COMPARISON_SCENES,
  home: HOME_SCENES,
  places: PLACE_SCENES,
  people: {
    all: [openSampleTree, selectTab('People')],
    'no-bookmarks': [tapButton(/^Bookmarked$/)],
    surnames: [tapButton('Show everyone'), tapButton('Surnames')],
    surname: [tapButton(/^Ashby/)],
    search: [goBack, tapButton(/^All$/), fillField('Search people', 'ash')],
    'no-results': [fillField('Search people', 'mary smyth ludlow')],
    'broader-search': [tapButton('Try a broader search')],
    'match-groups': [fillBroaderSearch('mar')],
    'year-range': [fillBroaderSearch('ashby 1850-1900')],
    notes: [fillBroaderSearch('letter')],
    'last-row': [tapButton(/^Broader search$/), fillField('Search people', 'thomas')],
  },
  scope: {
    sheet: [openSampleTree, selectTab('People'), tapButton(/^Showing/)],
    ancestors: [selectChoice('My ancestors'), ...pickPerson('Eleanor Ashby')],
    sort: [tapButton('Sort people')],
    closeness: [selectChoice('Closeness'), tapButton(/^Bookmark /)],
    surname: [tapButton('Surnames'), tapButton(/^Ashby/)],
    picker: [tapButton(/^Showing/), selectChoice('Descendants of')],
    empty: pickPerson('Karin Lind'),
    timeline: [
      goBack,
      selectTab('More'),
      tapButton('Timeline'),
      tapButton(/^Showing/),
      selectChoice('Blood relatives'),
    ],
  },
  person: {
    header: [openSampleTree, openFocusPerson],
    menu: [keepMenuOpen('More options')],
    'life-sheet': [
      launchApp,
      selectTab('Tree'),
      openFocusPerson,
      tapButton('More options'),
      selectMenuItem('Print life sheet'),
      waitForText('Include notes, sources and other facts'),
    ],
    relatives: [goBack, selectSection('Family')],
    sources: [selectSection('Sources')],
    note: [tapButton('Add a note'), writeNote],
    share: [tapButton(/^Share$/)],
    citations: [tapButton('Cancel'), tapButton('Show all citations')],
    'raw-record': [goBack, tapButton('More options'), selectMenuItem('Raw record')],
    evidence: [goBack, tapButton(/^1904 Birth/)],
    'relationship-empty': [goBack, tapButton('Relate to')],
    relationship: [tapButton('Choose the second person'), ...pickPerson('George Barlow')],
    'in-law': [tapButton(/^George Barlow/), ...pickPerson('Herbert Tudge')],
    unrelated: [tapButton(/^Herbert Tudge/), ...pickPerson('Louisa Faure')],
    'fact-versions': [
      goBack,
      goBack,
      tapButton(/^Clara Whitlock/),
      openFocusPerson,
      waitForText('Also recorded as'),
    ],
    'conflicting-facts': [tapButton(/^\d+ Birth/)],
    'disproven-parents': [
      openFile(BLENDED_FAMILY_FILE),
      openFocusPerson,
      scrollToHeading('Parents'),
    ],
    partners: [scrollToHeading('Spouse')],
  },
  details: {
    'shared-event': [openFile(DETAILED_FILE), openFocusPerson, waitForText('Role: Niece')],
    'more-details': [scrollToHeading('Associated people')],
    evidence: [tapButton(/^1920 .*Burial/)],
    'roles-for-others': [
      goBack,
      tapButton(/^Hugh Dale Godfather/),
      waitForText('Roles for other people'),
    ],
  },
  explore: {
    timeline: [openSampleTree, selectTab('More'), tapButton(/^Timeline/)],
    'timeline-filtered': [tapButton(/^Birth$/)],
    'choose-partner': [tapButton(/ & /)],
    statistics: [closeDialog, goBack, tapButton(/^Statistics/)],
    'top-places': [scrollToHeading('Top places')],
    places: [goBack, tapButton(/^Places/)],
    'places-no-results': [fillField('Search places', 'atlantis')],
    place: [fillField('Search places', 'ludlow'), tapButton(/^Ludlow/)],
    sources: [goBack, goBack, tapButton(/^Sources/)],
    source: [tapButton(/citations/)],
    'sources-no-results': [goBack, fillField('Search titles and authors', 'atlantis')],
  },
  tools: {
    export: [openSampleTree, selectTab('More'), tapButton(/^Export/)],
    'export-saved': [tapButton('Save file'), waitForText('Saved as')],
    'export-details': [(page) => page.getByLabel('Include notes, sources and other facts').tap()],
    'export-unhidden': [(page) => page.getByLabel('Hide details of living people').tap()],
    quality: [goBack, tapButton(/^Data quality/)],
    'quality-share': [tapButton('Share the list')],
    duplicates: [tapButton('Cancel'), goBack, tapButton(/^Duplicate finder/)],
    more: [goBack],
    'dismissed-pairs': [
      tapButton(/^Duplicate finder/),
      suspendSnackbarTimeouts,
      tapButton(/^Not a duplicate/),
      tapButton('Dismissed pairs'),
    ],
  },
  notes: {
    bookmark: [
      openSampleTree,
      openFocusPerson,
      writeNote,
      tapButton(/^Arthur Ashby/),
      tapButton(/^Bookmark /),
    ],
    'my-notes': [goBack, goBack, selectTab('More'), tapButton(/^My notes/)],
    'no-results': [fillField('Search names and notes', 'atlantis')],
    settings: [goBack, tapButton(/^Settings/)],
    'delete-all': [tapButton('Delete all app data')],
    'carry-over-offer': [launchApp, pickFile(NEWER_SAMPLE_FILE), waitForText('Not now')],
    'file-details': [tapButton('Not now'), selectTab('More'), tapButton(/^File details/)],
    compare: [tapButton('Compare with another file')],
    changes: [tapButton('Ashby family')],
    'removed-person': [(page) => page.getByRole('radio').last().tap(), tapButton(/^Arthur Ashby/)],
    'carry-over': [closeDialog, goBack, goBack, tapButton('Bring over notes')],
    assignment: [tapButton('Choose a person'), ...pickPerson('Walter Ashby')],
    linked: [tapButton('Yes, same person'), tapButton(/^Bring over$/), waitForText('Nothing left')],
    'link-removal': [tapButton('Remove link of Arthur')],
    exports: [
      tapButton('Cancel'),
      goBack,
      goBack,
      tapButton(/^My notes/),
      tapButton('more export'),
    ],
    'delete-shared': [goBack, tapButton(/^Settings/), tapButton('Delete all bookmarks')],
  },
  map: MAP_SCENES,
  media: MEDIA_SCENES,
  'long-names': {
    ...createFileScenes(LONG_NAME_FILE),
    'today-in-history': [tapButton('See all')],
    photo: [goBack, selectTab('Tree'), openFocusPerson, tapButton('The family emblem')],
  },
  'one-person': createFileScenes(ONE_PERSON_FILE),
};

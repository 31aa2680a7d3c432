import { BLENDED_FAMILY_FILE, DETAILED_FILE, NOTE_TEXT } from './fixtures';
import {
  cancelDialog,
  fillField,
  goBack,
  keepMenuOpen,
  launchApp,
  openFile,
  openFocusPerson,
  openSampleTree,
  pickPerson,
  scrollToHeading,
  selectMenuItem,
  selectSection,
  selectTab,
  tapButton,
  waitForText,
  type SceneGroup,
} from './steps';

const openPersonMenu = tapButton('person:menu.open');

export const PERSON_SCENES: SceneGroup = {
  header: [openSampleTree, openFocusPerson],
  menu: [keepMenuOpen('person:menu.open')],
  'life-sheet': [
    launchApp,
    selectTab('Tree'),
    openFocusPerson,
    openPersonMenu,
    selectMenuItem('person:menu.print'),
    waitForText('print:details.title'),
  ],
  relatives: [goBack, selectSection('person:links.family')],
  sources: [selectSection('person:links.sources')],
  note: [tapButton('person:actions.addNote'), fillField('myNotes:editor.label', NOTE_TEXT)],
  share: [tapButton('person:share.open')],
  citations: [cancelDialog, tapButton('sources:person.citations')],
  'raw-record': [goBack, openPersonMenu, selectMenuItem('sources:rawRecord.title')],
  evidence: [goBack, tapButton('events:types.BIRT')],
  'fact-versions': [
    goBack,
    goBack,
    tapButton(/^Clara Whitlock/),
    openFocusPerson,
    waitForText('events:row.alternative'),
  ],
  'conflicting-facts': [tapButton('events:types.BIRT')],
};

export const PERSON_DETAIL_SCENES: SceneGroup = {
  'shared-event': [
    openFile(DETAILED_FILE),
    openFocusPerson,
    waitForText('sources:person.sharedEventRole'),
  ],
  'more-details': [scrollToHeading('sources:person.associates')],
  evidence: [tapButton(/^1920 /)],
  'roles-for-others': [
    goBack,
    tapButton('sources:roles.godfather'),
    waitForText('sources:person.rolesForOthers'),
  ],
  'disproven-parents': [
    openFile(BLENDED_FAMILY_FILE),
    openFocusPerson,
    scrollToHeading('person:sections.parents'),
  ],
  partners: [scrollToHeading('person:sections.spouse')],
};

export const RELATIONSHIP_SCENES: SceneGroup = {
  empty: [openSampleTree, openFocusPerson, tapButton('person:actions.relate')],
  blood: [tapButton('relationship:pickers.second.choose'), pickPerson('George Barlow')],
  print: [tapButton('print:title'), waitForText('print:paper.title')],
  'in-law': [goBack, tapButton(/^George Barlow/), pickPerson('Herbert Tudge')],
  unrelated: [tapButton(/^Herbert Tudge/), pickPerson('Louisa Faure')],
  'same-person': [
    tapButton(/^Louisa Faure/),
    pickPerson('Eleanor Ashby'),
    waitForText('relationship:samePerson.title'),
  ],
};

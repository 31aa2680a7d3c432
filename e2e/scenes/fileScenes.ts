import { LONG_NAME_FILE, ONE_PERSON_FILE } from './fixtures';
import {
  goBack,
  launchApp,
  openFile,
  openFocusPerson,
  openTool,
  selectTab,
  selectTreeView,
  tapButton,
  waitForText,
  type PickedFile,
  type SceneGroup,
  type Step,
} from './steps';

/** The day of the year of every date in `LONG_NAME_FILE`. */
const setDateToAnniversary: Step = (page) => page.clock.setSystemTime('2026-05-13T12:00');

/** The main screens, by steps that work for any file. */
export function createFileScenes(file: PickedFile): SceneGroup {
  return {
    tree: [openFile(file)],
    pedigree: [selectTreeView('pedigree')],
    descendants: [selectTreeView('descendants')],
    fan: [selectTreeView('fan')],
    person: [openFocusPerson],
    people: [goBack, selectTab('People')],
    surnames: [tapButton('people:views.surnames')],
    timeline: [selectTab('More'), openTool('Timeline')],
    statistics: [goBack, openTool('Statistics')],
    map: [goBack, openTool('Map')],
    places: [goBack, openTool('Places')],
    media: [goBack, openTool('Media')],
    sources: [goBack, openTool('Sources')],
    'to-find': [goBack, openTool('ToFind')],
    quality: [goBack, openTool('Quality')],
    duplicates: [goBack, openTool('Duplicates')],
    export: [goBack, openTool('Export')],
    'file-details': [goBack, openTool('FileDetails')],
    home: [goBack, selectTab('Home')],
  };
}

export const LONG_NAME_SCENES: SceneGroup = {
  ...createFileScenes(LONG_NAME_FILE),
  'home-anniversaries': [setDateToAnniversary, launchApp, waitForText('today:seeAll')],
  'today-in-history': [tapButton('today:seeAll')],
  photo: [goBack, selectTab('Tree'), openFocusPerson, tapButton(/^The family emblem/)],
};

export const ONE_PERSON_SCENES = createFileScenes(ONE_PERSON_FILE);

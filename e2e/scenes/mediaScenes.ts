import {
  INCOMPLETE_FILE,
  NEWER_EXPORT_FILE,
  REMOTE_FILE,
  UNDECODABLE_PHOTO_FILE,
} from './fixtures';
import { suspendFileReads } from './simulations';
import {
  combineSteps,
  fillField,
  goBack,
  openFile,
  openSampleTree,
  openTool,
  pickFile,
  scrollToHeading,
  selectTab,
  tapButton,
  waitForText,
  type SceneGroup,
} from './steps';

const openMediaScreen = combineSteps(selectTab('More'), openTool('Media'));

export const MEDIA_SCENES: SceneGroup = {
  incomplete: [openFile(INCOMPLETE_FILE), openMediaScreen, waitForText('photos:status.seeMissing')],
  missing: [tapButton('photos:status.seeMissing')],
  steps: [tapButton('photos:missing.showSteps')],
  'earlier-export': [
    openFile(NEWER_EXPORT_FILE),
    openMediaScreen,
    waitForText('photos:actions.keepEarlier'),
  ],
  notice: [goBack, selectTab('Home')],
  importing: [
    openMediaScreen,
    suspendFileReads,
    pickFile(UNDECODABLE_PHOTO_FILE, 'photos:actions.addFiles'),
    waitForText('common:actions.cancel'),
  ],
  remote: [openFile(REMOTE_FILE), openMediaScreen],
  grid: [openSampleTree, openMediaScreen, waitForText(/Family Bible/)],
  viewer: [tapButton(/Marriage, 1900/)],
  document: [goBack, tapButton('photos:kinds.document'), tapButton(/Will of John Ashby/)],
  person: [tapButton(/^John Ashby$/), scrollToHeading('photos:title')],
  gallery: [tapButton('photos:openGallery')],
  citation: [goBack, tapButton(/Clun parish registers/)],
  'no-results': [
    goBack,
    goBack,
    tapButton('common:actions.search'),
    fillField('photos:search.placeholder', 'qqq'),
  ],
};

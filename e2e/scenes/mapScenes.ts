import { UNKNOWN_PLACE_FILE } from './fixtures';
import {
  goBack,
  openFile,
  openSampleTree,
  openTool,
  selectTab,
  tapButton,
  waitForText,
  type SceneGroup,
  type Step,
} from './steps';

const waitForPins: Step = (page) =>
  page.getByTestId('map-pin').filter({ visible: true }).first().waitFor();
const tapLargestPin: Step = async (page) => {
  const box = await page.getByTestId('map-pin').first().boundingBox();
  if (box) await page.touchscreen.tap(box.x + box.width / 2, box.y + box.height / 2);
};
/** The first button of a sheet is its backdrop. */
const tapFirstSheetRow: Step = (page) => page.getByRole('dialog').getByRole('button').nth(1).tap();

export const MAP_SCENES: SceneGroup = {
  overview: [openSampleTree, selectTab('More'), openTool('Map'), waitForPins],
  moves: [tapButton('map:moves.title'), waitForText('map:moves.count')],
  'move-list': [tapButton('map:showList')],
  'place-list': [tapButton('map:moves.title'), waitForText(/Ludlow/)],
  'earlier-years': [tapButton('map:showMap'), (page) => page.getByRole('slider').tap()],
  cluster: [tapLargestPin, (page) => page.getByRole('dialog').waitFor()],
  place: [tapFirstSheetRow],
  'event-filter': [goBack, tapButton('map:categories.all')],
  'no-locations': [
    openFile(UNKNOWN_PLACE_FILE),
    selectTab('More'),
    openTool('Map'),
    waitForText('map:noLocations.title'),
  ],
  'unplaced-places': [tapButton('map:noLocations.action')],
  'unplaced-place': [tapButton(/^Qqq/), waitForText('placeLocation:unknownExplanation')],
};

import { suspendSnackbarTimeouts } from './simulations';
import {
  cancelDialog,
  closeDialog,
  fillField,
  goBack,
  openSampleTree,
  openTool,
  selectTab,
  tapButton,
  toggleSwitch,
  waitForText,
  type SceneGroup,
} from './steps';

export const EXPLORE_SCENES: SceneGroup = {
  timeline: [openSampleTree, selectTab('More'), openTool('Timeline')],
  'timeline-filtered': [tapButton('timeline:categories.birth')],
  'choose-partner': [tapButton('events:couple')],
  'timeline-no-results': [
    closeDialog,
    tapButton('timeline:categories.marriage'),
    tapButton('timeline:categories.death'),
    tapButton('timeline:categories.other'),
  ],
  statistics: [goBack, openTool('Statistics')],
  sources: [goBack, openTool('Sources')],
  source: [tapButton(/^Clun parish registers/)],
  'sources-no-results': [goBack, fillField('sources:list.searchPlaceholder', 'qqq')],
};

export const TOOL_SCENES: SceneGroup = {
  export: [openSampleTree, selectTab('More'), openTool('Export')],
  'export-saved': [tapButton('export:save'), waitForText('export:saved')],
  'export-details': [toggleSwitch('export:details.title')],
  'export-unhidden': [toggleSwitch('export:privacy.title')],
  quality: [goBack, openTool('Quality')],
  'quality-share': [tapButton('quality:share.action')],
  duplicates: [cancelDialog, goBack, openTool('Duplicates')],
  more: [goBack],
  'duplicate-dismissed': [
    openTool('Duplicates'),
    suspendSnackbarTimeouts,
    tapButton('duplicates:dismiss'),
  ],
  'dismissed-pairs': [tapButton('duplicates:dismissed.title')],
  'no-dismissed-pairs': [
    tapButton('duplicates:dismissed.restore'),
    waitForText('duplicates:dismissed.emptyTitle'),
  ],
};

import { COMPARISON_SCENES } from './comparisonScenes';
import { LONG_NAME_SCENES, ONE_PERSON_SCENES } from './fileScenes';
import { HOME_SCENES, NO_FILE_SCENES } from './homeScenes';
import { MAP_SCENES } from './mapScenes';
import { MEDIA_SCENES } from './mediaScenes';
import { NOTE_SCENES } from './noteScenes';
import { PEOPLE_SCENES, SCOPE_SCENES } from './peopleScenes';
import { PERSON_DETAIL_SCENES, PERSON_SCENES, RELATIONSHIP_SCENES } from './personScenes';
import { PLACE_SCENES } from './placeScenes';
import { FILE_PROBLEM_SCENES, TASK_STATE_SCENES } from './problemScenes';
import type { SceneGroup } from './steps';
import { EXPLORE_SCENES, TOOL_SCENES } from './toolScenes';
import { FAMILY_CHART_SCENES, TREE_SCENES, TREE_VIEW_SCENES } from './treeScenes';

/** Each group starts with empty storage. */
export const SCENE_GROUPS: Record<string, SceneGroup> = {
  'no-file': NO_FILE_SCENES,
  problems: FILE_PROBLEM_SCENES,
  'task-states': TASK_STATE_SCENES,
  home: HOME_SCENES,
  tree: TREE_SCENES,
  'tree-views': TREE_VIEW_SCENES,
  'family-chart': FAMILY_CHART_SCENES,
  people: PEOPLE_SCENES,
  scope: SCOPE_SCENES,
  person: PERSON_SCENES,
  details: PERSON_DETAIL_SCENES,
  relationship: RELATIONSHIP_SCENES,
  explore: EXPLORE_SCENES,
  places: PLACE_SCENES,
  map: MAP_SCENES,
  media: MEDIA_SCENES,
  tools: TOOL_SCENES,
  comparison: COMPARISON_SCENES,
  notes: NOTE_SCENES,
  'long-names': LONG_NAME_SCENES,
  'one-person': ONE_PERSON_SCENES,
};

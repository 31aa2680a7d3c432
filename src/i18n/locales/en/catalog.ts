import about from './about.json';
import carryOver from './carryOver.json';
import changes from './changes.json';
import common from './common.json';
import dates from './dates.json';
import duplicates from './duplicates.json';
import events from './events.json';
import exportTexts from './export.json';
import fan from './fan.json';
import fileDetails from './fileDetails.json';
import fileImport from './fileImport.json';
import home from './home.json';
import homePerson from './homePerson.json';
import lineage from './lineage.json';
import map from './map.json';
import more from './more.json';
import myNotes from './myNotes.json';
import people from './people.json';
import person from './person.json';
import photos from './photos.json';
import placeLocation from './placeLocation.json';
import places from './places.json';
import print from './print.json';
import quality from './quality.json';
import relationship from './relationship.json';
import settings from './settings.json';
import share from './share.json';
import sources from './sources.json';
import statistics from './statistics.json';
import storage from './storage.json';
import timeline from './timeline.json';
import today from './today.json';
import toFind from './toFind.json';
import tree from './tree.json';

export const catalog = {
  about,
  carryOver,
  changes,
  common,
  dates,
  duplicates,
  events,
  export: exportTexts,
  fan,
  fileDetails,
  fileImport,
  home,
  homePerson,
  lineage,
  map,
  more,
  myNotes,
  people,
  person,
  photos,
  placeLocation,
  places,
  print,
  quality,
  relationship,
  settings,
  share,
  sources,
  statistics,
  storage,
  timeline,
  today,
  toFind,
  tree,
};

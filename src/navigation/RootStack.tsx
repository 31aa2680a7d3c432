import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AboutScreen } from '@/screens/about/AboutScreen';
import { LicensesScreen } from '@/screens/about/LicensesScreen';
import { CarryOverScreen } from '@/screens/carryOver/CarryOverScreen';
import { ComingUpScreen } from '@/screens/comingUp/ComingUpScreen';
import { CompareScreen } from '@/screens/compare/CompareScreen';
import { ComparisonScreen } from '@/screens/compare/ComparisonScreen';
import { DismissedDuplicatesScreen } from '@/screens/duplicates/DismissedDuplicatesScreen';
import { DuplicatesScreen } from '@/screens/duplicates/DuplicatesScreen';
import { EvidenceScreen } from '@/screens/evidence/EvidenceScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { FileDetailsScreen } from '@/screens/fileDetails/FileDetailsScreen';
import { GalleryScreen } from '@/screens/gallery/GalleryScreen';
import { MediaScreen } from '@/screens/gallery/MediaScreen';
import { MissingMediaScreen } from '@/screens/gallery/MissingMediaScreen';
import { GedcomHelpScreen } from '@/screens/gedcomHelp/GedcomHelpScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { MyNotesScreen } from '@/screens/myNotes/MyNotesScreen';
import { PersonScreen } from '@/screens/person/PersonScreen';
import { PlaceLocationScreen } from '@/screens/placeLocation/PlaceLocationScreen';
import { UnplacedPlacesScreen } from '@/screens/placeLocation/UnplacedPlacesScreen';
import { PlaceScreen } from '@/screens/places/PlaceScreen';
import { PlacesScreen } from '@/screens/places/PlacesScreen';
import { QualityScreen } from '@/screens/quality/QualityScreen';
import { RawRecordScreen } from '@/screens/rawRecord/RawRecordScreen';
import { RelationshipScreen } from '@/screens/relationship/RelationshipScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { SourceScreen } from '@/screens/sources/SourceScreen';
import { SourcesScreen } from '@/screens/sources/SourcesScreen';
import { StatisticsScreen } from '@/screens/statistics/StatisticsScreen';
import { SurnameScreen } from '@/screens/surname/SurnameScreen';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';
import { TodayInHistoryScreen } from '@/screens/todayInHistory/TodayInHistoryScreen';
import { ToFindScreen } from '@/screens/toFind/ToFindScreen';

import { createSplitStackNavigator } from './createSplitStackNavigator';
import { refinePush } from './refinePush';
import { renderScreenLayout } from './renderScreenLayout';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createSplitStackNavigator<RootStackParamList>();

/** From iOS 26 a swipe anywhere goes back, which would compete with a histogram or a map. */
const NO_FULL_SCREEN_GESTURE = { fullScreenGestureEnabled: false };

export function RootStack(): ReactNode {
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation }}
      screenLayout={renderScreenLayout}
      UNSTABLE_router={refinePush}
    >
      {/* A remount would reset the state of the tab navigator. */}
      <Stack.Screen name="Tabs" component={TabNavigator} layout={({ children }) => children} />
      <Stack.Screen name="GedcomHelp" component={GedcomHelpScreen} />
      <Stack.Screen name="TodayInHistory" component={TodayInHistoryScreen} />
      <Stack.Screen name="ComingUp" component={ComingUpScreen} />
      <Stack.Screen name="Person" component={PersonScreen} />
      <Stack.Screen name="Surname" component={SurnameScreen} />
      <Stack.Screen name="Evidence" component={EvidenceScreen} />
      <Stack.Screen name="RawRecord" component={RawRecordScreen} />
      <Stack.Screen name="Gallery" component={GalleryScreen} />
      <Stack.Screen name="Media" component={MediaScreen} />
      <Stack.Screen name="MissingMedia" component={MissingMediaScreen} />
      <Stack.Screen name="Timeline" component={TimelineScreen} options={NO_FULL_SCREEN_GESTURE} />
      <Stack.Screen name="Map" component={MapScreen} options={NO_FULL_SCREEN_GESTURE} />
      <Stack.Screen name="Statistics" component={StatisticsScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="Place" component={PlaceScreen} />
      <Stack.Screen name="PlaceLocation" component={PlaceLocationScreen} />
      <Stack.Screen name="UnplacedPlaces" component={UnplacedPlacesScreen} />
      <Stack.Screen name="Sources" component={SourcesScreen} />
      <Stack.Screen name="Source" component={SourceScreen} />
      <Stack.Screen name="Relationship" component={RelationshipScreen} />
      <Stack.Screen name="ToFind" component={ToFindScreen} />
      <Stack.Screen name="Quality" component={QualityScreen} />
      <Stack.Screen name="Duplicates" component={DuplicatesScreen} />
      <Stack.Screen name="DismissedDuplicates" component={DismissedDuplicatesScreen} />
      <Stack.Screen name="Export" component={ExportScreen} />
      <Stack.Screen name="FileDetails" component={FileDetailsScreen} />
      <Stack.Screen name="MyNotes" component={MyNotesScreen} />
      <Stack.Screen name="CarryOver" component={CarryOverScreen} />
      <Stack.Screen name="Compare" component={CompareScreen} />
      <Stack.Screen name="Comparison" component={ComparisonScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="Licenses" component={LicensesScreen} />
    </Stack.Navigator>
  );
}

import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { Point } from '@/domain/model/geometry';
import type { PeopleSearch } from '@/hooks/usePeopleFilter';
import type { ComparedFile } from '@/stores/comparison/compareWithFile';

export type TabParamList = {
  Home: undefined;
  Tree: undefined;
  People: undefined;
  More: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  GedcomHelp: undefined;
  TodayInHistory: undefined;
  ComingUp: undefined;
  Person: { xref: string };
  /** An empty `surname` selects the people without one. */
  Surname: { surname: string; scope?: PersonScope; search?: PeopleSearch };
  /** The evidence for one event (see `getEventId`), or a person's citations (see `getSourceKey`). */
  Evidence: { xref: string; eventId?: string; sourceKey?: string };
  RawRecord: { xref: string };
  Gallery: { xref: string };
  Media: undefined;
  MissingMedia: undefined;
  Timeline: undefined;
  Statistics: undefined;
  /** The map opens on `points`, in map units, or else on all places. */
  Map: { points?: readonly Point[]; scope?: PersonScope } | undefined;
  Places: undefined;
  /** `name` is a PLAC value, or the trailing part of one. */
  Place: { name: string; initialView?: 'events' | 'places'; scope?: PersonScope };
  /** `placeName` is a `Place.fullName`. */
  PlaceLocation: { placeName: string };
  UnplacedPlaces: undefined;
  Sources: undefined;
  Source: { xref: string };
  Relationship: { firstXref?: string; secondXref?: string } | undefined;
  ToFind: undefined;
  Quality: undefined;
  Duplicates: undefined;
  DismissedDuplicates: undefined;
  Export: { rootXref?: string } | undefined;
  FileDetails: undefined;
  MyNotes: undefined;
  CarryOver: undefined;
  Compare: undefined;
  Comparison: { file: ComparedFile };
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

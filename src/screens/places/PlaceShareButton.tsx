import type { ReactNode } from 'react';

import { isBurial } from '@/domain/analysis/places/cemeteries';

import { createBurialDocument } from './createBurialDocument';
import type { PlaceViewProps } from './PlaceViewContent';
import { ShareListButton } from '../shareList/ShareListButton';
import { ShareToFindButton } from '../toFind/ShareToFindButton';

/** Shares the list of the selected tab, if that tab has one. */
export function PlaceShareButton({ tree, overview, scope, view }: PlaceViewProps): ReactNode {
  const { place, people, groups } = overview;
  if (view === 'toFind' && people.length > 0) {
    return <ShareToFindButton tree={tree} group={overview} scope={scope} place={place} />;
  }
  if (view === 'burials' && groups.some(([event]) => isBurial(event))) {
    return (
      <ShareListButton
        tree={tree}
        createDocument={() => createBurialDocument(tree, place, scope)}
      />
    );
  }
  return null;
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/SwitchRow';
import type { Place } from '@/domain/analysis/places/placeIndex';
import type { PersonScope } from '@/domain/analysis/scope/PersonScope';
import type { FamilyTree } from '@/domain/model/FamilyTree';

import { createToFindDocument } from './createToFindDocument';
import { useToFindRequest, type ToFindGroup } from './useToFindRequest';
import { ShareListButton } from '../shareList/ShareListButton';

interface ShareToFindButtonProps {
  readonly tree: FamilyTree;
  readonly group: ToFindGroup;
  readonly scope: PersonScope;
  readonly place?: Place;
}

export function ShareToFindButton({
  tree,
  group,
  scope,
  place,
}: ShareToFindButtonProps): ReactNode {
  const { t } = useTranslation('toFind');
  const request = useToFindRequest(tree, group);
  const [includesNotes, setIncludesNotes] = useState(false);
  return (
    <ShareListButton
      tree={tree}
      createDocument={() => createToFindDocument(request, { scope, place, includesNotes })}
      onOpen={() => setIncludesNotes(false)}
    >
      {request.noteTextsByXref.size > 0 && (
        <SwitchRow
          title={t('includeNotes.title')}
          subtitle={t('includeNotes.subtitle')}
          value={includesNotes}
          onChange={setIncludesNotes}
        />
      )}
    </ShareListButton>
  );
}

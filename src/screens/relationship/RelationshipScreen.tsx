import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NoFileState } from '@/components/file/RequireFile';
import { PersonPickerModal } from '@/components/people/PersonPickerModal';
import { Screen } from '@/components/Screen';
import { ScreenScrollView } from '@/components/ScreenScrollView';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { useHomePerson } from '@/hooks/useHomePerson';
import type { RootScreenProps, RootStackParamList } from '@/navigation/routes';
import { useOpenFileStore } from '@/stores/StoresContext';

import { PersonPairCard, type PersonPair, type Position } from './PersonPairCard';
import { PrintRelationshipButton } from './PrintRelationshipButton';
import { RelationshipResultView } from './RelationshipResultView';
import { useRelationshipSearch } from './useRelationshipSearch';

type RouteParams = RootStackParamList['Relationship'];

export function RelationshipScreen({ route }: RootScreenProps<'Relationship'>): ReactNode {
  const { t } = useTranslation('relationship');
  const openFile = useOpenFileStore((state) => state.openFile);
  return openFile ? (
    <RelationshipCalculator key={openFile.openId} tree={openFile.tree} params={route.params} />
  ) : (
    <Screen title={t('title')}>
      <NoFileState />
    </Screen>
  );
}

interface RelationshipCalculatorProps {
  readonly tree: FamilyTree;
  readonly params: RouteParams;
}

function RelationshipCalculator({ tree, params }: RelationshipCalculatorProps): ReactNode {
  const { t } = useTranslation('relationship');
  const homePerson = useHomePerson();
  const [pair, setPair] = useState(() => getInitialPair(tree, params, homePerson));
  const [pickerPosition, setPickerPosition] = useState<Position | null>(null);
  const searchTask = useRelationshipSearch(pair);

  return (
    <Screen
      title={t('title')}
      actions={
        searchTask.selectedRelationship && (
          <PrintRelationshipButton relationship={searchTask.selectedRelationship} />
        )
      }
    >
      <ScreenScrollView>
        <PersonPairCard
          pair={pair}
          onChoose={setPickerPosition}
          onSwap={() => setPair({ first: pair.second, second: pair.first })}
        />
        <RelationshipResultView pair={pair} search={searchTask} onChoose={setPickerPosition} />
      </ScreenScrollView>
      {pickerPosition && (
        <PersonPickerModal
          tree={tree}
          title={t(`pickers.${pickerPosition}.choose`)}
          onSelect={(person) => {
            setPair({ ...pair, [pickerPosition]: person });
            setPickerPosition(null);
          }}
          onDismiss={() => setPickerPosition(null)}
        />
      )}
    </Screen>
  );
}

/** The home person takes the first position unless `params` fills it. */
function getInitialPair(
  tree: FamilyTree,
  params: RouteParams,
  homePerson: Person | null,
): PersonPair {
  return {
    first: tree.peopleByXref.get(params?.firstXref ?? '') ?? homePerson,
    second: tree.peopleByXref.get(params?.secondXref ?? '') ?? null,
  };
}

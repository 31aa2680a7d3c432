import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { RequirePerson } from '@/components/file/RequirePerson';
import { Screen } from '@/components/Screen';
import type { FamilyTree } from '@/domain/model/FamilyTree';
import type { Person } from '@/domain/model/records';
import { usePersonMedia } from '@/hooks/useMedia';
import { formatPersonName } from '@/i18n/format/formatText';
import type { RootScreenProps } from '@/navigation/routes';

import { MediaGrid } from './MediaGrid';

/** The photos and documents of one person. */
export function GalleryScreen({ route }: RootScreenProps<'Gallery'>): ReactNode {
  const { t } = useTranslation('photos');
  return (
    <Screen title={t('title')}>
      <RequirePerson xref={route.params.xref}>
        {(person, { tree }) => <Gallery tree={tree} person={person} />}
      </RequirePerson>
    </Screen>
  );
}

interface GalleryProps {
  readonly tree: FamilyTree;
  readonly person: Person;
}

function Gallery({ tree, person }: GalleryProps): ReactNode {
  const items = usePersonMedia(person);
  const header = (
    <AppText variant="title" numberOfLines={3}>
      {formatPersonName(person)}
    </AppText>
  );
  return <MediaGrid tree={tree} items={items} header={header} />;
}

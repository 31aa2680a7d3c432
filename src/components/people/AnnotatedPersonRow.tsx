import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Person } from '@/domain/model/records';
import {
  formatFingerprintLifeSpan,
  formatFingerprintRelatives,
} from '@/i18n/format/formatAnnotations';
import { formatPersonName, joinDetails } from '@/i18n/format/formatText';
import type { AnnotatedPerson } from '@/storage/schemas';
import { getNoteText, isFlagSet } from '@/stores/annotations/annotatedPerson';
import { CARD_PADDING } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { AppText } from '../AppText';
import { Avatar } from './Avatar';
import { PersonAvatar } from './PersonAvatar';
import { HighlightedText } from '../HighlightedText';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';

interface AnnotatedPersonRowProps {
  readonly person: AnnotatedPerson;
  /** The same person in the open file, whose portrait is then shown. */
  readonly linkedPerson?: Person;
  /** The folded words to highlight. */
  readonly words?: readonly string[];
  /** Without it, relatives are named only for a person who has no dates. */
  readonly showsRelatives?: boolean;
  /** Ends the subtitle. */
  readonly remark?: string;
  readonly onPress?: () => void;
}

/** A person with the user's note and marks, drawn from the fingerprint so that no file is needed. */
export function AnnotatedPersonRow({
  person,
  linkedPerson,
  words = [],
  showsRelatives = false,
  remark,
  onPress,
}: AnnotatedPersonRowProps): ReactNode {
  const { t } = useTranslation('myNotes');
  const borderColor = usePalette().gold;
  const { fingerprint } = person;
  const noteText = getNoteText(person);
  const lifeSpan = formatFingerprintLifeSpan(fingerprint);
  const relatives = showsRelatives || !lifeSpan ? formatFingerprintRelatives(fingerprint) : null;
  return (
    <View>
      <ListRow
        leading={
          linkedPerson ? <PersonAvatar person={linkedPerson} /> : <Avatar person={fingerprint} />
        }
        title={<HighlightedText text={formatPersonName(fingerprint)} words={words} />}
        subtitle={joinDetails([lifeSpan, relatives, remark])}
        trailing={
          <>
            {isFlagSet(person.home) && <LabeledIcon name="home" label={t('homePerson')} />}
            {isFlagSet(person.bookmark) && <LabeledIcon name="star" label={t('bookmarked')} />}
          </>
        }
        onPress={onPress}
      />
      {noteText !== '' && (
        <View style={[styles.note, { borderColor }]}>
          {/* The italic font has no bold weight for a highlighted match. */}
          <AppText
            variant={words.length > 0 ? 'body' : 'quote'}
            color="onSurfaceVariant"
            selectable
          >
            <HighlightedText text={noteText} words={words} />
          </AppText>
        </View>
      )}
    </View>
  );
}

function LabeledIcon({
  name,
  label,
}: {
  readonly name: IconName;
  readonly label: string;
}): ReactNode {
  return (
    <View accessible role="img" aria-label={label}>
      <Icon name={name} size={18} />
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    marginHorizontal: CARD_PADDING,
    marginTop: 2,
    marginBottom: CARD_PADDING,
    borderLeftWidth: 2,
    paddingLeft: 12,
  },
});

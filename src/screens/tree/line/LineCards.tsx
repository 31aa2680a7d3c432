import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { PersonRow } from '@/components/people/PersonRow';
import type { AncestralLine, LineStep } from '@/domain/analysis/lineage/traceLine';
import { useOpenPerson } from '@/hooks/useAppNavigation';
import { getLinkStyle, NODE_RADIUS } from '@/theme/chartStyles';
import { CARD_PADDING, MAX_CONTROL_FONT_SCALE } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { formatLifeEvents, formatLineEnd, formatStepRole } from './formatLine';
import { NodeBox } from '../canvas/NodeBox';
import { EmptyBox } from '../EmptyBox';
import { OtherParentsButton } from '../OtherParentsButton';

const ROW_PADDING = 12;
/** The link runs down its middle, below the centre of a row's avatar. */
const LINK_SIZE = { width: 64, height: 36 };

export function LineStepCard({ step }: { readonly step: LineStep }): ReactNode {
  const openPerson = useOpenPerson();
  const { person, generation, linkPedigree } = step;
  return (
    <>
      {generation > 0 && (
        <LineLink label={formatStepRole(step)} isBirth={linkPedigree === 'birth'} />
      )}
      <View>
        <NodeBox
          sex={person.sex}
          resolution={1}
          isFocus={generation === 0}
          isPressed={false}
          direction="right"
        />
        <PersonRow
          person={person}
          subtitle=""
          hasRole
          hasChevron={false}
          subtitleColor="onSurfaceVariant"
          detail={formatLifeEvents(person).join('\n')}
          onPress={() => openPerson(person)}
          style={styles.row}
        />
        <OtherParentsButton person={person} />
      </View>
    </>
  );
}

export function LineEndCard({ line }: { readonly line: AncestralLine }): ReactNode {
  const { title, message } = formatLineEnd(line);
  return (
    <>
      <LineLink isBirth />
      <EmptyBox style={styles.end}>
        <AppText variant="rowTitle">{title}</AppText>
        <AppText variant="caption">{message}</AppText>
      </EmptyBox>
    </>
  );
}

interface LineLinkProps {
  readonly label?: string;
  readonly isBirth: boolean;
}

function LineLink({ label, isBirth }: LineLinkProps): ReactNode {
  const linkStyle = getLinkStyle(isBirth ? 'birth' : 'nonBirth', usePalette());
  return (
    <View style={styles.link}>
      <Svg aria-hidden {...LINK_SIZE}>
        <Path d={`M${LINK_SIZE.width / 2},0V${LINK_SIZE.height}`} {...linkStyle} />
      </Svg>
      {label !== undefined && (
        <AppText
          variant="sectionTitle"
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          style={styles.linkLabel}
        >
          {label}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: ROW_PADDING, borderRadius: NODE_RADIUS },
  end: { gap: 2, padding: CARD_PADDING },
  link: { flexDirection: 'row', alignItems: 'flex-end' },
  linkLabel: { flex: 1, paddingBottom: 5 },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Section } from '@/components/Section';
import {
  isBloodRelationship,
  isLineal,
  type Relationship,
} from '@/domain/analysis/relationship/Relationship';
import { createRoundedPath } from '@/domain/layout/createRoundedPath';
import { layOutRelationshipPath } from '@/domain/layout/relationshipPath/layOutRelationshipPath';
import type { PathLink } from '@/domain/layout/relationshipPath/RelationshipPath';
import { enclosePoints, expandBounds, getSize } from '@/domain/model/geometry';
import { getLinkStyle } from '@/theme/chartStyles';
import { SCREEN_MARGIN } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { estimateNodeHeight, PathNodeView } from './PathNodeView';

const MAX_DIAGRAM_WIDTH = 480;
const STROKE_MARGIN = 2;

interface PathDiagramProps {
  readonly relationship: Relationship;
}

export function PathDiagram({ relationship }: PathDiagramProps): ReactNode {
  const { t } = useTranslation('relationship');
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const maxWidth = Math.min(windowWidth - 2 * SCREEN_MARGIN, MAX_DIAGRAM_WIDTH);
  // The labels and widths of the nodes do not depend on their height.
  const nodeHeight = estimateNodeHeight(
    layOutRelationshipPath(relationship, maxWidth).nodes,
    fontScale,
  );
  const { width, height, nodes, links } = layOutRelationshipPath(
    relationship,
    maxWidth,
    nodeHeight,
  );

  function formatTitle(): string {
    if (!isBloodRelationship(relationship)) return t('path.connection');
    if (isLineal(relationship)) return t('path.directLine');
    return t('path.commonAncestors', { count: relationship.commonAncestors.length });
  }

  return (
    <Section title={formatTitle()}>
      <View style={[styles.diagram, { width, height }]}>
        {links.map((link, index) => (
          <PathLinkView key={index} link={link} />
        ))}
        {nodes.map((node) => (
          <PathNodeView key={node.person?.xref ?? ''} node={node} />
        ))}
      </View>
    </Section>
  );
}

/** Android allocates a bitmap for each `Svg`, so there is a small one for each link. */
function PathLinkView({ link }: { readonly link: PathLink }): ReactNode {
  const palette = usePalette();
  const bounds = expandBounds(enclosePoints(link.points), STROKE_MARGIN);
  const { left, top } = bounds;
  const { width, height } = getSize(bounds);
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${left} ${top} ${width} ${height}`}
      style={[styles.link, { left, top }]}
    >
      <Path d={createRoundedPath(link.points)} {...getLinkStyle(link.kind, palette)} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  diagram: { alignSelf: 'center', marginTop: 4 },
  link: { position: 'absolute' },
});

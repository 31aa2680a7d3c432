import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { CARD_PADDING, CARD_RADIUS } from '@/theme/metrics';
import { usePalette } from '@/theme/themes';

import { Divider } from './Divider';

/** A padded surface for free-form content. */
export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  return <CardSurface style={[styles.top, styles.bottom, styles.padded, style]} {...viewProps} />;
}

/** A card of rows, with a divider between each two children. */
export function RowGroup({ children, style, ...viewProps }: ViewProps): ReactNode {
  return (
    <CardSurface style={[styles.top, styles.bottom, style]} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider inset={CARD_PADDING} />}
          {row}
        </Fragment>
      ))}
    </CardSurface>
  );
}

interface CardSegmentProps extends ViewProps {
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly hasDivider?: boolean;
}

/** One row of a virtualised list. Consecutive segments look like a `RowGroup`. */
export function CardSegment({
  isFirst,
  isLast,
  hasDivider = true,
  children,
  style,
  ...viewProps
}: CardSegmentProps): ReactNode {
  return (
    <CardSurface
      style={[isFirst && styles.top, isLast ? styles.bottom : styles.overlapping, style]}
      {...viewProps}
    >
      {children}
      {hasDivider && !isLast && <Divider inset={CARD_PADDING} />}
    </CardSurface>
  );
}

function CardSurface({ style, ...viewProps }: ViewProps): ReactNode {
  const palette = usePalette();
  const colors = { backgroundColor: palette.surface, borderColor: palette.surfaceBorder };
  return <View style={[styles.surface, colors, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  surface: { borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  top: { borderTopWidth: 1, borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  bottom: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  // FlashList positions rows only to within a point, which would leave gaps in the card.
  overlapping: { paddingBottom: 1, marginBottom: -1 },
  padded: { padding: CARD_PADDING },
});

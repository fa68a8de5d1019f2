import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '../../constants/theme';
import { createStylesHook } from '../../hooks/useTheme';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...viewProps} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { readonly children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

type CardSegmentProps = ViewProps & { readonly isFirst: boolean; readonly isLast: boolean };

/** One row of a RowGroup, for virtualised lists, whose rows have no common parent. */
export function CardSegment({
  isFirst,
  isLast,
  style,
  ...viewProps
}: CardSegmentProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, isFirst && styles.firstSegment, isLast && styles.lastSegment, style]}
      {...viewProps}
    />
  );
}

const useStyles = createStylesHook((colors) => {
  const surface = {
    backgroundColor: colors.surface,
    borderColor: colors.divider,
    borderWidth: 1,
    overflow: 'hidden',
  } as const;
  return {
    card: { ...surface, borderRadius: RADIUS.card },
    padded: { padding: SPACING.lg, gap: SPACING.md },
    divider: { height: 1, backgroundColor: colors.divider },
    segment: { ...surface, borderBottomWidth: 0 },
    firstSegment: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    lastSegment: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
  };
});

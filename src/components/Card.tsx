import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/theme';
import { radius, shadows, spacing } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  /** Adds the body padding and a gap between children. */
  isPadded?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, isPadded, onPress, style }: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, isPadded && styles.padded, style];
  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualized list that looks like a `RowGroup`. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.item, isFirst && styles.firstItem, isLast && styles.lastItem]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    boxShadow: shadows.low,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.sm },
  divider: { height: 1, backgroundColor: colors.divider },
  item: { backgroundColor: colors.surface },
  firstItem: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  lastItem: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));

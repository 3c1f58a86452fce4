import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  /** Adds the screen's side margins. */
  hasGutter?: boolean;
}

/** Lays its children out in a column. */
export function Stack({
  gap = 'md',
  isFlexible,
  hasGutter,
  style,
  ...props
}: StackProps): ReactElement {
  return (
    <View
      {...props}
      style={[
        { gap: spacing[gap] },
        isFlexible && styles.flexible,
        hasGutter && styles.gutter,
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to the edges. */
  isSpread?: boolean;
  isWrapping?: boolean;
  isTopAligned?: boolean;
}

/** Lays its children out in a vertically centred row. */
export function Row({
  gap = 'sm',
  isSpread,
  isWrapping,
  isTopAligned,
  style,
  ...props
}: RowProps): ReactElement {
  return (
    <Stack
      gap={gap}
      {...props}
      style={[
        styles.row,
        isSpread && styles.spread,
        isWrapping && styles.wrapping,
        isTopAligned && styles.topAligned,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1, minWidth: 0 },
  gutter: { paddingHorizontal: spacing.gutter },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', flexShrink: 1 },
  topAligned: { alignItems: 'flex-start' },
});

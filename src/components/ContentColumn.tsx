import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createStyles } from '../theme/theme';
import { sizes } from '../theme/tokens';

/** The space on each side of the content column. Zero on a phone. */
export function useColumnMargin(): number {
  return Math.max(0, (useWindowDimensions().width - sizes.contentColumn) / 2);
}

interface ContentColumnProps {
  /** Shown in the leading margin. */
  sidebar?: ReactNode;
  children: ReactNode;
}

/** Fills the window, and centres its children in a column when the window is wider than that. */
export function ContentColumn({ sidebar, children }: ContentColumnProps): ReactElement {
  const styles = useStyles();
  const hasMargins = useColumnMargin() > 0;
  return (
    <View style={styles.window}>
      <View style={styles.margin}>{sidebar}</View>
      <View style={[styles.column, hasMargins && styles.framed]}>{children}</View>
      <View style={styles.margin} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  window: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  margin: { flex: 1, alignItems: 'flex-end' },
  column: { width: '100%', maxWidth: sizes.contentColumn },
  framed: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.divider },
}));

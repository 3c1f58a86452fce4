import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/tokens';
import { useBottomPadding } from './useBottomPadding';
import { useRefreshControl } from './useRefreshControl';

interface ScrollBodyProps {
  children: ReactNode;
  onRefresh?: () => PromiseLike<unknown>;
}

/** The scrolling column of a screen, with the gutter and a gap between children. */
export function ScrollBody({ children, onRefresh }: ScrollBodyProps): ReactElement {
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
});

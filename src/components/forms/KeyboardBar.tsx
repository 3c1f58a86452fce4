import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme/tokens';
import { BottomBar } from '../BottomBar';

/** A `BottomBar` that rises with the keyboard. */
export function KeyboardBar({
  children,
  onLayout,
}: Pick<ViewProps, 'children' | 'onLayout'>): ReactElement {
  // The keyboard covers the home bar, so the inset is not needed above it.
  const opened = Math.max(useSafeAreaInsets().bottom - spacing.md, 0);
  return (
    <KeyboardStickyView offset={{ opened }} onLayout={onLayout}>
      <BottomBar>{children}</BottomBar>
    </KeyboardStickyView>
  );
}

import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { spacing } from '../../theme/tokens';
import { KeyboardBar } from './KeyboardBar';

interface FormBodyProps {
  children: ReactNode;
  /** The main button, kept above the keyboard. */
  footer: ReactNode;
}

/** The scrolling fields of a form. The keyboard covers neither the focused one nor the footer. */
export function FormBody({ children, footer }: FormBodyProps): ReactElement {
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardBar onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
        {footer}
      </KeyboardBar>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xl,
  },
});

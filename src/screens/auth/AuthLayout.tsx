import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape, type Scene } from '../../components/Landscape';
import { Title } from '../../components/Title';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

const HERO_HEIGHT_FRACTION = 0.38;
// Room for a field's error and the main button between the focused field and the keyboard.
const KEYBOARD_CLEARANCE = 130;

interface AuthLayoutProps {
  title: string;
  scene?: Scene;
  children: ReactNode;
  footer?: ReactNode;
}

export function AuthLayout({
  title,
  scene = 'summer',
  children,
  footer,
}: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      style={styles.screen}
      contentContainerStyle={styles.content}
    >
      <View style={{ height: height * HERO_HEIGHT_FRACTION }}>
        <Landscape scene={scene} />
      </View>
      <View style={[styles.panel, { paddingBottom }]}>
        <Title variant="hero">{title}</Title>
        {children}
        <View style={styles.footer}>{footer}</View>
      </View>
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles(colors => ({
  screen: { backgroundColor: colors.background },
  content: { flexGrow: 1 },
  panel: {
    flexGrow: 1,
    gap: spacing.md,
    marginTop: -radius.media,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.gutter,
    borderTopLeftRadius: radius.media,
    borderTopRightRadius: radius.media,
    backgroundColor: colors.background,
  },
  footer: { marginTop: 'auto' },
}));

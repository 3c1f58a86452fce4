import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme/theme';
import { radius, shadows, spacing } from '../theme/tokens';
import { BackButton } from './AppBar';
import { Row } from './Stack';

const MEDIA_MARGIN = spacing.md;

interface DetailHeroProps {
  /** A cover, photos or a map that fills the hero. */
  children: ReactNode;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Tags at the bottom left. */
  tags?: ReactNode;
  height?: number;
}

/** The media at the top of a detail screen. It is wider than the gutter of its parent. */
export function DetailHero({
  children,
  actions,
  tags,
  height = 180,
}: DetailHeroProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.hero, { height }]}>
      {children}
      <Row style={styles.actions}>{actions}</Row>
      <Row style={styles.tags}>{tags}</Row>
    </View>
  );
}

/** Lies over the hero and stays in position while the screen scrolls. A child of `Screen`. */
export function HeroBackButton({ onPress }: { onPress: () => void }): ReactElement {
  const styles = useStyles();
  const { top, left } = useSafeAreaInsets();
  return (
    <View style={[styles.back, { top: top + spacing.sm, left: left + MEDIA_MARGIN }]}>
      <BackButton onPress={onPress} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  hero: {
    marginTop: spacing.sm,
    marginHorizontal: MEDIA_MARGIN - spacing.gutter,
    borderRadius: radius.media,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
  back: {
    position: 'absolute',
    zIndex: 1,
    margin: spacing.md,
    borderRadius: radius.pill,
    boxShadow: shadows.high,
  },
  actions: { position: 'absolute', top: spacing.md, right: spacing.md },
  tags: { position: 'absolute', bottom: spacing.lg, left: spacing.lg },
}));

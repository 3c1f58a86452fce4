import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { BackButton } from './AppBar';
import { Row } from './Stack';

const MEDIA_MARGIN = spacing.md;

interface DetailHeroProps {
  /** A cover, photos or a map that fills the hero. */
  children: ReactNode;
  onBack: () => void;
  /** Icon buttons at the top right. */
  actions?: ReactNode;
  /** Tags at the bottom left. */
  tags?: ReactNode;
  height?: number;
}

/** The media at the top of a detail screen. It is wider than the gutter of its parent. */
export function DetailHero({
  children,
  onBack,
  actions,
  tags,
  height = 180,
}: DetailHeroProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.hero, { height }]}>
      {children}
      <View style={styles.back}>
        <BackButton onPress={onBack} />
      </View>
      <Row style={styles.actions}>{actions}</Row>
      <Row style={styles.tags}>{tags}</Row>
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
  back: { position: 'absolute', top: spacing.md, left: spacing.md },
  actions: { position: 'absolute', top: spacing.md, right: spacing.md },
  tags: { position: 'absolute', bottom: spacing.lg, left: spacing.lg },
}));

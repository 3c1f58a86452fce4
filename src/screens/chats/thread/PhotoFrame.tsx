import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../../theme/theme';

const FRAME_WIDTH = 216;
// A panorama or a tall screenshot is cut to these ratios. The viewer shows all of it.
const MINIMUM_ASPECT_RATIO = 0.75;
const MAXIMUM_ASPECT_RATIO = 2;

interface PhotoFrameProps {
  width: number | null;
  height: number | null;
  children: ReactNode;
}

/** Takes the photo's shape before it loads, so that the thread does not jump. */
export function PhotoFrame({ width, height, children }: PhotoFrameProps): ReactElement {
  const styles = useStyles();
  const photoRatio = width && height ? width / height : 1;
  const aspectRatio = Math.min(Math.max(photoRatio, MINIMUM_ASPECT_RATIO), MAXIMUM_ASPECT_RATIO);
  return <View style={[styles.frame, { height: FRAME_WIDTH / aspectRatio }]}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  frame: {
    width: FRAME_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 18,
    overflow: 'hidden',
    backgroundColor: colors.surfaceInset,
  },
}));

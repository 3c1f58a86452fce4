import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { radius, sizes } from '../../theme/tokens';

/** The round marker around an icon or a count. */
export function MapPin({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().pin}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  pin: {
    width: sizes.hitArea,
    height: sizes.hitArea,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.onAccent,
    backgroundColor: colors.accent,
  },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { radius } from '../theme/tokens';
import { Text } from './Text';

const MAXIMUM_COUNT = 99;

export function CountBadge({ count }: { count: number }): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <Text variant="tag" color="onAccent" isCentered>
        {count > MAXIMUM_COUNT ? `${MAXIMUM_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  badge: {
    minWidth: 22,
    paddingVertical: 3,
    paddingHorizontal: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));

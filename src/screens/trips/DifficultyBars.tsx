import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { DIFFICULTIES } from './tripText';

export function DifficultyBars({ difficulty }: { difficulty: number }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bars}>
      {DIFFICULTIES.map(level => (
        <View
          key={level}
          style={[styles.bar, { height: 5 + level * 2 }, level > difficulty && styles.unreached]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 4, borderRadius: 2, backgroundColor: colors.textPrimary },
  unreached: { opacity: 0.2 },
}));

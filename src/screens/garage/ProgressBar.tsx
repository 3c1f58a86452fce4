import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../../theme/theme';
import { type ColorName, radius } from '../../theme/tokens';
import type { DueStatus } from './serviceSchedule';

export const STATUS_COLORS: Record<DueStatus, ColorName> = {
  due: 'dangerText',
  dueSoon: 'warningText',
  ok: 'accentText',
};

interface ProgressBarProps {
  progress: number;
  status?: DueStatus;
}

/** Decorative: the text beside it gives the same figure. */
export function ProgressBar({ progress, status = 'ok' }: ProgressBarProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.surfaceInset }]}>
      <View
        style={[
          styles.bar,
          {
            width: `${Math.min(progress, 1) * 100}%`,
            backgroundColor: colors[STATUS_COLORS[status]],
          },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: radius.pill } });

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles } from '../theme/theme';
import { radius, spacing } from '../theme/tokens';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  description?: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  title,
  description,
  isOn,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <Stack gap="xs" isFlexible>
        <Text variant="row">{title}</Text>
        {description && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </Stack>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  track: {
    width: 44,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  trackOn: { backgroundColor: colors.accent, alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.onAccent },
}));

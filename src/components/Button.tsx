import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { useColors } from '../theme/theme';
import { radius, sizes, spacing, tones } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: tones.solid,
  secondary: tones.accent,
  danger: tones.danger,
  text: { text: 'accentText', background: null },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isSmall?: boolean;
  isDisabled?: boolean;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
  /** For a screen reader, when `label` alone is ambiguous. */
  accessibleLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isSmall,
  isDisabled,
  isLoading,
  accessibleLabel = label,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const tone = isDisabled ? tones.neutral : VARIANTS[variant];
  return (
    <Touchable
      aria-label={accessibleLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isSmall && styles.small,
        variant === 'text'
          ? styles.text
          : { backgroundColor: colors[tone.background ?? 'surface'] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[tone.text]} />
      ) : (
        icon && <Icon icon={icon} color={tone.text} />
      )}
      <Text variant={isSmall ? 'control' : 'row'} color={tone.text} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.pill,
  },
  small: { minHeight: sizes.hitArea, minWidth: sizes.hitArea, paddingHorizontal: spacing.lg },
  text: { paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/theme';
import { radius, shadows, sizes, tones } from '../theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  surface: { text: 'textPrimary', background: 'surface' },
  primary: tones.solid,
  secondary: tones.accent,
  plain: { text: 'textSecondary', background: null },
} as const;

interface IconButtonProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  badgeCount?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'surface',
  badgeCount = 0,
  isDisabled,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  const tone = isDisabled && variant !== 'plain' ? tones.neutral : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        tone.background && { backgroundColor: colors[tone.background] },
        variant === 'surface' && styles.raised,
      ]}
    >
      <Icon icon={icon} color={isDisabled ? 'controlBorder' : tone.text} />
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.hitArea,
    height: sizes.hitArea,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: { boxShadow: shadows.low },
  badge: { position: 'absolute', top: -4, right: -4 },
});

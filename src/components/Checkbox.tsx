import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '../theme/theme';
import { radius, sizes, spacing, type TextVariant } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface CheckboxProps {
  label: string;
  isChecked: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  textVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

/** A full-width row with a checkbox or a radio button. */
export function Checkbox({
  label,
  isChecked,
  onPress,
  role = 'checkbox',
  textVariant = 'row',
  style,
}: CheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isChecked}
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      <View style={[styles.box, role === 'radio' && styles.round, isChecked && styles.checked]}>
        {isChecked && <Icon icon={Check} color="onAccent" size={15} />}
      </View>
      <Text variant={textVariant} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colors => ({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  box: {
    width: 22,
    height: 22,
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
    alignItems: 'center',
    justifyContent: 'center',
  },
  round: { borderRadius: radius.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  label: { flex: 1 },
}));

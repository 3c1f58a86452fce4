import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyles } from '../theme/theme';
import { radius, sizes, spacing } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
  isSelected?: boolean;
  /** `button` for a chip that opens something, `radio` for one choice of several. */
  role?: 'checkbox' | 'radio' | 'button';
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textSecondary';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={styles.hitArea}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={18} />}
        <Text variant="control" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls from edge to edge. Its parent must have no gutter. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      {children}
    </ScrollView>
  );
}

export function ChipGroup({ children }: { children: ReactNode }): ReactElement {
  return <View style={useStyles().group}>{children}</View>;
}

const useStyles = createStyles(colors => ({
  hitArea: { minHeight: sizes.hitArea, justifyContent: 'center' },
  chip: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
  scroller: { flexGrow: 0, flexShrink: 0 },
  row: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
}));

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { createStyles } from '../theme/theme';
import { durations, radius, shadows, sizes, spacing } from '../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  /** Makes the control a form's radio group with this name, rather than tabs. */
  radioGroupLabel?: string;
}

export function SegmentedControl<Value extends string | number>({
  options,
  value,
  onChange,
  radioGroupLabel,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const segmentPercent = 100 / options.length;
  const selectedIndex = options.findIndex(option => option.value === value);
  return (
    <View
      role={radioGroupLabel ? 'radiogroup' : 'tablist'}
      aria-label={radioGroupLabel}
      style={styles.track}
    >
      <View style={styles.segments}>
        <Animated.View
          style={[
            styles.thumb,
            {
              width: `${segmentPercent}%`,
              left: `${selectedIndex * segmentPercent}%`,
              transitionProperty: 'left',
              transitionDuration: isMotionReduced ? 0 : durations.slide,
            },
          ]}
        />
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              {...(radioGroupLabel
                ? { role: 'radio', 'aria-checked': isSelected }
                : { role: 'tab', 'aria-selected': isSelected })}
              onPress={() => onChange(option.value)}
              style={styles.segment}
            >
              <Text
                variant="control"
                color={isSelected ? 'textPrimary' : 'textSecondary'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.15}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  track: {
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInset,
  },
  segments: { flexDirection: 'row' },
  thumb: {
    position: 'absolute',
    top: spacing.xs,
    bottom: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.low,
  },
  segment: { flex: 1, minHeight: sizes.hitArea, alignItems: 'center', justifyContent: 'center' },
}));

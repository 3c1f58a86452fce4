import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme/tokens';
import type { Rule } from './ruleGroups';

const NUMBER_WIDTH = 20;

export function RuleRow({ number, title, reason }: Rule): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
      >
        <Text variant="overline" style={styles.number}>
          {String(number).padStart(2, '0')}
        </Text>
        <Text variant="row" style={styles.title}>
          {title}
        </Text>
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} color="textMuted" />
      </Touchable>
      {isExpanded && (
        <Text color="textSecondary" style={styles.reason}>
          {reason}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  number: { minWidth: NUMBER_WIDTH },
  title: { flex: 1 },
  reason: {
    paddingLeft: spacing.lg + NUMBER_WIDTH + spacing.sm,
    paddingRight: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

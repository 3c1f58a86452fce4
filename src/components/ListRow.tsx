import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Stack';
import { MAXIMUM_FONT_SCALE, Text } from './Text';
import { Touchable } from './Touchable';

// An action that leaves less than this moves below the text, so that words do not break.
const MINIMUM_CONTENT_WIDTH = 140;

export interface ListRowProps {
  title: string;
  subtitle?: string;
  titleLines?: number;
  leading?: ReactNode;
  /** Shown inside the pressable area. A pressable row defaults to a chevron; null hides it. */
  trailing?: ReactNode;
  /** A control of its own, beside the pressable area. */
  action?: ReactNode;
  /** Shown below the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  titleLines = 2,
  leading,
  trailing,
  action,
  children,
  onPress,
}: ListRowProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAXIMUM_FONT_SCALE);
  const contentStyle = [styles.content, { minWidth: MINIMUM_CONTENT_WIDTH * fontScale }];
  const hasChevron = onPress && !action && trailing === undefined;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <Text variant="row" numberOfLines={titleLines}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="metadata" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
        {children}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} color="textMuted" /> : trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && <Row style={styles.action}>{action}</Row>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  action: { marginLeft: 'auto', paddingVertical: 6 },
  texts: { flex: 1, gap: 3 },
});

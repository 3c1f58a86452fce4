import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing } from '../../theme/tokens';
import { Button, type ButtonProps } from '../Button';
import { Landscape, type Scene } from '../Landscape';
import { Text } from '../Text';

type Action = Pick<ButtonProps, 'label' | 'onPress' | 'isLoading'>;

interface EmptyStateProps {
  title: string;
  /** Says what to do next. */
  message: string;
  action?: Action;
  secondaryAction?: Action;
  /** Null omits the picture, for a section of a screen. */
  scene?: Scene | null;
}

export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
  scene = 'summer',
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      {scene && (
        <View style={styles.picture}>
          <Landscape scene={scene} />
        </View>
      )}
      <Text role="heading" variant={scene ? 'heading' : 'section'} isCentered>
        {title}
      </Text>
      <Text color="textSecondary" isCentered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {secondaryAction && <Button variant="text" isSmall {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  picture: {
    width: 160,
    height: 160,
    marginBottom: spacing.sm,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  message: { maxWidth: 300 },
  action: { marginTop: spacing.sm },
});

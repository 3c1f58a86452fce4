import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';

export const cardStyles = StyleSheet.create({
  map: { height: 170, pointerEvents: 'none' },
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flex: 1 },
});

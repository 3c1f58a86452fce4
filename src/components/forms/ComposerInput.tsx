import type { ReactElement } from 'react';
import { type TextInputProps, View } from 'react-native';

import { createStyles } from '../../theme/theme';
import { radius, sizes, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { TextInput } from './TextInput';

/** The input beside a Send button. It grows with its text, up to five lines. */
export function ComposerInput(props: Omit<TextInputProps, 'style'>): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      {/* A multiline input does not grow in a browser, so a hidden copy sets the height. */}
      <Text aria-hidden numberOfLines={5} style={[styles.text, styles.sizer]}>
        {`${props.value}\u200b`}
      </Text>
      <TextInput multiline {...props} style={[styles.text, styles.input]} />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  field: { flex: 1, borderRadius: radius.card, backgroundColor: colors.background },
  text: { fontSize: 16, lineHeight: 22, paddingVertical: 11, paddingHorizontal: spacing.lg },
  sizer: { opacity: 0 },
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    minHeight: sizes.hitArea,
    borderRadius: radius.card,
  },
}));

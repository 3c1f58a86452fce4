import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, useContext } from 'react';
import { Platform, TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { createStyles, useColors } from '../../theme/theme';
import { fonts, sizes, spacing } from '../../theme/tokens';
import { IsInsideSheetContext } from '../Sheet';
import { MAXIMUM_FONT_SCALE } from '../Text';

/** An input without a frame, in the app's type. Inside a sheet it moves with the keyboard. */
export function TextInput({ style, ...props }: TextInputProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // BottomSheetTextInput throws on blur in a browser.
  const Input =
    useContext(IsInsideSheetContext) && Platform.OS !== 'web'
      ? BottomSheetTextInput
      : NativeTextInput;
  return (
    <Input
      placeholderTextColor={colors.textMuted}
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...props}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(colors => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input - 2,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
}));

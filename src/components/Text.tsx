import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme/theme';
import { type ColorName, type TextVariant, typography } from '../theme/tokens';

export const MAXIMUM_FONT_SCALE = 1.6;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, ColorName>> = {
  metadata: 'textMuted',
  overline: 'accentText',
};

export function Text({
  variant = 'body',
  color,
  isCentered,
  style,
  ...props
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      {...props}
      style={[
        typography[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'textPrimary'] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

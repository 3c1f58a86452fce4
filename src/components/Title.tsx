import type { ReactElement } from 'react';

import { Text, type TextProps } from './Text';

/** A screen's heading, ending in the accent full stop. */
export function Title({
  children,
  variant = 'title',
  ...props
}: TextProps & { children: string }): ReactElement {
  return (
    <Text role="heading" aria-label={children} variant={variant} {...props}>
      {children}
      {!/[.!?…]$/.test(children) && (
        <Text variant={variant} color="accentText">
          .
        </Text>
      )}
    </Text>
  );
}

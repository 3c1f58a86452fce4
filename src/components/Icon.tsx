import type { ComponentType, ReactElement } from 'react';

import { useColors } from '../theme/theme';
import { type ColorName, sizes } from '../theme/tokens';

/** A Lucide icon or a vehicle glyph. */
export type IconComponent = ComponentType<{ size?: number; color?: string; fill?: string }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

export function Icon({
  icon: Glyph,
  color = 'textPrimary',
  size = sizes.icon,
  isFilled,
}: IconProps): ReactElement {
  const colors = useColors();
  return <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />;
}

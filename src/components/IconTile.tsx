import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme/theme';
import { radius, sizes, type Tone, tones } from '../theme/tokens';
import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone?: Tone;
  size?: number;
}

export function IconTile({
  icon,
  tone = 'accent',
  size = sizes.hitArea,
}: IconTileProps): ReactElement {
  const colors = useColors();
  const { text, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={text} size={size > sizes.hitArea ? size * 0.6 : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: radius.input, alignItems: 'center', justifyContent: 'center' },
});

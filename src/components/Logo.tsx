import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import logo from '../../assets/logo.json';
import { createStyles, useColors } from '../theme/theme';

const LOGO_SIZE = 36;

export function Logo(): ReactElement {
  const { onAccent } = useColors();
  return (
    <View aria-hidden style={useStyles().tile}>
      <Svg width={LOGO_SIZE} height={LOGO_SIZE} viewBox={`0 0 ${logo.size} ${logo.size}`}>
        <Path
          d={logo.trackPath}
          fill={onAccent}
          stroke={onAccent}
          strokeWidth={logo.strokeWidth}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  tile: { borderRadius: 10, overflow: 'hidden', backgroundColor: colors.accent },
}));

import { memo, type ReactElement, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import landscapes from '../../assets/landscapes.json';
import { pickByKey } from '../lib/arrays';
import type { CalendarDate } from '../lib/dates';

const WIDTH = 390;
const HEIGHT = 220;

export type Scene = keyof typeof landscapes;

const ALL_SCENES = Object.keys(landscapes) as Scene[];

/** Chooses the cover of a record that has no photo: by season when it has a date, and by id. */
export function chooseLandscape(id: string, date?: CalendarDate): LandscapeProps {
  const isMirrored = pickByKey([false, false, true], id);
  if (!date) {
    return { scene: pickByKey(ALL_SCENES, id), isMirrored };
  }
  const month = Number(date.slice(5, 7));
  if (month <= 3 || month === 12) {
    return { scene: pickByKey(['winter', 'dusk'], id), isMirrored };
  }
  return { scene: month >= 9 ? 'autumn' : 'summer', isMirrored };
}

interface LandscapeProps {
  scene: Scene;
  isMirrored?: boolean;
}

/** A drawn cover that fills its parent. */
export const Landscape = memo(function Landscape({
  scene,
  isMirrored,
}: LandscapeProps): ReactElement {
  const gradientId = useId();
  const { sky, sun, layers } = landscapes[scene];
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={sky[0]} />
          <Stop offset="0.7" stopColor={sky[1]} />
        </LinearGradient>
      </Defs>
      <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
      <G transform={isMirrored ? `translate(${WIDTH} 0) scale(-1 1)` : undefined}>
        <Circle {...sun} />
        {layers.map((layer, index) => (
          <Path key={index} strokeWidth={2} strokeLinecap="round" {...layer} />
        ))}
      </G>
    </Svg>
  );
});

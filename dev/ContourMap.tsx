import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { MapProps } from '../src/adapters/map';
import { type MapFrame, SchematicMap } from '../src/components/map/SchematicMap';
import { useThemeName } from '../src/theme/theme';

const PATTERN_SIZE = 640;
const HILLS = [
  { x: 130, y: 150, size: 125 },
  { x: 470, y: 130, size: 105 },
  { x: 200, y: 500, size: 110 },
  { x: 510, y: 470, size: 120 },
];
const RIVER = 'M0 300C110 300 150 380 290 340S520 300 640 300';
const ROAD = 'M340 0C340 120 280 220 340 330S340 520 340 640';

function createContour(hill: (typeof HILLS)[number], scale: number): string {
  const points = Array.from({ length: 48 }, (_, index) => {
    const angle = (index / 48) * 2 * Math.PI;
    const variation = 0.12 * Math.sin(3 * angle + hill.x) + 0.07 * Math.sin(5 * angle + 4 * scale);
    const distance = hill.size * scale * (0.85 + variation);
    return `${(hill.x + distance * Math.cos(angle)).toFixed(1)} ${(hill.y + distance * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOURS = [1, 0.82, 0.64, 0.46, 0.28].map(scale =>
  HILLS.map(hill => createContour(hill, scale)).join(''),
);

function listTileOffsets(origin: number, length: number): number[] {
  const count = Math.ceil(length / PATTERN_SIZE) + 1;
  const firstOffset = Math.floor(origin / PATTERN_SIZE) * PATTERN_SIZE - origin;
  return Array.from({ length: count }, (_, index) => firstOffset + index * PATTERN_SIZE);
}

function ContourBackdrop({ left, top, width, height }: MapFrame): ReactElement {
  const isDark = useThemeName() === 'dark';
  return (
    <>
      {listTileOffsets(left, width).flatMap(x =>
        listTileOffsets(top, height).map((y, row) => (
          <G key={`${x}:${row}`} transform={`translate(${x} ${y})`}>
            {CONTOURS.map((contour, index) => (
              <Path
                key={index}
                d={contour}
                fill="#6f9e6a"
                fillOpacity={0.06}
                stroke="#6f9e6a"
                strokeOpacity={0.25}
              />
            ))}
            <Path d={RIVER} fill="none" stroke={isDark ? '#27414d' : '#c3dbe8'} strokeWidth={12} />
            <Path d={ROAD} fill="none" stroke={isDark ? '#3a4440' : '#ffffff'} strokeWidth={5} />
          </G>
        )),
      )}
    </>
  );
}

/** Stands in for Google Maps, which needs a key. The terrain is decorative. */
export function ContourMap(props: MapProps): ReactElement {
  return <SchematicMap {...props} Backdrop={ContourBackdrop} />;
}

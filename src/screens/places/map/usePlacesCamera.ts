import { useCallback, useMemo, useState } from 'react';

import { useRegions } from '../../../api/useRegions';
import { addTopMargin, DEFAULT_CENTER } from '../../../components/map/camera';
import { type GeoBounds, type GeoPoint, getBounds } from '../../../lib/geo';
import { useCurrentUser } from '../../../store/hooks';

const REGION_SPAN_DEGREES = 3;
const MINIMUM_SPAN_DEGREES = 0.002;
const EPSILON_DEGREES = 1e-7;

export interface PlacesCamera {
  bounds: GeoBounds;
  fitPoints: (points: GeoPoint[]) => void;
}

/** Starts on the user's regions. */
export function usePlacesCamera(): PlacesCamera {
  const { regionIds } = useCurrentUser();
  const { findRegion } = useRegions();
  const [fittedBounds, setFittedBounds] = useState<GeoBounds>();
  const regionBounds = useMemo(() => {
    const centers = regionIds.flatMap(id => findRegion(id) ?? []);
    return addTopMargin(
      getBounds(centers.length > 0 ? centers : [DEFAULT_CENTER], REGION_SPAN_DEGREES),
    );
  }, [regionIds, findRegion]);
  const fitPoints = useCallback((points: GeoPoint[]) => {
    if (points.length > 0) {
      const bounds = addTopMargin(getBounds(points, MINIMUM_SPAN_DEGREES));
      // The map refits only when a value changes, and the user may have panned away since.
      setFittedBounds(previous =>
        previous?.north === bounds.north
          ? { ...bounds, north: bounds.north + EPSILON_DEGREES }
          : bounds,
      );
    }
  }, []);
  return { bounds: fittedBounds ?? regionBounds, fitPoints };
}

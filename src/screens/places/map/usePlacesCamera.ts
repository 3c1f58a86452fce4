import { useCallback, useMemo, useState } from 'react';

import { useRegions } from '../../../api/useRegions';
import { DEFAULT_CENTER } from '../../../components/map/camera';
import { type GeoBounds, type GeoPoint, getBounds } from '../../../lib/geo';
import { useCurrentUser } from '../../../store/hooks';

const REGION_SPAN_DEGREES = 3;
const MINIMUM_SPAN_DEGREES = 0.002;
const EPSILON_DEGREES = 1e-7;
// The search field and the chips cover the top of the map.
const TOP_MARGIN_FRACTION = 0.4;

export interface PlacesCamera {
  bounds: GeoBounds;
  fitPoints: (points: GeoPoint[]) => void;
}

function addTopMargin(bounds: GeoBounds): GeoBounds {
  const margin = (bounds.north - bounds.south) * TOP_MARGIN_FRACTION;
  return { ...bounds, north: Math.min(bounds.north + margin, 85) };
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

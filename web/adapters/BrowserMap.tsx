import { type ComponentType, lazy, type ReactElement, Suspense } from 'react';

import type { MapProps } from '../../src/adapters/map';
import { SchematicMap } from '../../src/components/map/SchematicMap';
import type { GoogleMapProps } from './GoogleMap';

const apiKey: string | undefined = import.meta.env.VITE_GOOGLE_MAPS_API_KEY;
const mapId: string | undefined = import.meta.env.VITE_GOOGLE_MAPS_MAP_ID;

// Without a connection the chunk cannot load, and the screen must still open.
const GoogleMap = lazy<ComponentType<GoogleMapProps>>(() =>
  import('./GoogleMap').catch(() => ({ default: SchematicMap })),
);

export function BrowserMap(props: MapProps): ReactElement {
  const schematicMap = <SchematicMap {...props} />;
  if (!apiKey || !mapId) {
    return schematicMap;
  }
  return (
    <Suspense fallback={schematicMap}>
      <GoogleMap apiKey={apiKey} mapId={mapId} {...props} />
    </Suspense>
  );
}

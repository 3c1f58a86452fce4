import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import type { MapMarker, MapViewport } from '../../../adapters/map';
import type { PlaceMarker } from '../../../api/generated';
import { Icon } from '../../../components/Icon';
import { MapPin } from '../../../components/map/MapPin';
import { Text } from '../../../components/Text';
import { categoryIcons } from '../categories';
import { createPlaceIndex, listClusterPlaces, listMapItems, type MapItem } from './clusters';
import type { PlacesCamera } from './usePlacesCamera';

interface PlacesMapProps {
  places: PlaceMarker[] | undefined;
  camera: PlacesCamera;
  viewport: MapViewport | undefined;
  onViewportChange: (viewport: MapViewport) => void;
}

export function PlacesMap({
  places,
  camera,
  viewport,
  onViewportChange,
}: PlacesMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { MapView } = useAdapters();
  const index = useMemo(() => createPlaceIndex(places ?? []), [places]);

  function createMarker(item: MapItem): MapMarker {
    if ('place' in item) {
      const { place } = item;
      return {
        id: `${place.id}:${place.category}`,
        point: place,
        label: place.name,
        content: (
          <MapPin>
            <Icon icon={categoryIcons[place.category]} color="onAccent" size={18} />
          </MapPin>
        ),
        onPress: () => navigation.navigate('Place', { placeId: place.id }),
      };
    }
    return {
      id: `${item.clusterId}:${item.placeCount}`,
      point: item.point,
      label: t('places.cluster', { count: item.placeCount }),
      content: (
        <MapPin>
          <Text variant="label" color="onAccent" allowFontScaling={false}>
            {item.placeCount}
          </Text>
        </MapPin>
      ),
      onPress: () => camera.fitPoints(listClusterPlaces(index, item.clusterId)),
    };
  }

  return (
    <MapView
      label={t('common.map.label')}
      isInteractive
      bounds={camera.bounds}
      markers={viewport ? listMapItems(index, viewport).map(createMarker) : []}
      onViewportChange={onViewportChange}
    />
  );
}

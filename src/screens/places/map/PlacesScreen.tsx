import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewport } from '../../../adapters/map';
import { createListState } from '../../../api/createListState';
import { useListPlaceMarkersQuery } from '../../../api/generated';
import { PagedList } from '../../../components/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { createStyles } from '../../../theme/theme';
import { radius } from '../../../theme/tokens';
import { PlaceRow } from '../PlaceRow';
import { isInBounds } from './clusters';
import { CONTROLS_HEIGHT, type PlaceFilters, PlacesControls } from './PlacesControls';
import { DRAWER_HEADER_HEIGHT, DrawerIndex, PlacesDrawer } from './PlacesDrawer';
import { PlacesMap } from './PlacesMap';
import { usePlacesCamera } from './usePlacesCamera';

const HALF_HEIGHT_FRACTION = 0.43;

export function PlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const camera = usePlacesCamera();
  const [filters, setFilters] = useState<PlaceFilters>({ query: '' });
  const [viewport, setViewport] = useState<MapViewport>();
  const [drawerIndex, setDrawerIndex] = useState<number>(DrawerIndex.half);
  const query = useDebouncedValue(filters.query.trim());
  const directory = useListPlaceMarkersQuery({ query });

  const places = useMemo(
    () =>
      directory.currentData?.filter(
        place => !filters.category || place.category === filters.category,
      ),
    [directory.currentData, filters.category],
  );
  // A search lists every match. Otherwise the list follows the map.
  const listedPlaces = useMemo(
    () => places?.filter(place => query !== '' || !viewport || isInBounds(place, viewport.bounds)),
    [places, query, viewport],
  );

  // The whole directory is too large to refetch on each return from a place.
  const retryDirectory = directory.isError ? directory.refetch : undefined;

  const answeredQuery = places ? query : '';
  const fitPlaces = (): void => camera.fitPoints(places ?? []);
  const fitMatches = useEffectEvent(fitPlaces);
  useEffect(() => {
    if (answeredQuery !== '') {
      fitMatches();
    }
  }, [answeredQuery]);

  const snapPoints = useMemo(
    () => [
      DRAWER_HEADER_HEIGHT + insets.bottom,
      height * HALF_HEIGHT_FRACTION,
      height - insets.top - CONTROLS_HEIGHT,
    ],
    [height, insets],
  );
  const coveredHeight = snapPoints[Math.min(drawerIndex, DrawerIndex.half)] ?? 0;

  const emptyState = places?.length ? (
    <EmptyState
      scene={null}
      title={t('places.empty.areaTitle')}
      message={t('places.empty.areaMessage')}
      action={{ label: t('places.empty.showAll'), onPress: fitPlaces }}
    />
  ) : (
    <EmptyState
      scene={null}
      title={t('common.nothingFound')}
      message={t('places.empty.message')}
      action={{ label: t('places.empty.add'), onPress: () => navigation.navigate('ProposePlace') }}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <View style={[styles.map, { bottom: coveredHeight - radius.media }]}>
        <PlacesMap
          places={places}
          camera={camera}
          viewport={viewport}
          onViewportChange={setViewport}
        />
      </View>
      <PlacesControls filters={filters} onChange={setFilters} />
      <PlacesDrawer
        title={listedPlaces ? t('places.count', { count: listedPlaces.length }) : t('places.title')}
        snapPoints={snapPoints}
        index={drawerIndex}
        isExpansionRequested={!places && directory.isError}
        onChange={setDrawerIndex}
      >
        <PagedList
          list={createListState(listedPlaces, { ...directory, refetch: retryDirectory })}
          layout="rows"
          renderItem={place => <PlaceRow place={place} />}
          emptyState={emptyState}
        />
      </PlacesDrawer>
    </View>
  );
}

const useStyles = createStyles(colors => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  map: { position: 'absolute', top: 0, left: 0, right: 0 },
}));

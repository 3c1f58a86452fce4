import MapIcon from 'lucide-react-native/icons/map';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackSummary, VehicleType } from '../../api/generated';
import { useRegions } from '../../api/useRegions';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { ModalScreen } from '../../components/ModalScreen';
import { RegionList } from '../../components/RegionList';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { VehicleTypeChips } from '../../components/VehicleTypeChips';
import { matchesQuery } from '../../lib/search';
import { useCurrentUser } from '../../store/hooks';

export interface TrackFilters {
  query: string;
  regionId?: string;
  vehicleTypes: VehicleType[];
}

export const NO_FILTERS: TrackFilters = { query: '', vehicleTypes: [] };

export function hasFilters({ query, regionId, vehicleTypes }: TrackFilters): boolean {
  return query.trim() !== '' || regionId !== undefined || vehicleTypes.length > 0;
}

/** Applies the filters to a downloaded track. The server filters the other lists. */
export function matchesFilters(track: TrackSummary, filters: TrackFilters): boolean {
  const { query, regionId = track.regionId, vehicleTypes } = filters;
  return (
    matchesQuery(track.title, query) &&
    track.regionId === regionId &&
    (vehicleTypes.length === 0 || vehicleTypes.some(type => track.vehicleTypes.includes(type)))
  );
}

interface TrackFilterBarProps {
  filters: TrackFilters;
  onChange: (filters: TrackFilters) => void;
}

export function TrackFilterBar({ filters, onChange }: TrackFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const { regionIds } = useCurrentUser();
  const { getRegionName } = useRegions();
  const [isChoosingRegion, setIsChoosingRegion] = useState(false);
  const selectedIds = filters.regionId ? [filters.regionId] : [];

  function selectRegion(regionId: string | undefined): void {
    onChange({ ...filters, regionId });
    setIsChoosingRegion(false);
  }

  return (
    <>
      <Stack hasGutter>
        <SearchField
          label={t('tracks.search')}
          value={filters.query}
          onChange={query => onChange({ ...filters, query })}
        />
      </Stack>
      <ChipRow>
        <Chip
          role="button"
          icon={MapIcon}
          label={filters.regionId ? getRegionName(filters.regionId) : t('tracks.allRegions')}
          isSelected={filters.regionId !== undefined}
          onPress={() => setIsChoosingRegion(true)}
        />
        <VehicleTypeChips
          value={filters.vehicleTypes}
          onChange={vehicleTypes => onChange({ ...filters, vehicleTypes })}
        />
      </ChipRow>
      {isChoosingRegion && (
        <ModalScreen title={t('common.region')} onClose={() => setIsChoosingRegion(false)}>
          <RegionList
            role="radio"
            selectedIds={selectedIds}
            pinnedIds={[...selectedIds, ...regionIds]}
            onPressRegion={selectRegion}
          />
          <BottomBar>
            <Button
              variant="secondary"
              label={t('tracks.allRegions')}
              onPress={() => selectRegion(undefined)}
            />
          </BottomBar>
        </ModalScreen>
      )}
    </>
  );
}

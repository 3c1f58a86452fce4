import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleType } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup, ChipRow } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { Sheet } from '../../../components/Sheet';
import { VehicleTypeChips } from '../../../components/VehicleTypeChips';
import { toggleItem } from '../../../lib/arrays';
import { DIFFICULTIES, getDifficultyName } from '../tripText';

export interface TripFilters {
  vehicleTypes: VehicleType[];
  difficulties: number[];
  isFollowingOnly: boolean;
}

export const NO_FILTERS: TripFilters = {
  vehicleTypes: [],
  difficulties: [],
  isFollowingOnly: false,
};

export function countFilters({ vehicleTypes, difficulties, isFollowingOnly }: TripFilters): number {
  return vehicleTypes.length + difficulties.length + Number(isFollowingOnly);
}

interface TripFilterBarProps {
  filters: TripFilters;
  onChange: (filters: TripFilters) => void;
}

export function TripFilterBar({ filters, onChange }: TripFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = countFilters(filters);
  const vehicleChips = (
    <VehicleTypeChips
      value={filters.vehicleTypes}
      onChange={vehicleTypes => onChange({ ...filters, vehicleTypes })}
    />
  );
  return (
    <>
      <ChipRow>
        <Chip
          role="button"
          icon={SlidersHorizontal}
          label={count ? t('trips.filters.active', { count }) : t('trips.filters.title')}
          isSelected={count > 0}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          label={t('trips.filters.following')}
          isSelected={filters.isFollowingOnly}
          onPress={() => onChange({ ...filters, isFollowingOnly: !filters.isFollowingOnly })}
        />
        {vehicleChips}
      </ChipRow>
      <Sheet
        title={t('trips.filters.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <Field label={t('trips.filters.vehicles')}>
          <ChipGroup>{vehicleChips}</ChipGroup>
        </Field>
        <Field label={t('trips.difficulty.label')}>
          <ChipGroup>
            {DIFFICULTIES.map(difficulty => (
              <Chip
                key={difficulty}
                label={`${difficulty} · ${getDifficultyName(t, difficulty)}`}
                isSelected={filters.difficulties.includes(difficulty)}
                onPress={() =>
                  onChange({
                    ...filters,
                    difficulties: toggleItem(filters.difficulties, difficulty),
                  })
                }
              />
            ))}
          </ChipGroup>
        </Field>
        <Button label={t('trips.filters.apply')} onPress={() => setIsSheetOpen(false)} />
        <Button
          variant="text"
          isSmall
          label={t('trips.filters.reset')}
          isDisabled={count === 0}
          onPress={() => onChange(NO_FILTERS)}
        />
      </Sheet>
    </>
  );
}

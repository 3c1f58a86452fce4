import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { VehicleType } from '../api/generated';
import { toggleItem } from '../lib/arrays';
import { Chip } from './Chip';
import { VEHICLE_TYPES, vehicleIcons } from './vehicleIcons';

interface VehicleTypeChipsProps {
  value: VehicleType[];
  onChange: (vehicleTypes: VehicleType[]) => void;
}

/** One chip per vehicle type, for a `ChipRow` or a `ChipGroup`. */
export function VehicleTypeChips({ value, onChange }: VehicleTypeChipsProps): ReactElement[] {
  const { t } = useTranslation();
  return VEHICLE_TYPES.map(type => (
    <Chip
      key={type}
      label={t(`common.vehicleTypes.${type}`)}
      icon={vehicleIcons[type]}
      isSelected={value.includes(type)}
      onPress={() => onChange(toggleItem(value, type))}
    />
  ));
}

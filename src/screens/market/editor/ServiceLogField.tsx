import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { selectVehicles } from '../../../store/garage/selectors';
import { useAppSelector } from '../../../store/hooks';
import type { ListingForm } from './ListingForm';

/** Renders nothing unless the listing is a vehicle's and the garage has a log to attach. */
export function ServiceLogField({
  control,
}: {
  control: Control<ListingForm>;
}): ReactElement | null {
  const { t } = useTranslation();
  const category = useWatch({ control, name: 'category' });
  const { field, fieldState } = useController({ control, name: 'vehicleId' });
  const vehicles = useAppSelector(selectVehicles).filter(
    vehicle => vehicle.entries.length > 0 || vehicle.id === field.value,
  );
  if (category !== 'vehicle' || (vehicles.length === 0 && field.value === null)) {
    return null;
  }
  return (
    <Field
      label={t('market.serviceLog.title')}
      hint={t('market.serviceLog.hint')}
      errorKey={fieldState.error?.message}
    >
      <ChipGroup>
        {[...vehicles, { id: null, name: t('market.serviceLog.none') }].map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            isSelected={id === field.value}
            onPress={() => field.onChange(id)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

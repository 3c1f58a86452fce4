import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { RegionField } from '../../../components/forms/RegionField';
import { FormTextField } from '../../../components/forms/TextField';
import { VehicleTypeChips } from '../../../components/VehicleTypeChips';
import type { TrackForm } from './TrackForm';

export function TrackFormFields({ control }: { control: Control<TrackForm> }): ReactElement {
  const { t } = useTranslation();
  const region = useController({ control, name: 'regionId' });
  const vehicles = useController({ control, name: 'vehicleTypes' });
  return (
    <>
      <FormTextField control={control} name="title" label={t('tracks.form.title')} />
      <RegionField
        value={region.field.value}
        errorKey={region.fieldState.error?.message}
        onChange={region.field.onChange}
      />
      <Field label={t('tracks.form.vehicleTypes')} errorKey={vehicles.fieldState.error?.message}>
        <ChipGroup>
          <VehicleTypeChips value={vehicles.field.value} onChange={vehicles.field.onChange} />
        </ChipGroup>
      </Field>
      <FormTextField
        control={control}
        name="description"
        label={t('tracks.form.description')}
        placeholder={t('tracks.form.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}

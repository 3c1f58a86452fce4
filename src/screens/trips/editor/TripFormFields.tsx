import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRegions } from '../../../api/useRegions';
import { ChipGroup } from '../../../components/Chip';
import { DateField } from '../../../components/forms/DateField';
import { Field } from '../../../components/forms/Field';
import { RegionField } from '../../../components/forms/RegionField';
import { FormTextField } from '../../../components/forms/TextField';
import { LocationField } from '../../../components/map/LocationField';
import { PhotosField } from '../../../components/photos/PhotosField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Row, Stack } from '../../../components/Stack';
import { VehicleTypeChips } from '../../../components/VehicleTypeChips';
import { type CalendarDate, getToday } from '../../../lib/dates';
import { PlaceSearch } from '../../places/PlaceSearch';
import { DIFFICULTIES, getDifficultyDescription } from '../tripText';
import { type TripForm, VALIDATE_AT_ONCE } from './TripForm';
import { TripTrackField } from './TripTrackField';
import { VisibilityFields } from './VisibilityFields';

const MOSCOW = { lat: 55.76, lng: 37.62 };

interface TripFormFieldsProps {
  form: UseFormReturn<TripForm>;
  onCoverPendingChange: (isPending: boolean) => void;
}

export function TripFormFields({ form, onCoverPendingChange }: TripFormFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = form;
  const regionId = useController({ control, name: 'regionId' });
  const startDate = useController({ control, name: 'startDate' });
  const endDate = useController({ control, name: 'endDate' });
  const meetPoint = useController({ control, name: 'meetPoint' });
  const vehicleTypes = useController({ control, name: 'vehicleTypes' });
  const difficulty = useController({ control, name: 'difficulty' });
  const coverUrls = useController({ control, name: 'coverUrls' });
  const region = useRegions().findRegion(regionId.field.value);
  const today = getToday(region?.timeZone);

  function changeStartDate(date: CalendarDate): void {
    setValue('startDate', date, VALIDATE_AT_ONCE);
    setValue('endDate', endDate.field.value || date, VALIDATE_AT_ONCE);
  }

  return (
    <>
      <FormTextField control={control} name="title" label={t('trips.editor.title')} />
      <Row isTopAligned gap="md">
        <Stack isFlexible>
          <DateField
            label={t('trips.editor.startDate')}
            value={startDate.field.value}
            errorKey={startDate.fieldState.error?.message}
            minimumDate={today}
            onChange={changeStartDate}
          />
        </Stack>
        <Stack isFlexible>
          <DateField
            label={t('trips.editor.endDate')}
            value={endDate.field.value}
            errorKey={endDate.fieldState.error?.message}
            minimumDate={today}
            onChange={date => setValue('endDate', date, VALIDATE_AT_ONCE)}
          />
        </Stack>
      </Row>
      <RegionField value={regionId.field.value} onChange={regionId.field.onChange} />
      <FormTextField control={control} name="destination" label={t('trips.editor.destination')} />
      <LocationField
        label={t('trips.editor.meetPoint')}
        value={meetPoint.field.value}
        errorKey={meetPoint.fieldState.error?.message}
        defaultCenter={region ?? MOSCOW}
        onChange={meetPoint.field.onChange}
        renderSearch={closePicker => (
          <PlaceSearch
            onSelect={({ name, lat, lng }) => {
              setValue('meetPoint', { lat, lng }, VALIDATE_AT_ONCE);
              setValue('meetLabel', name, VALIDATE_AT_ONCE);
              closePicker();
            }}
          />
        )}
      />
      <Row isTopAligned gap="md">
        <Stack isFlexible>
          <FormTextField
            control={control}
            name="meetLabel"
            label={t('trips.editor.meetLabel')}
            placeholder={t('trips.editor.meetLabelPlaceholder')}
          />
        </Stack>
        <Stack isFlexible>
          <FormTextField
            control={control}
            name="meetTime"
            label={t('trips.editor.meetTime')}
            placeholder="08:30"
            inputMode="decimal"
          />
        </Stack>
      </Row>
      <Field
        label={t('trips.editor.vehicleTypes')}
        errorKey={vehicleTypes.fieldState.error?.message}
      >
        <ChipGroup>
          <VehicleTypeChips
            value={vehicleTypes.field.value}
            onChange={types => setValue('vehicleTypes', types, VALIDATE_AT_ONCE)}
          />
        </ChipGroup>
      </Field>
      <TripTrackField form={form} />
      <Field
        label={`${t('trips.difficulty.label')} · ${getDifficultyDescription(t, difficulty.field.value)}`}
      >
        <SegmentedControl<number>
          radioGroupLabel={t('trips.difficulty.label')}
          options={DIFFICULTIES.map(value => ({ value, label: String(value) }))}
          value={difficulty.field.value}
          onChange={difficulty.field.onChange}
        />
      </Field>
      <VisibilityFields form={form} />
      <Row isTopAligned gap="md">
        <Stack isFlexible>
          <FormTextField
            control={control}
            name="seats"
            label={t('trips.editor.seats')}
            inputMode="numeric"
          />
        </Stack>
        <Stack isFlexible>
          <FormTextField
            control={control}
            name="price"
            label={t('trips.editor.price')}
            placeholder={t('trips.free')}
            suffix="₽"
            inputMode="decimal"
          />
        </Stack>
      </Row>
      <FormTextField
        control={control}
        name="lodging"
        label={t('trips.editor.lodging')}
        placeholder={t('trips.editor.lodgingPlaceholder')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('trips.editor.description')}
        multiline
      />
      <PhotosField
        label={t('trips.editor.cover')}
        hint={t('trips.editor.coverHint')}
        maximumCount={1}
        value={coverUrls.field.value}
        onChange={coverUrls.field.onChange}
        onPendingChange={onCoverPendingChange}
      />
    </>
  );
}

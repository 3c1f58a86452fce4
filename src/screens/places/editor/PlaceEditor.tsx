import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import { useRegions } from '../../../api/useRegions';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { Chip, ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { FormBody } from '../../../components/forms/FormBody';
import { FormTextField } from '../../../components/forms/TextField';
import { LocationField } from '../../../components/map/LocationField';
import { Notice } from '../../../components/Notice';
import { PhotosField } from '../../../components/photos/PhotosField';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { useCurrentUser } from '../../../store/hooks';
import { categoryIcons, PLACE_CATEGORIES } from '../categories';
import { type PlaceFields, PlaceForm, toPlaceFields } from './PlaceForm';

interface PlaceEditorProps {
  title: string;
  notice: string;
  submitLabel: string;
  defaultValues: PlaceForm;
  savePlace: (fields: PlaceFields) => Promise<unknown>;
  onSaved: () => void;
}

export function PlaceEditor({
  title,
  notice,
  submitLabel,
  defaultValues,
  savePlace,
  onSaved,
}: PlaceEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const region = useRegions().findRegion(useCurrentUser().regionIds[0]);
  const { control, formState, handleSubmit, setError } = useForm<PlaceForm>({
    resolver: classValidatorResolver(PlaceForm),
    defaultValues,
    mode: 'onTouched',
  });
  const category = useController({ control, name: 'category' });
  const point = useController({ control, name: 'point' });
  const photoUrls = useController({ control, name: 'photoUrls' });
  const [isPhotoPending, setIsPhotoPending] = useState(false);
  const markSaved = useDiscardGuard(formState.isDirty || isPhotoPending);

  async function submitPlace(values: PlaceForm): Promise<void> {
    try {
      await savePlace(toPlaceFields(values));
      markSaved();
      onSaved();
    } catch (error) {
      // The server knows which number ranges exist; the app checks only the length.
      if (toApiError(error).fields?.phone) {
        setError('phone', { message: 'common.validation.phone' });
      }
      toast.showError(error);
    }
  }

  // The invalid field can be outside the visible part of the form.
  const showInvalidInput = (): void => toast.showError({ status: null, code: 'validation_failed' });

  return (
    <>
      <AppBar title={title} onBack={navigation.goBack} />
      <FormBody
        footer={
          <Button
            label={submitLabel}
            isDisabled={isPhotoPending}
            isLoading={formState.isSubmitting}
            onPress={handleSubmit(submitPlace, showInvalidInput)}
          />
        }
      >
        <Notice icon={Info} tone="accent" text={notice} />
        <FormTextField control={control} name="name" label={t('places.form.name')} />
        <Field label={t('places.form.category')} errorKey={category.fieldState.error?.message}>
          <ChipGroup>
            {PLACE_CATEGORIES.map(value => (
              <Chip
                key={value}
                role="radio"
                icon={categoryIcons[value]}
                label={t(`places.category.${value}`)}
                isSelected={value === category.field.value}
                onPress={() => category.field.onChange(value)}
              />
            ))}
          </ChipGroup>
        </Field>
        <FormTextField control={control} name="address" label={t('places.form.address')} />
        <LocationField
          label={t('places.form.point')}
          value={point.field.value}
          errorKey={point.fieldState.error?.message}
          defaultCenter={region}
          onChange={point.field.onChange}
        />
        <FormTextField
          control={control}
          name="phone"
          label={t('places.form.phone')}
          hint={t('places.form.phoneHint')}
          placeholder="+7 900 123-45-67"
          inputMode="tel"
        />
        <FormTextField
          control={control}
          name="hours"
          label={t('places.form.hours')}
          placeholder={t('places.form.hoursPlaceholder')}
        />
        <PhotosField
          label={t('photos.label')}
          value={photoUrls.field.value}
          onChange={photoUrls.field.onChange}
          onPendingChange={setIsPhotoPending}
        />
        <FormTextField
          control={control}
          name="description"
          label={t('places.form.description')}
          multiline
        />
      </FormBody>
    </>
  );
}

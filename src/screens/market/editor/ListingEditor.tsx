import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { type Control, Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { ChipGroup } from '../../../components/Chip';
import { Field } from '../../../components/forms/Field';
import { FormBody } from '../../../components/forms/FormBody';
import { FormTextField } from '../../../components/forms/TextField';
import { FormPhotosField } from '../../../components/photos/FormPhotosField';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { CategoryChips } from '../categories';
import { type ListingFields, ListingForm, toListingFields } from './ListingForm';
import { ServiceLogField } from './ServiceLogField';

interface ListingEditorProps {
  title: string;
  submitLabel: string;
  defaultValues: ListingForm;
  saveListing: (fields: ListingFields) => Promise<{ error?: unknown }>;
  onSaved: () => void;
}

export function ListingEditor(props: ListingEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [hasPendingPhotos, setHasPendingPhotos] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm<ListingForm>({
    resolver: classValidatorResolver(ListingForm),
    defaultValues: props.defaultValues,
    mode: 'onTouched',
  });
  const { isDirty, isSubmitted, isSubmitting, isValid } = formState;
  const markSaved = useDiscardGuard(isDirty || hasPendingPhotos);

  async function submitListing(values: ListingForm): Promise<void> {
    const { error } = await props.saveListing(toListingFields(values));
    if (error) {
      if (toApiError(error).fields?.vehicleId) {
        setError('vehicleId', { message: 'market.serviceLog.unsynced' });
      }
      toast.showError(error);
      return;
    }
    markSaved();
    props.onSaved();
  }

  return (
    <>
      <AppBar title={props.title} onBack={navigation.goBack} />
      <FormBody
        footer={
          <>
            {isSubmitted && !isValid && (
              <Text variant="caption" color="dangerText" isCentered>
                {t('market.editor.checkFields')}
              </Text>
            )}
            <Button
              label={props.submitLabel}
              isDisabled={hasPendingPhotos}
              isLoading={isSubmitting}
              onPress={handleSubmit(submitListing)}
            />
          </>
        }
      >
        <FormPhotosField
          control={control}
          name="photoUrls"
          label={t('photos.label')}
          hint={t('market.editor.photosHint')}
          onPendingChange={setHasPendingPhotos}
        />
        <DetailFields control={control} />
      </FormBody>
    </>
  );
}

function DetailFields({ control }: { control: Control<ListingForm> }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Controller
        control={control}
        name="category"
        render={({ field, fieldState }) => (
          <Field label={t('market.editor.category')} errorKey={fieldState.error?.message}>
            <ChipGroup>
              <CategoryChips role="radio" value={field.value} onPress={field.onChange} />
            </ChipGroup>
          </Field>
        )}
      />
      <FormTextField
        control={control}
        name="title"
        label={t('market.editor.title')}
        placeholder={t('market.editor.titlePlaceholder')}
      />
      <FormTextField
        control={control}
        name="price"
        label={t('market.editor.price')}
        inputMode="decimal"
        suffix="₽"
      />
      <FormTextField
        control={control}
        name="city"
        label={t('market.city')}
        autoCapitalize="words"
      />
      <ServiceLogField control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t('market.editor.description')}
        placeholder={t('market.editor.descriptionPlaceholder')}
        multiline
      />
    </>
  );
}

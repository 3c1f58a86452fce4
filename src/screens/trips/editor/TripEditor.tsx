import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/forms/FormBody';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { toTripFields, type TripFields, TripForm } from './TripForm';
import { TripFormFields } from './TripFormFields';

const REQUIRED_FIELDS = ['title', 'startDate', 'meetPoint', 'vehicleTypes'] as const;

interface TripEditorProps {
  title: string;
  submitLabel: string;
  defaultValues: TripForm;
  saveTrip: (fields: TripFields) => Promise<unknown>;
  onSaved: () => void;
}

export function TripEditor({
  title,
  submitLabel,
  defaultValues,
  saveTrip,
  onSaved,
}: TripEditorProps): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm<TripForm>({
    resolver: classValidatorResolver(TripForm),
    defaultValues,
    mode: 'onTouched',
  });
  const { isDirty, isValid, isSubmitting } = form.formState;
  const markSaved = useDiscardGuard(isDirty);

  async function submitTrip(values: TripForm): Promise<void> {
    try {
      await saveTrip(toTripFields(values));
      markSaved();
      onSaved();
    } catch (error) {
      // Only the server can check these two rules.
      const { fields } = toApiError(error);
      if (fields?.startDate === 'past') {
        form.setError('startDate', { message: 'trips.validation.startInPast' });
      }
      if (fields?.seats === 'below_participants') {
        form.setError('seats', { message: 'trips.validation.seatsBelowParticipants' });
      }
      toast.showError(error);
    }
  }

  return (
    <>
      <AppBar title={title} onBack={navigation.goBack} />
      <FormBody
        footer={
          <>
            <MissingFields control={form.control} />
            <Button
              label={submitLabel}
              isDisabled={!isValid}
              isLoading={isSubmitting}
              onPress={form.handleSubmit(submitTrip)}
            />
          </>
        }
      >
        <TripFormFields form={form} />
      </FormBody>
    </>
  );
}

/** Says why the button is disabled before the user has reached every field. */
function MissingFields({ control }: { control: Control<TripForm> }): ReactElement | null {
  const { t } = useTranslation();
  const values = useWatch({ control, name: REQUIRED_FIELDS });
  const labels = REQUIRED_FIELDS.filter((_, index) => String(values[index] ?? '') === '').map(
    name => t(`trips.editor.${name}`),
  );
  return labels.length === 0 ? null : (
    <Text variant="caption" color="textMuted" isCentered>
      {t('trips.editor.missing', { fields: labels.join(', ') })}
    </Text>
  );
}

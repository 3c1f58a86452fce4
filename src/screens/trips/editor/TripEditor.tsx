import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toApiError } from '../../../api/errors';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/forms/FormBody';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { toTripFields, type TripFields, TripForm } from './TripForm';
import { TripFormFields } from './TripFormFields';

const REQUIRED_FIELDS = ['title', 'startDate', 'meetPoint', 'vehicleTypes'] as const;

// The rules that only the server can check.
const SERVER_ERRORS = [
  { name: 'startDate', reason: 'past', message: 'trips.validation.startInPast' },
  {
    name: 'seats',
    reason: 'below_participants',
    message: 'trips.validation.seatsBelowParticipants',
  },
  { name: 'clubId', reason: 'not_admin', message: 'trips.validation.notClubAdmin' },
  { name: 'trackId', reason: 'unavailable', message: 'tripPlan.track.unavailable' },
] as const;

type SavedStatus = 'draft' | 'published';

interface TripEditorProps {
  title: string;
  subtitle?: string;
  isPublished?: boolean;
  /** `defaultValues` hold input that exists nowhere else. */
  isRestored?: boolean;
  onEdit?: (values: TripForm) => void;
  defaultValues: TripForm;
  saveTrip: (fields: TripFields, status: SavedStatus) => Promise<unknown>;
  onSaved: () => void;
}

export function TripEditor({
  title,
  subtitle,
  isPublished,
  isRestored = false,
  onEdit,
  defaultValues,
  saveTrip,
  onSaved,
}: TripEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const form = useForm<TripForm>({
    resolver: classValidatorResolver(TripForm),
    defaultValues,
    mode: 'onTouched',
  });
  const { isDirty, isValid } = form.formState;
  const [isCoverPending, setIsCoverPending] = useState(false);
  const [savingStatus, setSavingStatus] = useState<SavedStatus>();
  const markSaved = useDiscardGuard(isDirty || isCoverPending || isRestored);

  const { subscribe } = form;
  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onEdit?.(values) }),
    [subscribe, onEdit],
  );

  async function submitTrip(values: TripForm, status: SavedStatus): Promise<void> {
    setSavingStatus(status);
    try {
      await saveTrip(toTripFields(values), status);
      markSaved();
      onSaved();
    } catch (error) {
      const { fields } = toApiError(error);
      SERVER_ERRORS.filter(({ name, reason }) => fields?.[name] === reason).forEach(
        ({ name, message }) => form.setError(name, { message }),
      );
      toast.showError(error);
    } finally {
      setSavingStatus(undefined);
    }
  }

  function renderButton(status: SavedStatus, label: string): ReactElement {
    return (
      <Stack isFlexible>
        <Button
          label={label}
          variant={status === 'draft' ? 'secondary' : 'primary'}
          isDisabled={!isValid || isCoverPending || (savingStatus ?? status) !== status}
          isLoading={savingStatus === status}
          onPress={form.handleSubmit(values => submitTrip(values, status))}
        />
      </Stack>
    );
  }

  return (
    <>
      <AppBar title={title} subtitle={subtitle} onBack={navigation.goBack} />
      <FormBody
        footer={
          <>
            <MissingFields control={form.control} />
            <Row>
              {!isPublished && renderButton('draft', t('trips.editor.saveDraft'))}
              {renderButton('published', t(isPublished ? 'common.save' : 'trips.editor.publish'))}
            </Row>
          </>
        }
      >
        <TripFormFields form={form} onCoverPendingChange={setIsCoverPending} />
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

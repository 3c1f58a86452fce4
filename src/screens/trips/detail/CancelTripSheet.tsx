import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCancelTripMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { CancellationForm } from './CancellationForm';
import { useStoreTrip } from './tripCache';

interface CancelTripSheetProps {
  tripId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function CancelTripSheet({ tripId, isOpen, onClose }: CancelTripSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const storeTrip = useStoreTrip();
  const [cancelTrip, { isLoading }] = useCancelTripMutation();
  const { control, handleSubmit } = useForm<CancellationForm>({
    resolver: classValidatorResolver(CancellationForm),
    defaultValues: { reason: '' },
  });

  async function submitCancellation({ reason }: CancellationForm): Promise<void> {
    try {
      storeTrip(await cancelTrip({ id: tripId, tripCancellation: { reason } }).unwrap());
      onClose();
      toast.showMessage(t('trips.notices.cancelled'));
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <Sheet title={t('trips.tools.cancel.title')} isOpen={isOpen} onClose={onClose}>
      <Text color="textSecondary">{t('trips.tools.cancel.message')}</Text>
      <FormTextField
        control={control}
        name="reason"
        label={t('trips.tools.cancel.reason')}
        placeholder={t('trips.tools.cancel.reasonPlaceholder')}
      />
      <Button
        variant="danger"
        label={t('trips.tools.cancel.action')}
        isLoading={isLoading}
        onPress={handleSubmit(submitCancellation)}
      />
    </Sheet>
  );
}

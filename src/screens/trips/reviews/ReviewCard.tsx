import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  type ReviewTarget,
  type TripDetail,
  useCreateTripReviewMutation,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/TextField';
import { Stack } from '../../../components/Stack';
import { StarInput } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { ReviewForm } from './ReviewForm';

interface ReviewCardProps {
  trip: TripDetail;
  target: ReviewTarget;
}

/** The form for one of a participant's two reviews. */
export function ReviewCard({ trip, target }: ReviewCardProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [createReview, { isLoading, isSuccess }] = useCreateTripReviewMutation();
  const { control, handleSubmit, formState } = useForm<ReviewForm>({
    resolver: classValidatorResolver(ReviewForm),
    defaultValues: { ...new ReviewForm() },
  });
  const stars = useController({ control, name: 'stars' });
  useDiscardGuard(formState.isDirty && !isSuccess);
  const title = t(`trips.reviews.${target}.title`);
  const question = t(`trips.reviews.${target}.question`, { name: trip.guide?.name });

  async function submitReview(values: ReviewForm): Promise<void> {
    await createReview({ id: trip.id, tripReviewCreate: { ...values, targetType: target } })
      .unwrap()
      .then(() => toast.showMessage(t('trips.reviews.sent')), toast.showError);
  }

  return (
    <Card isPadded>
      <Stack role="form" aria-label={title}>
        <Text role="heading" variant="cardTitle">
          {title}
        </Text>
        <Field label={question} errorKey={stars.fieldState.error?.message}>
          <StarInput label={question} value={stars.field.value} onChange={stars.field.onChange} />
        </Field>
        <FormTextField
          control={control}
          name="text"
          label={t('trips.reviews.text')}
          placeholder={t(`trips.reviews.${target}.placeholder`)}
          multiline
        />
        <Button
          label={t('trips.reviews.send')}
          isLoading={isLoading}
          isDisabled={isSuccess}
          onPress={handleSubmit(submitReview)}
        />
      </Stack>
    </Card>
  );
}

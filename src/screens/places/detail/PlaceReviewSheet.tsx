import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type PlaceDetail, useSavePlaceReviewMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/forms/Field';
import { FormTextField } from '../../../components/forms/TextField';
import { Sheet } from '../../../components/Sheet';
import { StarInput } from '../../../components/Stars';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { PlaceReviewForm } from './PlaceReviewForm';

interface PlaceReviewSheetProps {
  place: PlaceDetail;
  isOpen: boolean;
  onClose: () => void;
}

/** Writes or edits the viewer's review. Closing the sheet keeps what was typed. */
export function PlaceReviewSheet({ place, isOpen, onClose }: PlaceReviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [saveReview] = useSavePlaceReviewMutation();
  const { control, formState, handleSubmit, reset } = useForm<PlaceReviewForm>({
    resolver: classValidatorResolver(PlaceReviewForm),
    values: { stars: place.ownReview?.stars ?? 0, text: place.ownReview?.text ?? '' },
  });
  const stars = useController({ control, name: 'stars' });
  useDiscardGuard(formState.isDirty);

  async function submitReview(values: PlaceReviewForm): Promise<void> {
    const placeReviewWrite = { ...values };
    try {
      await saveReview({ id: place.id, placeReviewWrite }).unwrap();
      reset(placeReviewWrite);
      onClose();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <Sheet title={t('places.review.title')} isOpen={isOpen} onClose={onClose}>
      <Field label={t('places.review.stars')} errorKey={stars.fieldState.error?.message}>
        <StarInput
          label={t('places.review.stars')}
          value={stars.field.value}
          onChange={stars.field.onChange}
        />
      </Field>
      <FormTextField control={control} name="text" label={t('places.review.text')} multiline />
      <Button
        label={t(place.ownReview ? 'common.save' : 'places.review.publish')}
        isLoading={formState.isSubmitting}
        onPress={handleSubmit(submitReview)}
      />
    </Sheet>
  );
}

import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { DecisionReason } from '../../api/generated';
import { Button, type ButtonProps } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { FormTextField } from '../../components/forms/TextField';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { ReasonForm } from './ReasonForm';

const SUGGESTIONS = {
  rejectTrack: ['protectedLand', 'duplicate', 'notOffRoad'],
  rejectPlace: ['wrongDetails', 'duplicate', 'notOffRoad'],
  remove: ['advertising', 'abuse', 'fraud'],
  removePhoto: ['indecent', 'advertising'],
  suspend: ['abuse', 'fraud', 'repeated'],
} as const;

interface ReasonButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  decision: keyof typeof SUGGESTIONS;
  /** What the decision is about. */
  subject: string;
  sendDecision: (decisionReason: DecisionReason) => Promise<{ error?: unknown }>;
}

/** A decision against something. It opens a sheet that asks for the reason. */
export function ReasonButton({
  decision,
  subject,
  sendDecision,
  ...buttonProps
}: ReasonButtonProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, setValue, formState } = useForm<ReasonForm>({
    resolver: classValidatorResolver(ReasonForm),
    defaultValues: { reason: '' },
  });
  const reason = useWatch({ control, name: 'reason' });
  const label = t(`moderation.${decision}.action`);

  async function submitDecision(values: ReasonForm): Promise<void> {
    const { error } = await sendDecision({ ...values });
    if (error) {
      toast.showError(error);
      return;
    }
    setIsOpen(false);
    toast.showMessage(t(`moderation.${decision}.done`));
  }

  return (
    <>
      <Button
        isSmall
        variant="danger"
        label={label}
        accessibleLabel={`${label}: ${subject}`}
        onPress={() => setIsOpen(true)}
        {...buttonProps}
      />
      <Sheet
        title={t(`moderation.${decision}.title`)}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Text color="textSecondary">{t(`moderation.${decision}.message`, { subject })}</Text>
        <ChipGroup>
          {SUGGESTIONS[decision].map(name => {
            const text = t(`moderation.reason.suggestions.${name}`);
            return (
              <Chip
                key={name}
                role="radio"
                label={text}
                isSelected={reason === text}
                onPress={() => setValue('reason', text, { shouldValidate: true })}
              />
            );
          })}
        </ChipGroup>
        <FormTextField control={control} name="reason" label={t('moderation.reason.label')} />
        <Button
          variant="danger"
          label={label}
          isLoading={formState.isSubmitting}
          onPress={handleSubmit(submitDecision)}
        />
      </Sheet>
    </>
  );
}

import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  type ReportReason,
  type ReportTargetType,
  useCreateReportMutation,
} from '../api/generated';
import { Button } from './Button';
import { Chip, ChipGroup } from './Chip';
import { Field } from './forms/Field';
import { FormTextField } from './forms/TextField';
import { ReportForm } from './ReportForm';
import { useToast } from './Toast';

const REASONS: ReportReason[] = ['spam', 'abuse', 'fraud', 'danger', 'inappropriate', 'other'];

export interface ReportTarget {
  targetType: ReportTargetType;
  targetId: string;
}

/** The second step of `ContentMenu`. */
export function ReportStep({
  onSent,
  ...target
}: ReportTarget & { onSent: () => void }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [createReport, { isLoading }] = useCreateReportMutation();
  const [id] = useState(() => createUuid());
  const { control, handleSubmit } = useForm<ReportForm>({
    resolver: classValidatorResolver(ReportForm),
    defaultValues: { comment: '' },
  });
  const { field, fieldState } = useController({ control, name: 'reason' });

  async function submitReport(values: ReportForm): Promise<void> {
    const { error } = await createReport({ reportCreate: { id, ...target, ...values } });
    if (error) {
      toast.showError(error);
    } else {
      toast.showMessage(t('profile.report.done'));
      onSent();
    }
  }

  return (
    <>
      <Field label={t('profile.report.reason')} errorKey={fieldState.error?.message}>
        <ChipGroup>
          {REASONS.map(reason => (
            <Chip
              key={reason}
              role="radio"
              label={t(`profile.report.reasons.${reason}`)}
              isSelected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </ChipGroup>
      </Field>
      <FormTextField
        control={control}
        name="comment"
        label={t('profile.report.comment')}
        hint={t('profile.report.hint')}
        multiline
      />
      <Button
        label={t('profile.report.submit')}
        isLoading={isLoading}
        onPress={handleSubmit(submitReport)}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/forms/FormBody';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';

export interface EditorProps<Values> {
  title: string;
  submitLabel: string;
  saveValues: (values: Values) => Promise<unknown>;
  onSaved: () => void;
}

interface EditorFrameProps<Values extends FieldValues> extends EditorProps<Values> {
  form: UseFormReturn<Values>;
  isUploadPending: boolean;
  children: ReactNode;
}

/** The app bar, submit button and discard guard of the club and news editors. */
export function EditorFrame<Values extends FieldValues>({
  title,
  submitLabel,
  saveValues,
  onSaved,
  form,
  isUploadPending,
  children,
}: EditorFrameProps<Values>): ReactElement {
  const navigation = useNavigation();
  const toast = useToast();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const markSaved = useDiscardGuard(isDirty || isUploadPending);

  async function submitValues(values: Values): Promise<void> {
    try {
      await saveValues(values);
      markSaved();
      onSaved();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <>
      <AppBar title={title} onBack={navigation.goBack} />
      <FormBody
        footer={
          <Button
            label={submitLabel}
            isDisabled={isUploadPending}
            isLoading={isSubmitting}
            onPress={form.handleSubmit(submitValues)}
          />
        }
      >
        {children}
      </FormBody>
    </>
  );
}

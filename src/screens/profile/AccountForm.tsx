import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type MeUpdate, useUpdateMeMutation } from '../../api/generated';
import { AppBar } from '../../components/AppBar';
import { Button } from '../../components/Button';
import { FormBody } from '../../components/forms/FormBody';
import { Screen } from '../../components/Screen';
import { useToast } from '../../components/Toast';
import { useDiscardGuard } from '../../components/useDiscardGuard';

interface AccountFormProps<Values extends MeUpdate> {
  title: string;
  form: UseFormReturn<Values>;
  isSaveDisabled?: boolean;
  children: ReactNode;
}

/** A screen that saves the values of `form` to the signed-in user and closes. */
export function AccountForm<Values extends MeUpdate>({
  title,
  form,
  isSaveDisabled,
  children,
}: AccountFormProps<Values>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const markSaved = useDiscardGuard(useFormState({ control: form.control }).isDirty);

  async function saveValues(meUpdate: Values): Promise<void> {
    const { error } = await updateMe({ meUpdate });
    if (error) {
      toast.showError(error);
    } else {
      markSaved();
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <AppBar title={title} onBack={navigation.goBack} />
      <FormBody
        footer={
          <Button
            label={t('common.save')}
            isDisabled={isSaveDisabled}
            isLoading={isLoading}
            onPress={form.handleSubmit(saveValues)}
          />
        }
      >
        {children}
      </FormBody>
    </Screen>
  );
}

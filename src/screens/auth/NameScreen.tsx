import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '../../api/generated';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { AuthLayout } from './AuthLayout';
import { NameForm } from './NameForm';

export function NameScreen(): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [updateMe, { isLoading }] = useUpdateMeMutation();
  const { control, handleSubmit } = useForm<NameForm>({
    resolver: classValidatorResolver(NameForm),
    defaultValues: { name: '' },
  });
  const submitName = handleSubmit(({ name }) =>
    updateMe({ meUpdate: { name } }).unwrap().catch(toast.showError),
  );

  return (
    <AuthLayout title={t('auth.name.title')} scene="autumn">
      <Text color="textSecondary">{t('auth.name.intro')}</Text>
      <FormTextField
        control={control}
        name="name"
        label={t('auth.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => submitName()}
      />
      <Button label={t('auth.name.submit')} isLoading={isLoading} onPress={submitName} />
    </AuthLayout>
  );
}

import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/TextField';
import { Text } from '../../components/Text';
import { useCurrentUser } from '../../store/hooks';
import { AccountForm } from '../profile/AccountForm';
import { EmergencyContactForm } from './EmergencyContactForm';

export function EmergencyContactScreen(): ReactElement {
  const { t } = useTranslation();
  const { emergencyContact, sharesContactsWithGuides } = useCurrentUser();
  const form = useForm<EmergencyContactForm>({
    resolver: classValidatorResolver(EmergencyContactForm),
    defaultValues: { emergencyContact },
  });
  return (
    <AccountForm title={t('settings.emergency.title')} form={form}>
      <Text color="textSecondary">{t('settings.emergency.intro')}</Text>
      <FormTextField
        control={form.control}
        name="emergencyContact"
        label={t('settings.emergency.label')}
        placeholder={t('settings.emergency.placeholder')}
        hint={t(`settings.emergency.${sharesContactsWithGuides ? 'sharedHint' : 'hiddenHint'}`)}
      />
    </AccountForm>
  );
}

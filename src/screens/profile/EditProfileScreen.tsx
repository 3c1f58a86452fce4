import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/forms/TextField';
import { PhotosField } from '../../components/photos/PhotosField';
import { useCurrentUser } from '../../store/hooks';
import { AccountForm } from './AccountForm';
import { ProfileForm } from './ProfileForm';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, avatarUrl } = useCurrentUser();
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm<ProfileForm>({
    resolver: classValidatorResolver(ProfileForm),
    defaultValues: { name, avatarUrl },
  });
  const { field: avatar } = useController({ control: form.control, name: 'avatarUrl' });
  return (
    <AccountForm title={t('profile.edit.title')} form={form} isSaveDisabled={isUploading}>
      <PhotosField
        label={t('profile.edit.photo')}
        hint={t('profile.edit.photoHint')}
        maximumCount={1}
        isSquare
        value={avatar.value ? [avatar.value] : []}
        onChange={urls => avatar.onChange(urls[0] ?? null)}
        onPendingChange={setIsUploading}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('auth.name.label')}
        hint={t('auth.name.intro')}
        autoComplete="name"
        autoCapitalize="words"
      />
    </AccountForm>
  );
}

import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useCreateStoryMutation } from '../../../api/generated';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/forms/FormBody';
import { FormTextField } from '../../../components/forms/TextField';
import { FormPhotosField } from '../../../components/photos/FormPhotosField';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { StoryForm } from './StoryForm';
import { StoryTripField } from './StoryTripField';

export function NewStoryScreen({
  route,
}: StaticScreenProps<{ tripId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [createStory] = useCreateStoryMutation();
  // A retry after a lost response sends the same id, so it creates no second story.
  const [id] = useState(() => createUuid());
  const [hasPendingPhotos, setHasPendingPhotos] = useState(false);
  const { control, formState, handleSubmit } = useForm<StoryForm>({
    resolver: classValidatorResolver(StoryForm),
    defaultValues: { ...new StoryForm(), tripId: route.params?.tripId ?? null },
    mode: 'onTouched',
  });
  const markSaved = useDiscardGuard(formState.isDirty || hasPendingPhotos);

  async function postStory(values: StoryForm): Promise<void> {
    const { error } = await createStory({ storyCreate: { ...values, id } });
    if (error) {
      toast.showError(error);
      return;
    }
    markSaved();
    navigation.dispatch(StackActions.replace('Story', { storyId: id }));
  }

  return (
    <Screen>
      <AppBar title={t('stories.editor.title')} onBack={navigation.goBack} />
      <FormBody
        footer={
          <Button
            label={t('stories.editor.post')}
            isDisabled={hasPendingPhotos}
            isLoading={formState.isSubmitting}
            onPress={handleSubmit(postStory)}
          />
        }
      >
        <FormPhotosField
          control={control}
          name="photoUrls"
          label={t('photos.label')}
          hint={t('stories.editor.photosHint')}
          onPendingChange={setHasPendingPhotos}
        />
        <FormTextField
          control={control}
          name="caption"
          label={t('stories.editor.caption')}
          placeholder={t('stories.editor.captionPlaceholder')}
          multiline
        />
        <Controller
          control={control}
          name="tripId"
          render={({ field }) => <StoryTripField value={field.value} onChange={field.onChange} />}
        />
      </FormBody>
    </Screen>
  );
}

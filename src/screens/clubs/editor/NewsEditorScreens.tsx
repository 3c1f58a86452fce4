import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import {
  useCreateClubNewsMutation,
  useGetClubNewsQuery,
  useUpdateClubNewsMutation,
} from '../../../api/generated';
import { FormTextField } from '../../../components/forms/TextField';
import { PhotosField } from '../../../components/photos/PhotosField';
import { Screen } from '../../../components/Screen';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { EditorFrame, type EditorProps } from './EditorFrame';
import { NewsForm } from './NewsForm';

export function NewClubNewsScreen({ route }: StaticScreenProps<{ clubId: string }>): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const [createNews] = useCreateClubNewsMutation();
  const [id] = useState(() => createUuid());
  return (
    <Screen>
      <NewsEditor
        title={t('clubs.news.newTitle')}
        submitLabel={t('clubs.news.publish')}
        hint={t('clubs.news.notificationHint')}
        defaultValues={{ ...new NewsForm() }}
        saveValues={values =>
          createNews({ id: route.params.clubId, clubNewsCreate: { ...values, id } }).unwrap()
        }
        onSaved={goBack}
      />
    </Screen>
  );
}

export function EditClubNewsScreen({
  route,
}: StaticScreenProps<{ clubId: string; newsId: string }>): ReactElement {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const target = { id: route.params.clubId, newsId: route.params.newsId };
  const query = useGetClubNewsQuery(target);
  const [updateNews] = useUpdateClubNewsMutation();
  const title = t('clubs.news.editTitle');
  return (
    <QueryScreen query={query} title={title} skeleton="rows" onBack={goBack}>
      {({ text, photoUrls, editedAt }) => (
        <NewsEditor
          // A cached copy renders first. A newer version must replace the form's defaults.
          key={editedAt}
          title={title}
          submitLabel={t('common.save')}
          defaultValues={{ text, photoUrls }}
          saveValues={values => updateNews({ ...target, clubNewsContent: { ...values } }).unwrap()}
          onSaved={goBack}
        />
      )}
    </QueryScreen>
  );
}

function NewsEditor({
  defaultValues,
  hint,
  ...editorProps
}: EditorProps<NewsForm> & { defaultValues: NewsForm; hint?: string }): ReactElement {
  const { t } = useTranslation();
  const [isUploadPending, setIsUploadPending] = useState(false);
  const form = useForm<NewsForm>({ resolver: classValidatorResolver(NewsForm), defaultValues });
  const { control } = form;
  const photos = useController({ control, name: 'photoUrls', rules: { deps: 'text' } }).field;
  return (
    <EditorFrame {...editorProps} form={form} isUploadPending={isUploadPending}>
      <FormTextField
        control={control}
        name="text"
        label={t('clubs.news.text')}
        placeholder={t('clubs.news.textPlaceholder')}
        hint={hint}
        multiline
      />
      <PhotosField
        label={t('clubs.news.photos')}
        value={photos.value}
        onChange={photos.onChange}
        onPendingChange={setIsUploadPending}
      />
    </EditorFrame>
  );
}

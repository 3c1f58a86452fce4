import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '../../../components/forms/Field';
import { RegionField } from '../../../components/forms/RegionField';
import { FormTextField } from '../../../components/forms/TextField';
import { PhotosField } from '../../../components/photos/PhotosField';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ClubForm } from './ClubForm';
import { EditorFrame, type EditorProps } from './EditorFrame';

interface ClubEditorProps extends EditorProps<ClubForm> {
  defaultValues: ClubForm;
  /** The pending requests, which opening the club approves. */
  requestCount?: number;
}

export function ClubEditor({
  defaultValues,
  requestCount = 0,
  ...editorProps
}: ClubEditorProps): ReactElement {
  const { t } = useTranslation();
  const [isUploadPending, setIsUploadPending] = useState(false);
  const form = useForm<ClubForm>({
    resolver: classValidatorResolver(ClubForm),
    defaultValues,
    mode: 'onTouched',
  });
  const { control } = form;
  const region = useController({ control, name: 'regionId' }).field;
  const photo = useController({ control, name: 'photoUrl' }).field;
  const closure = useController({ control, name: 'isClosed' }).field;
  const openHint =
    requestCount > 0 ? t('clubs.editor.openingAdmitsHint') : t('clubs.editor.openHint');

  return (
    <EditorFrame {...editorProps} form={form} isUploadPending={isUploadPending}>
      <FormTextField control={control} name="name" label={t('clubs.editor.name')} />
      <RegionField value={region.value} onChange={region.onChange} />
      <Field
        label={t('clubs.editor.access')}
        hint={closure.value ? t('clubs.editor.closedHint') : openHint}
      >
        <SegmentedControl
          radioGroupLabel={t('clubs.editor.access')}
          options={[
            { value: 'open', label: t('clubs.open') },
            { value: 'closed', label: t('clubs.closed') },
          ]}
          value={closure.value ? 'closed' : 'open'}
          onChange={value => closure.onChange(value === 'closed')}
        />
      </Field>
      <FormTextField
        control={control}
        name="description"
        label={t('clubs.editor.description')}
        placeholder={t('clubs.editor.descriptionPlaceholder')}
        multiline
      />
      <PhotosField
        label={t('clubs.editor.photo')}
        maximumCount={1}
        value={photo.value ? [photo.value] : []}
        onChange={urls => photo.onChange(urls[0] ?? null)}
        onPendingChange={setIsUploadPending}
      />
    </EditorFrame>
  );
}

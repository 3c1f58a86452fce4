import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { useAdapters } from '../../../adapters/adapters';
import { DocumentTooLargeError, type PickedDocument } from '../../../adapters/documents';
import { toApiError } from '../../../api/errors';
import { api, type TrackDetail } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/forms/FormBody';
import { SelectField } from '../../../components/forms/SelectField';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useAppDispatch, useCurrentUser } from '../../../store/hooks';
import { uploadFile } from '../../../store/uploads';
import { suggestTitle, TrackForm } from './TrackForm';
import { TrackFormFields } from './TrackFormFields';

const MAXIMUM_GPX_BYTES = 25 * 1024 * 1024;
const TOO_LARGE_KEY = 'tracks.validation.fileTooLarge';

/** Returns the translation key for a refusal that only another file can resolve. */
function getFileErrorKey(error: unknown): string | undefined {
  const { code } = toApiError(error);
  if (code === 'body_too_large') {
    return TOO_LARGE_KEY;
  }
  return code.startsWith('gpx_') ? `tracks.errors.${code}` : undefined;
}

interface TrackUploadFormProps {
  defaultValues?: Partial<TrackForm>;
  /** Reports whether leaving would lose input. */
  onDirtyChange?: (isDirty: boolean) => void;
  onUploaded: (track: TrackDetail) => void;
}

/** Picks and uploads a GPX file. It fills a screen or a `ModalScreen`, and never navigates. */
export function TrackUploadForm({
  defaultValues,
  onDirtyChange,
  onUploaded,
}: TrackUploadFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { documents } = useAdapters();
  const { regionIds } = useCurrentUser();
  const form = useForm<TrackForm>({
    resolver: classValidatorResolver(TrackForm),
    defaultValues: { ...new TrackForm(), regionId: regionIds[0] ?? '', ...defaultValues },
    mode: 'onTouched',
  });
  // A retry of the same file sends the same id, so it creates no second track.
  const [upload, setUpload] = useState<PickedDocument & { trackId: string }>();
  const [fileErrorKey, setFileErrorKey] = useState<string>();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef<AbortController>(undefined);
  const { isDirty, isSubmitting } = form.formState;
  const hasInput = isDirty || upload !== undefined;

  useEffect(() => onDirtyChange?.(hasInput), [hasInput, onDirtyChange]);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function pickFile(): Promise<void> {
    try {
      const document = await documents.pickDocument({ maximumBytes: MAXIMUM_GPX_BYTES });
      if (document) {
        if (['', suggestTitle(upload?.name ?? '')].includes(form.getValues('title'))) {
          form.setValue('title', suggestTitle(document.name));
          form.clearErrors('title');
        }
        setUpload({ ...document, trackId: createUuid() });
        setFileErrorKey(undefined);
      }
    } catch (error) {
      const isTooLarge = error instanceof DocumentTooLargeError;
      setFileErrorKey(isTooLarge ? TOO_LARGE_KEY : 'tracks.validation.fileUnreadable');
    }
  }

  async function uploadTrack(values: TrackForm): Promise<void> {
    if (!upload) {
      return;
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress(0);
    try {
      const fields = { ...values, id: upload.trackId };
      const track = await dispatch(
        uploadFile<TrackDetail>({
          url: '/tracks',
          file: upload.file,
          fields,
          signal,
          onProgress: setProgress,
        }),
      );
      dispatch(api.util.invalidateTags(['tracks']));
      onUploaded(track);
    } catch (error) {
      if (!signal.aborted) {
        setFileErrorKey(getFileErrorKey(error));
        toast.showError(error);
      }
    }
  }

  function submitForm(): void {
    if (!upload) {
      setFileErrorKey('tracks.validation.fileMissing');
    }
    void form.handleSubmit(uploadTrack)();
  }

  const progressLabel = t('tracks.upload.progress', { percent: Math.round(progress * 100) });
  return (
    <FormBody
      footer={
        <Button
          label={isSubmitting ? progressLabel : t('tracks.upload.submit')}
          isLoading={isSubmitting}
          onPress={submitForm}
        />
      }
    >
      <SelectField
        label={t('tracks.upload.file')}
        icon={FileUp}
        valueText={upload ? upload.name || t('tracks.upload.file') : ''}
        hint={t('tracks.upload.fileHint')}
        errorKey={fileErrorKey}
        onPress={pickFile}
      />
      <TrackFormFields control={form.control} />
      <Text variant="caption" color="textMuted">
        {t('tracks.upload.moderationHint')}
      </Text>
    </FormBody>
  );
}

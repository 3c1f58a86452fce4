import { classValidatorResolver } from '@hookform/resolvers/class-validator';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { type TrackDetail, useGetTrackQuery, useUpdateTrackMutation } from '../../../api/generated';
import { AppBar } from '../../../components/AppBar';
import { Button } from '../../../components/Button';
import { FormBody } from '../../../components/forms/FormBody';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { TrackForm } from './TrackForm';
import { TrackFormFields } from './TrackFormFields';
import { TrackUploadForm } from './TrackUploadForm';

export function UploadTrackScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isDirty, setIsDirty] = useState(false);
  const markSaved = useDiscardGuard(isDirty);
  return (
    <Screen>
      <AppBar title={t('tracks.upload.title')} onBack={navigation.goBack} />
      <TrackUploadForm
        onDirtyChange={setIsDirty}
        onUploaded={track => {
          markSaved();
          navigation.dispatch(StackActions.replace('Track', { trackId: track.id }));
        }}
      />
    </Screen>
  );
}

export function EditTrackScreen({ route }: StaticScreenProps<{ trackId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetTrackQuery({ id: route.params.trackId });
  return (
    <QueryScreen query={query} title={t('tracks.edit')} skeleton="rows" onBack={navigation.goBack}>
      {track => <TrackEditor track={track} />}
    </QueryScreen>
  );
}

function TrackEditor({ track }: { track: TrackDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [updateTrack] = useUpdateTrackMutation();
  const { id, title, regionId, vehicleTypes, description } = track;
  const { control, formState, handleSubmit } = useForm<TrackForm>({
    resolver: classValidatorResolver(TrackForm),
    defaultValues: { title, regionId, vehicleTypes, description },
    mode: 'onTouched',
  });
  const markSaved = useDiscardGuard(formState.isDirty);

  async function saveTrack(values: TrackForm): Promise<void> {
    try {
      await updateTrack({ id, trackUpdate: { ...values } }).unwrap();
      markSaved();
      navigation.goBack();
    } catch (error) {
      toast.showError(error);
    }
  }

  return (
    <>
      <AppBar title={t('tracks.edit')} onBack={navigation.goBack} />
      <FormBody
        footer={
          <Button
            label={t('common.save')}
            isLoading={formState.isSubmitting}
            onPress={handleSubmit(saveTrack)}
          />
        }
      >
        {track.status === 'approved' && (
          <Notice icon={Info} text={t('common.approval.editNotice')} />
        )}
        <TrackFormFields control={control} />
      </FormBody>
    </>
  );
}

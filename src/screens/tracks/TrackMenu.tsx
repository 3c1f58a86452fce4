import { useNavigation } from '@react-navigation/native';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type TrackDetail, useDeleteTrackMutation } from '../../api/generated';
import { useConfirm } from '../../components/ConfirmDialog';
import { ContentMenu } from '../../components/ContentMenu';
import { IconButton } from '../../components/IconButton';
import { useToast } from '../../components/Toast';
import { removeDownloadedTrack, selectIsTrackDownloaded } from '../../store/downloadedTracks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function TrackMenu({ track }: { track: TrackDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const toast = useToast();
  const isDownloaded = useAppSelector(state => selectIsTrackDownloaded(state, track.id));
  const [deleteTrack] = useDeleteTrackMutation();
  const [isOpen, setIsOpen] = useState(false);

  function confirmAction(action: 'delete' | 'removeDownload'): Promise<boolean> {
    return confirm({
      title: t(`tracks.${action}.title`),
      message: t(`tracks.${action}.message`),
      confirmLabel: t(`tracks.${action}.action`),
      isDestructive: true,
    });
  }

  async function removeDownload(): Promise<void> {
    if (await confirmAction('removeDownload')) {
      await dispatch(removeDownloadedTrack(track.id)).catch(toast.showError);
    }
  }

  async function deleteOwnTrack(): Promise<void> {
    if (await confirmAction('delete')) {
      await deleteTrack({ id: track.id }).unwrap().then(navigation.goBack, toast.showError);
    }
  }

  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.menu')} onPress={() => setIsOpen(true)} />
      <ContentMenu
        title={track.title}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        targetType="track"
        targetId={track.id}
        author={track.author}
        actions={[
          track.canEdit && {
            label: t('common.edit'),
            icon: Pencil,
            onPress: () => navigation.navigate('EditTrack', { trackId: track.id }),
          },
          isDownloaded && {
            label: t('tracks.removeDownload.action'),
            icon: CircleMinus,
            onPress: removeDownload,
          },
          track.canEdit && {
            label: t('tracks.delete.action'),
            icon: Trash,
            isDestructive: true,
            onPress: deleteOwnTrack,
          },
        ]}
      />
    </>
  );
}

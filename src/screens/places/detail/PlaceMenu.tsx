import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type PlaceDetail, useDeletePlaceMutation } from '../../../api/generated';
import { useConfirm } from '../../../components/ConfirmDialog';
import { ContentMenu } from '../../../components/ContentMenu';
import { IconButton } from '../../../components/IconButton';
import { useToast } from '../../../components/Toast';
import { useCurrentUser } from '../../../store/hooks';

export function PlaceMenu({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const user = useCurrentUser();
  const [deletePlace] = useDeletePlaceMutation();
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const question = {
      title: t('places.delete.title'),
      message: t('places.delete.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    };
    if (await confirm(question)) {
      await deletePlace({ id: place.id }).unwrap().then(navigation.goBack, toast.showError);
    }
  }

  const ownActions = [
    {
      label: t('common.edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditPlace', { placeId: place.id }),
    },
    { label: t('common.delete'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label={t('common.menu')} onPress={() => setIsOpen(true)} />
      <ContentMenu
        title={place.name}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        targetType="place"
        targetId={place.id}
        author={place.canEdit ? user : null}
        actions={place.canEdit ? ownActions : []}
      />
    </>
  );
}

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';

export function NewListingButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Plus}
      variant="primary"
      label={t('market.editor.newTitle')}
      onPress={() => navigation.navigate('NewListing')}
    />
  );
}

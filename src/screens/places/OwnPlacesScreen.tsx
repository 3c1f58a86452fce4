import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { ApprovalTag } from '../../components/Approval';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PlaceRow } from './PlaceRow';

export function OwnPlacesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const places = usePagedList('listPlaces', { scope: 'mine' });
  const proposeAction = {
    label: t('places.propose'),
    onPress: () => navigation.navigate('ProposePlace'),
  };
  return (
    <Screen>
      <AppBar title={t('places.own.title')} onBack={navigation.goBack}>
        <IconButton icon={Plus} variant="primary" {...proposeAction} />
      </AppBar>
      <PagedList
        list={places}
        layout="rows"
        renderItem={place => (
          <PlaceRow place={place}>
            <ApprovalTag record={place} />
          </PlaceRow>
        )}
        emptyState={
          <EmptyState
            title={t('places.own.emptyTitle')}
            message={t('places.own.emptyMessage')}
            action={proposeAction}
          />
        }
      />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { ListingCard } from './ListingCard';
import { NewListingButton } from './NewListingButton';

export function MyListingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <AppBar title={t('market.mine.title')} onBack={navigation.goBack}>
        <NewListingButton />
      </AppBar>
      <PagedList
        list={usePagedList('listMyListings', {})}
        layout="grid"
        renderItem={listing => <ListingCard listing={listing} />}
        emptyState={
          <EmptyState
            title={t('market.mine.emptyTitle')}
            message={t('market.empty.message')}
            action={{
              label: t('market.empty.action'),
              onPress: () => navigation.navigate('NewListing'),
            }}
          />
        }
      />
    </Screen>
  );
}

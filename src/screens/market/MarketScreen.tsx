import { useNavigation } from '@react-navigation/native';
import Tags from 'lucide-react-native/icons/tags';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingCategory } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Stack } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { CategoryChips } from './categories';
import { FilterChip } from './FilterChip';
import { FilterForm, toListingFilters } from './FilterForm';
import { ListingCard } from './ListingCard';
import { NewListingButton } from './NewListingButton';

export function MarketScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState<ListingCategory>();
  const [filterValues, setFilterValues] = useState(new FilterForm());
  const query = useDebouncedValue(searchText.trim()) || undefined;
  const search = { query, category, ...toListingFilters(filterValues) };
  const listings = usePagedList('listListings', search);

  function resetSearch(): void {
    setSearchText('');
    setCategory(undefined);
    setFilterValues(new FilterForm());
  }

  const emptyState = Object.values(search).some(value => value !== undefined) ? (
    <EmptyState
      scene="dusk"
      title={t('common.nothingFound')}
      message={t('market.empty.filteredMessage')}
      action={{ label: t('market.empty.showAll'), onPress: resetSearch }}
    />
  ) : (
    <EmptyState
      title={t('market.empty.title')}
      message={t('market.empty.message')}
      action={{ label: t('market.empty.action'), onPress: () => navigation.navigate('NewListing') }}
    />
  );

  return (
    <Screen>
      <AppBar title={t('market.title')} onBack={navigation.goBack}>
        <IconButton
          icon={Tags}
          label={t('market.mine.title')}
          onPress={() => navigation.navigate('MyListings')}
        />
        <NewListingButton />
      </AppBar>
      <Stack gap="sm" isFlexible>
        <Stack hasGutter>
          <SearchField label={t('market.search')} value={searchText} onChange={setSearchText} />
        </Stack>
        <ChipRow>
          <FilterChip values={filterValues} onChange={setFilterValues} />
          <CategoryChips
            role="checkbox"
            value={category}
            onPress={pressed => setCategory(pressed === category ? undefined : pressed)}
          />
        </ChipRow>
        <PagedList
          // A new search starts at the top.
          key={JSON.stringify(search)}
          list={listings}
          layout="grid"
          renderItem={listing => <ListingCard listing={listing} />}
          emptyState={emptyState}
        />
      </Stack>
    </Screen>
  );
}

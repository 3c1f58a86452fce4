import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePagedList } from '../../../api/usePagedList';
import { AppBar } from '../../../components/AppBar';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { SectionHeader } from '../../../components/SectionHeader';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { ClubRow } from './ClubRow';

export function ClubsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const clubs = usePagedList('listClubs', { query });
  const openEditor = (): void => navigation.navigate('NewClub');

  const ownClubs = clubs.items?.filter(club => club.role) ?? [];
  const otherClubs = clubs.items?.filter(club => !club.role);
  // The user's clubs come first. When they fill every loaded page, the list has no end to reach.
  const needsNextPage = otherClubs?.length === 0 && clubs.hasMore && !clubs.error;
  useEffect(() => {
    if (needsNextPage) {
      clubs.loadMore();
    }
  }, [needsNextPage, clubs]);

  function renderEmptyState(): ReactElement {
    const createAction = { label: t('clubs.create'), onPress: openEditor };
    if (ownClubs.length > 0) {
      return <></>;
    }
    return query ? (
      <EmptyState
        title={t('common.nothingFound')}
        message={t('common.checkSpelling')}
        secondaryAction={createAction}
      />
    ) : (
      <EmptyState
        title={t('clubs.empty.title')}
        message={t('clubs.empty.message')}
        action={createAction}
        secondaryAction={{
          label: t('trips.empty.changeRegions'),
          onPress: () => navigation.navigate('Regions'),
        }}
      />
    );
  }

  return (
    <Screen>
      <AppBar title={t('common.tabs.Clubs')} subtitle={t('clubs.subtitle')}>
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('clubs.editor.newTitle')}
          onPress={openEditor}
        />
      </AppBar>
      <Stack gap="sm" isFlexible>
        <Stack hasGutter>
          <SearchField label={t('clubs.search')} value={searchText} onChange={setSearchText} />
        </Stack>
        <PagedList
          list={{ ...clubs, items: otherClubs }}
          layout="rows"
          renderItem={club => <ClubRow club={club} />}
          emptyState={renderEmptyState()}
          header={
            <>
              {ownClubs.length > 0 && (
                <>
                  <SectionHeader title={t('clubs.myClubs')} />
                  <RowGroup>
                    {ownClubs.map(club => (
                      <ClubRow key={club.id} club={club} />
                    ))}
                  </RowGroup>
                </>
              )}
              {Boolean(otherClubs?.length) && (
                <SectionHeader title={query ? t('clubs.inAllRegions') : t('clubs.inYourRegions')} />
              )}
            </>
          }
        />
      </Stack>
    </Screen>
  );
}

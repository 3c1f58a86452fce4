import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { addRefetch } from '../../../api/addRefetch';
import { usePagedList } from '../../../api/usePagedList';
import { PagedList } from '../../../components/PagedList';
import { SearchField } from '../../../components/SearchField';
import { EmptyState } from '../../../components/states/EmptyState';
import { useDebouncedValue } from '../../../lib/useDebouncedValue';
import { MemberRow } from './MemberRow';
import type { SectionProps } from './sections';

export function MembersSection({ club, header, refetchClub }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const members = usePagedList('listClubMembers', { id: club.id, query });
  return (
    <PagedList
      list={addRefetch(members, refetchClub)}
      layout="rows"
      header={
        <>
          {header}
          <SearchField
            label={t('clubs.members.search')}
            value={searchText}
            onChange={setSearchText}
          />
        </>
      }
      renderItem={member => <MemberRow clubId={club.id} member={member} />}
      emptyState={
        <EmptyState
          scene={null}
          title={t('common.nothingFound')}
          message={t('common.checkSpelling')}
        />
      }
    />
  );
}

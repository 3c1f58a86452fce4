import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addRefetch } from '../../../api/addRefetch';
import { usePagedList } from '../../../api/usePagedList';
import { PagedList } from '../../../components/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { NewsCard } from './NewsCard';
import type { SectionProps } from './sections';

export function NewsSection({ club, header, refetchClub }: SectionProps): ReactElement {
  const { t } = useTranslation();
  const news = usePagedList('listClubNews', { id: club.id });
  return (
    <PagedList
      list={addRefetch(news, refetchClub)}
      layout="cards"
      header={header}
      renderItem={item => <NewsCard news={item} />}
      emptyState={
        <EmptyState
          scene={null}
          title={t('clubs.news.emptyTitle')}
          message={club.canManage ? t('clubs.news.emptyForAdmin') : t('clubs.news.emptyForMember')}
        />
      }
    />
  );
}

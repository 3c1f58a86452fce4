import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useRefetchOnResume } from '../../components/useRefetchOnResume';

export const PREVIEW_LIMIT = 3;

interface ListPreviewProps<Item> {
  title: string;
  query: {
    currentData?: { items: Item[]; nextCursor: string | null };
    isFetching: boolean;
    refetch: () => unknown;
  };
  /** Returns a row with a `key`. */
  renderItem: (item: Item) => ReactElement;
  emptyText: string;
  onShowAll: () => void;
}

/** A section with the first rows of a list, and a way to the rest. */
export function ListPreview<Item>({
  title,
  query,
  renderItem,
  emptyText,
  onShowAll,
}: ListPreviewProps<Item>): ReactElement {
  const { t } = useTranslation();
  useRefetchOnResume(query.refetch);
  const page = query.currentData;
  const showAll = { label: t('trips.showAll'), onPress: onShowAll };
  return (
    <>
      <SectionHeader title={title} action={page?.nextCursor ? showAll : undefined} />
      {page === undefined && (
        <Button
          variant="text"
          label={t(query.isFetching ? 'common.loading' : 'common.retry')}
          isLoading={query.isFetching}
          onPress={query.refetch}
        />
      )}
      {page?.items.length === 0 && <Text color="textSecondary">{emptyText}</Text>}
      {page && page.items.length > 0 && <RowGroup>{page.items.map(renderItem)}</RowGroup>}
    </>
  );
}

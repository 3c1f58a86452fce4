import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListRegionsQuery } from '../api/generated';
import { useRegions } from '../api/useRegions';
import { matchesQuery } from '../lib/search';
import { spacing } from '../theme/tokens';
import { RowGroupItem } from './Card';
import { Checkbox } from './Checkbox';
import { SearchField } from './SearchField';
import { Stack } from './Stack';
import { EmptyState } from './states/EmptyState';
import { ErrorState } from './states/ErrorState';
import { Skeleton } from './states/Skeleton';
import { VirtualList } from './VirtualList';

interface RegionListProps {
  role: 'checkbox' | 'radio';
  selectedIds: string[];
  /** Listed before the other regions. */
  pinnedIds: string[];
  onPressRegion: (regionId: string) => void;
}

/** The searchable list of all regions. It fills its parent. */
export function RegionList({
  role,
  selectedIds,
  pinnedIds,
  onPressRegion,
}: RegionListProps): ReactElement {
  const { t } = useTranslation();
  const { data, error, refetch } = useListRegionsQuery(undefined, {
    refetchOnMountOrArgChange: false,
  });
  const { regions, getRegionName } = useRegions();
  const [query, setQuery] = useState('');
  const matches = regions
    .filter(region => matchesQuery(`${region.name} ${region.nameRu}`, query))
    .sort(
      (first, second) =>
        Number(pinnedIds.includes(second.id)) - Number(pinnedIds.includes(first.id)),
    );

  function renderPlaceholder(): ReactElement {
    if (data) {
      return (
        <EmptyState
          scene={null}
          title={t('common.nothingFound')}
          message={t('common.checkSpelling')}
        />
      );
    }
    return error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton shape="rows" />;
  }

  return (
    <Stack isFlexible>
      <Stack hasGutter>
        <SearchField label={t('common.searchRegions')} value={query} onChange={setQuery} />
      </Stack>
      <VirtualList
        data={matches}
        keyExtractor={region => region.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === matches.length - 1}>
            <Checkbox
              role={role}
              label={getRegionName(item.id)}
              isChecked={selectedIds.includes(item.id)}
              onPress={() => onPressRegion(item.id)}
            />
          </RowGroupItem>
        )}
        ListEmptyComponent={renderPlaceholder()}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.content}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xxl },
});

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { type PlaceSummary, useListPlacesQuery } from '../../api/generated';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SearchField } from '../../components/SearchField';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../i18n/errorMessages';
import { useDebouncedValue } from '../../lib/useDebouncedValue';
import { useColors } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { categoryIcons } from './categories';

interface PlaceSearchProps {
  onSelect: (place: PlaceSummary) => void;
}

/** Finds a place of the directory by name or address, for `LocationField`'s `renderSearch`. */
export function PlaceSearch({ onSelect }: PlaceSearchProps): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  return (
    <Stack hasGutter gap="sm" style={styles.search}>
      <SearchField label={t('places.search')} value={text} onChange={setText} />
      {query !== '' && <SearchResults query={query} onSelect={onSelect} />}
    </Stack>
  );
}

function SearchResults({ query, onSelect }: PlaceSearchProps & { query: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { currentData, error, isFetching, refetch } = useListPlacesQuery(
    { query },
    { refetchOnReconnect: true },
  );
  if (!currentData) {
    return error && !isFetching ? (
      <Row isSpread>
        <Text color="textSecondary" style={styles.message}>
          {getErrorMessage(error)}
        </Text>
        <Button variant="text" isSmall label={t('common.retry')} onPress={refetch} />
      </Row>
    ) : (
      <ActivityIndicator aria-label={t('common.loading')} color={colors.accentText} />
    );
  }
  if (currentData.items.length === 0) {
    return <Text color="textSecondary">{t('places.noMatchPickOnMap')}</Text>;
  }
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.results}>
      <RowGroup>
        {currentData.items.map(place => (
          <ListRow
            key={place.id}
            title={place.name}
            subtitle={place.address}
            leading={<IconTile icon={categoryIcons[place.category]} />}
            onPress={() => onSelect(place)}
          />
        ))}
      </RowGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.md },
  results: { maxHeight: 200 },
  message: { flex: 1 },
});

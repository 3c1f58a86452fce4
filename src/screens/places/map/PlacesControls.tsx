import { useNavigation } from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { PlaceCategory } from '../../../api/generated';
import { BackButton } from '../../../components/AppBar';
import { Chip, ChipRow } from '../../../components/Chip';
import { IconButton } from '../../../components/IconButton';
import { SearchField } from '../../../components/SearchField';
import { Row, Stack } from '../../../components/Stack';
import { spacing } from '../../../theme/tokens';
import { PLACE_CATEGORIES } from '../categories';

export const CONTROLS_HEIGHT = 120;

export interface PlaceFilters {
  query: string;
  category?: PlaceCategory;
}

interface PlacesControlsProps {
  filters: PlaceFilters;
  onChange: (filters: PlaceFilters) => void;
}

export function PlacesControls({ filters, onChange }: PlacesControlsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack gap="sm" style={styles.controls}>
      <Row hasGutter>
        <BackButton onPress={navigation.goBack} />
        <Stack isFlexible>
          <SearchField
            label={t('places.search')}
            value={filters.query}
            onChange={query => onChange({ ...filters, query })}
          />
        </Stack>
        <IconButton
          icon={Store}
          label={t('places.own.title')}
          onPress={() => navigation.navigate('OwnPlaces')}
        />
      </Row>
      <ChipRow>
        {[undefined, ...PLACE_CATEGORIES].map(category => (
          <Chip
            key={category ?? 'all'}
            role="radio"
            label={t(`places.categories.${category ?? 'all'}`)}
            isSelected={category === filters.category}
            onPress={() => onChange({ ...filters, category })}
          />
        ))}
      </ChipRow>
    </Stack>
  );
}

const styles = StyleSheet.create({ controls: { paddingTop: spacing.md } });

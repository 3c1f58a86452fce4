import PencilLine from 'lucide-react-native/icons/pencil-line';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VehicleType } from '../../../api/generated';
import { RowGroup, RowGroupItem } from '../../../components/Card';
import { ChipRow } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SearchField } from '../../../components/SearchField';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { useBottomPadding } from '../../../components/useBottomPadding';
import { vehicleIcons } from '../../../components/vehicleIcons';
import { VehicleTypeChips } from '../../../components/VehicleTypeChips';
import { VirtualList } from '../../../components/VirtualList';
import { spacing } from '../../../theme/tokens';
import { searchModels } from './catalogue';
import type { ModelChoice } from './VehicleForm';

/** The searchable catalogue. It fills its parent. */
export function ModelPicker({
  onSelect,
}: {
  onSelect: (model: ModelChoice) => void;
}): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  const [query, setQuery] = useState('');
  const [vehicleTypes, setVehicleTypes] = useState<VehicleType[]>([]);
  const models = searchModels(query, vehicleTypes);

  function selectOtherModel(): void {
    const type = vehicleTypes[0] ?? 'atv';
    const meter = type === 'enduro' ? 'hours' : 'km';
    onSelect({ modelId: null, modelName: query.trim(), type, meter });
  }

  return (
    <Stack gap="sm" isFlexible>
      <Stack hasGutter>
        <SearchField label={t('garage.editor.search')} value={query} onChange={setQuery} />
      </Stack>
      <ChipRow>
        <VehicleTypeChips value={vehicleTypes} onChange={setVehicleTypes} />
      </ChipRow>
      <VirtualList
        data={models}
        keyExtractor={model => model.id}
        renderItem={({ item: { id, name, type, meter }, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === models.length - 1}>
            <ListRow
              title={name}
              subtitle={t(`common.vehicleTypes.${type}`)}
              leading={<IconTile icon={vehicleIcons[type]} />}
              onPress={() => onSelect({ modelId: id, modelName: name, type, meter })}
            />
          </RowGroupItem>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <RowGroup>
              <ListRow
                title={t('garage.editor.otherModel')}
                subtitle={t('garage.editor.otherModelHint')}
                leading={<IconTile icon={PencilLine} tone="neutral" />}
                onPress={selectOtherModel}
              />
            </RowGroup>
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            scene={null}
            title={t('common.nothingFound')}
            message={t('garage.editor.noModels')}
          />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={{ paddingHorizontal: spacing.gutter, paddingBottom }}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });

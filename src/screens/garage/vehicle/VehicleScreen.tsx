import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppBar } from '../../../components/AppBar';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Card, RowGroupItem } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row, Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { Text } from '../../../components/Text';
import { useRefreshControl } from '../../../components/useRefreshControl';
import { VirtualList } from '../../../components/VirtualList';
import { formatMoney } from '../../../lib/numbers';
import type { GarageVehicle } from '../../../store/garage/selectors';
import { syncGarage } from '../../../store/garage/thunks';
import { useAppDispatch } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';
import { formatVehicleSubtitle } from '../garageText';
import { getServiceSchedule, sortEntries } from '../serviceSchedule';
import { SyncNotices } from '../SyncNotices';
import { VehicleGate } from '../VehicleGate';
import { CostsByYear, sumCosts } from './CostsByYear';
import { EntryRow } from './EntryRow';
import { NextServiceSection } from './NextServiceSection';
import { ReadingCard } from './ReadingCard';
import { VehicleMenu } from './VehicleMenu';

function VehicleDetails({ vehicle }: { vehicle: GarageVehicle }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const refreshControl = useRefreshControl(() => dispatch(syncGarage()));
  const schedule = getServiceSchedule(vehicle);
  const entries = sortEntries(vehicle.entries);
  const totalCost = sumCosts(entries);

  const header = (
    <Stack style={styles.header}>
      <SyncNotices />
      <ReadingCard vehicle={vehicle} schedule={schedule} />
      <NextServiceSection vehicle={vehicle} schedule={schedule} />
      <Row isSpread style={styles.logHeader}>
        <SectionHeader title={t('garage.log.title')} />
        {totalCost > 0 && (
          <Text variant="control" color="accentText">
            {t('garage.log.total', { cost: formatMoney(totalCost) })}
          </Text>
        )}
      </Row>
    </Stack>
  );

  return (
    <>
      <AppBar
        title={vehicle.name}
        subtitle={formatVehicleSubtitle(vehicle)}
        onBack={navigation.goBack}
      >
        <VehicleMenu vehicle={vehicle} />
      </AppBar>
      <VirtualList
        data={entries}
        keyExtractor={entry => entry.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === entries.length - 1}>
            <EntryRow entry={item} meter={vehicle.meter} />
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Card>
            <EmptyState
              scene={null}
              title={t('garage.log.emptyTitle')}
              message={t('garage.log.emptyMessage')}
            />
          </Card>
        }
        ListFooterComponent={totalCost > 0 ? <CostsByYear entries={entries} /> : null}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      <BottomBar>
        <Button
          icon={Plus}
          label={t('garage.vehicle.addService')}
          onPress={() => navigation.navigate('NewServiceEntry', { vehicleId: vehicle.id })}
        />
      </BottomBar>
    </>
  );
}

export function VehicleScreen({ route }: StaticScreenProps<{ vehicleId: string }>): ReactElement {
  return (
    <VehicleGate vehicleId={route.params.vehicleId}>
      {vehicle => <VehicleDetails vehicle={vehicle} />}
    </VehicleGate>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  header: { paddingBottom: spacing.md },
  logHeader: { alignItems: 'flex-end' },
});

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyTripsScope } from '../../../api/generated';
import { Chip, ChipRow } from '../../../components/Chip';
import { PagedList } from '../../../components/PagedList';
import { EmptyState } from '../../../components/states/EmptyState';
import { TripRow } from '../TripRow';
import { useMyTrips } from './useMyTrips';

const SCOPES: MyTripsScope[] = ['upcoming', 'past', 'drafts'];

export function MyTrips({ onFindTrip }: { onFindTrip: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [scope, setScope] = useState<MyTripsScope>('upcoming');
  const trips = useMyTrips(scope);
  const emptyAction =
    scope === 'drafts'
      ? { label: t('trips.create'), onPress: () => navigation.navigate('NewTrip') }
      : { label: t('trips.mine.find'), onPress: onFindTrip };
  return (
    <>
      <ChipRow>
        {SCOPES.map(value => (
          <Chip
            key={value}
            role="radio"
            label={t(`trips.mine.${value}.label`)}
            isSelected={value === scope}
            onPress={() => setScope(value)}
          />
        ))}
      </ChipRow>
      <PagedList
        list={trips}
        layout="rows"
        renderItem={trip => <TripRow trip={trip} />}
        emptyState={
          <EmptyState
            title={t(`trips.mine.${scope}.emptyTitle`)}
            message={t(`trips.mine.${scope}.emptyMessage`)}
            action={emptyAction}
          />
        }
      />
    </>
  );
}

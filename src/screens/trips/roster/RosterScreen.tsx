import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../adapters/adapters';
import { type Roster, useGetTripRosterQuery } from '../../../api/generated';
import { AppBar } from '../../../components/AppBar';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Notice, OfflineNotice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatCard } from '../../../components/StatCard';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { UserRow } from '../../../components/UserRow';
import { formatMoney } from '../../../lib/numbers';
import { useSavedFallback } from '../../../store/savedTrips/useSavedFallback';
import { createRosterFile } from './rosterFile';
import { RosterRow } from './RosterRow';

export function RosterScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { files } = useAdapters();
  const { tripId } = route.params;
  const query = useSavedFallback(useGetTripRosterQuery({ id: tripId }), tripId, 'roster');
  const title = t('trips.roster.title');
  return (
    <QueryScreen query={query} title={title} skeleton="rows" onBack={navigation.goBack}>
      {roster => (
        <>
          <AppBar title={title} subtitle={roster.tripTitle} onBack={navigation.goBack}>
            <IconButton
              icon={Download}
              label={t('trips.roster.export')}
              isDisabled={roster.participants.length === 0}
              onPress={() => files.exportFile(createRosterFile(t, roster)).catch(toast.showError)}
            />
          </AppBar>
          <ScrollBody onRefresh={query.refetch}>
            <OfflineNotice />
            {roster.isFrozen && (
              <Notice icon={Lock} tone="neutral" text={t('trips.roster.frozen')} />
            )}
            {roster.participants.length === 0 ? (
              <EmptyState
                title={t('trips.card.noParticipants')}
                message={t('trips.roster.emptyMessage')}
              />
            ) : (
              <Participants tripId={tripId} roster={roster} />
            )}
            {roster.waitlist.length > 0 && <Waitlist roster={roster} />}
          </ScrollBody>
        </>
      )}
    </QueryScreen>
  );
}

function Participants({ tripId, roster }: { tripId: string; roster: Roster }): ReactElement {
  const { t } = useTranslation();
  const { participants, seats, price } = roster;
  const paidCount = participants.filter(entry => entry.isPaid).length;
  const formatShare = (taken: number, total: number): string =>
    t('trips.card.seatsTaken', { taken, total });
  const collected = { label: t('trips.roster.collected'), value: formatMoney(paidCount * price) };
  return (
    <>
      <StatCard
        stats={[
          { label: t('trips.card.seats'), value: formatShare(participants.length, seats) },
          { label: t('trips.roster.paid'), value: formatShare(paidCount, participants.length) },
          ...(price > 0 ? [collected] : []),
        ]}
      />
      <RowGroup>
        {participants.map(entry => (
          <RosterRow key={entry.user.id} tripId={tripId} entry={entry} isFrozen={roster.isFrozen} />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {t('trips.roster.privacy')}
      </Text>
    </>
  );
}

function Waitlist({ roster: { waitlist } }: { roster: Roster }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t('trips.roster.waitlist', { count: waitlist.length })} />
      <RowGroup>
        {waitlist.map((user, index) => (
          <UserRow
            key={user.id}
            user={user}
            avatarSize={36}
            subtitle={t('trips.roster.waitlistPosition', { position: index + 1 })}
          />
        ))}
      </RowGroup>
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripDetail } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';

export function TripPeople({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<Avatar user={trip.guide} />}
          title={trip.guide?.name ?? t('common.deletedUser')}
          trailing={<Tag label={t('trips.badges.guide')} />}
        />
      </RowGroup>
      {trip.description !== '' && (
        <>
          <SectionHeader title={t('trips.card.about')} />
          <Text color="textSecondary" selectable>
            {trip.description}
          </Text>
        </>
      )}
      <SectionHeader title={t('trips.card.participants', { count: trip.participants.length })} />
      {trip.participants.length === 0 ? (
        <Text color="textSecondary">{t('trips.card.noParticipants')}</Text>
      ) : (
        <RowGroup>
          {trip.participants.map(participant => (
            <ListRow
              key={participant.id}
              leading={<Avatar user={participant} size={36} />}
              title={participant.name}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}

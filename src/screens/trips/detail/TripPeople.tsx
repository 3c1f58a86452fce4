import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { TripDetail } from '../../../api/generated';
import { RowGroup } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { Row } from '../../../components/Stack';
import { Rating } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { UserRow } from '../../../components/UserRow';
import { spacing } from '../../../theme/tokens';
import { GuideBadge } from '../GuideBadge';

export function TripPeople({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const { guide, participants, waitlistCount } = trip;
  return (
    <>
      <RowGroup>
        <UserRow user={guide}>
          <Row style={styles.badges}>
            <GuideBadge badge={trip.guideBadge} />
            {trip.guideRating !== null && <Rating value={trip.guideRating} />}
          </Row>
        </UserRow>
      </RowGroup>
      {trip.description !== '' && (
        <>
          <SectionHeader title={t('trips.card.about')} />
          <Text color="textSecondary" selectable>
            {trip.description}
          </Text>
        </>
      )}
      <SectionHeader title={t('trips.card.participants', { count: participants.length })} />
      {participants.length === 0 ? (
        <Text color="textSecondary">{t('trips.card.noParticipants')}</Text>
      ) : (
        <RowGroup>
          {participants.map(participant => (
            <UserRow key={participant.id} user={participant} avatarSize={36} />
          ))}
        </RowGroup>
      )}
      {waitlistCount > 0 && (
        <Text variant="metadata">{t('trips.card.waitlistCount', { count: waitlistCount })}</Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ badges: { marginTop: spacing.xs } });

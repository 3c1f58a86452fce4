import { useNavigation } from '@react-navigation/native';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripDetail } from '../../../api/generated';
import { RowGroup } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { UserRow } from '../../../components/UserRow';
import { useOpenDirectChat } from '../../chats/useOpenDirectChat';
import { GuideStanding } from '../guides/GuideStanding';
import { ToolRow } from './ToolRow';

/** The guide, and the ways to reach the guide and the group. */
export function TripContacts({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openDirectChat = useOpenDirectChat();
  const { guide } = trip;
  const draft = t('trips.card.messageDraft', { title: trip.title });
  const messageButton = guide && !trip.isGuide && (
    <IconButton
      icon={MessageCircle}
      variant="secondary"
      label={t('trips.card.messageGuide')}
      onPress={() => openDirectChat(guide.id, { draft })}
    />
  );
  return (
    <RowGroup>
      <UserRow user={guide} action={messageButton}>
        <GuideStanding badge={trip.guideBadge} rating={trip.guideRating} />
      </UserRow>
      {trip.canOpenChat && (
        <ToolRow
          icon={MessagesSquare}
          title={t('trips.card.chat')}
          subtitle={t('trips.card.chatHint')}
          onPress={() => navigation.navigate('Chat', { chatId: trip.id })}
        />
      )}
    </RowGroup>
  );
}

export function TripParticipants({ trip }: { trip: TripDetail }): ReactElement {
  const { t } = useTranslation();
  const { participants, waitlistCount } = trip;
  return (
    <>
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

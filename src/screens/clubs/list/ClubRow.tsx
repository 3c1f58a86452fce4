import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ClubSummary } from '../../../api/generated';
import { useRegions } from '../../../api/useRegions';
import { CountBadge } from '../../../components/CountBadge';
import { ListRow } from '../../../components/ListRow';
import { Cover } from '../../../components/photos/Cover';
import { Row } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { useCurrentUser } from '../../../store/hooks';
import { radius } from '../../../theme/tokens';
import { JoinClubButton } from '../JoinClubButton';
import { RoleTag } from '../RoleTag';

export const ClubRow = memo(function ClubRow({ club }: { club: ClubSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRegionName } = useRegions();
  const isLocal = useCurrentUser().regionIds.includes(club.regionId);
  const facts = [
    club.isClosed && !club.role && t('clubs.closed'),
    // A wrapped line keeps the number with its noun.
    t('clubs.memberCount', { count: club.memberCount }).replace(' ', '\u00a0'),
    !isLocal && getRegionName(club.regionId),
  ];
  return (
    <ListRow
      title={club.name}
      subtitle={facts.filter(Boolean).join(' · ')}
      leading={
        <View style={styles.cover}>
          <Cover url={club.photoUrl} id={club.id} />
        </View>
      }
      trailing={club.canJoin ? null : <MembershipState club={club} />}
      // The key keeps a typed note from moving to another club when the row is recycled.
      action={club.canJoin && <JoinClubButton key={club.id} club={club} isInRow />}
      onPress={() => navigation.navigate('Club', { clubId: club.id })}
    />
  );
});

function MembershipState({ club }: { club: ClubSummary }): ReactElement {
  const { t } = useTranslation();
  const { membershipStatus, role, unreadCount } = club;
  return (
    <Row gap="xs">
      {role && <RoleTag role={role} />}
      {membershipStatus && membershipStatus !== 'member' && (
        <Tag label={t(`clubs.statuses.${membershipStatus}`)} />
      )}
      {unreadCount > 0 && (
        <View accessible role="img" aria-label={t('clubs.unreadCount', { count: unreadCount })}>
          <CountBadge count={unreadCount} />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  cover: { width: 54, height: 54, borderRadius: radius.input, overflow: 'hidden' },
});

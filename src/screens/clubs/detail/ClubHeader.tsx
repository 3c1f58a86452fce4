import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubDetail } from '../../../api/generated';
import { useRegions } from '../../../api/useRegions';
import { Card } from '../../../components/Card';
import { DetailHero } from '../../../components/DetailHero';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Cover } from '../../../components/photos/Cover';
import { Stack } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';

interface ClubHeaderProps {
  club: ClubDetail;
  actions: ReactNode;
}

export function ClubHeader({ club, actions }: ClubHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getRegionName } = useRegions();
  return (
    <>
      <DetailHero
        height={150}
        actions={actions}
        tags={<Tag tone="overlayLight" icon={MapPin} label={getRegionName(club.regionId)} />}
      >
        <Cover url={club.photoUrl} id={club.id} variant="full" />
      </DetailHero>
      <Stack gap="xs">
        <Text variant="overline">
          {club.isClosed ? t('clubs.closedClub') : t('clubs.openClub')} ·{' '}
          {t('clubs.memberCount', { count: club.memberCount })}
        </Text>
        <Title>{club.name}</Title>
        {/* Members find the description in the menu, which leaves the screen to the news. */}
        {!club.role && club.description !== '' && (
          <Text color="textSecondary">{club.description}</Text>
        )}
      </Stack>
      {club.requestCount > 0 && (
        <Card>
          <ListRow
            title={t('clubs.requests.count', { count: club.requestCount })}
            leading={<IconTile icon={UserPlus} tone="warning" />}
            onPress={() => navigation.navigate('ClubRequests', { clubId: club.id })}
          />
        </Card>
      )}
      {club.membershipStatus === 'pending' && Boolean(club.note) && (
        <Card isPadded>
          <Text variant="label" color="textSecondary">
            {t('clubs.request.yourNote')}
          </Text>
          <Text>{club.note}</Text>
        </Card>
      )}
    </>
  );
}

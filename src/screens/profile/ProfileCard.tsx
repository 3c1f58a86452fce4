import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profile } from '../../api/generated';
import { useRegions } from '../../api/useRegions';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { chooseLandscape, Landscape } from '../../components/Landscape';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatDate } from '../../lib/dates';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';

const AVATAR_SIZE = 88;
const MAXIMUM_LISTED_REGIONS = 3;

interface ProfileCardProps {
  profile: Profile;
  /** The buttons below the facts. */
  children: ReactNode;
}

export function ProfileCard({ profile, children }: ProfileCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getRegionName } = useRegions();
  const regions = profile.regionIds.slice(0, MAXIMUM_LISTED_REGIONS).map(getRegionName).join(', ');
  const hiddenRegionCount = profile.regionIds.length - MAXIMUM_LISTED_REGIONS;
  return (
    <Card>
      <View style={styles.banner}>
        <Landscape {...chooseLandscape(profile.id)} />
      </View>
      <Stack style={styles.body}>
        <View style={styles.avatarRing}>
          <Avatar user={profile} size={AVATAR_SIZE} />
        </View>
        <Stack gap="xs">
          <Text role="heading" variant="title">
            {profile.name}
          </Text>
          <Text color="textSecondary">
            {hiddenRegionCount > 0 ? `${regions} +${hiddenRegionCount}` : regions}
          </Text>
          <Text variant="metadata">
            {t('profile.followerCount', { count: profile.followerCount })} ·{' '}
            {t('profile.memberSince', { date: formatDate(profile.createdAt, 'MMMM yyyy') })}
          </Text>
        </Stack>
        {children}
      </Stack>
    </Card>
  );
}

const useStyles = createStyles(colors => ({
  banner: { height: 104 },
  body: { padding: spacing.lg, paddingTop: 0 },
  avatarRing: {
    alignSelf: 'flex-start',
    marginTop: -AVATAR_SIZE / 2,
    marginLeft: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));

import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import type { StoryView } from '../../api/generated';
import { Card } from '../../components/Card';
import { FollowButton } from '../../components/FollowButton';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { UserRow } from '../../components/UserRow';
import { formatAge } from '../../lib/dates';
import { formatNumber } from '../../lib/numbers';
import { useAppDispatch } from '../../store/hooks';
import { sizes, spacing } from '../../theme/tokens';
import { GuideBadge } from '../trips/GuideBadge';
import { setStoryLiked } from './likes';

const PHOTO_ASPECT_RATIO = 4 / 3;
const FEED_CAPTION_LINES = 4;

interface StoryCardProps {
  story: StoryView;
  /** On the story's own screen, which shows the whole caption and has the comments below. */
  isExpanded?: boolean;
  onOpenMenu: (story: StoryView) => void;
}

export const StoryCard = memo(function StoryCard({
  story,
  isExpanded,
  onOpenMenu,
}: StoryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, trip } = story;
  const openStory = (): void => navigation.navigate('Story', { storyId: story.id });
  const canFollow = !story.isAuthorFollowed && !story.canDelete;

  return (
    <Card>
      <UserRow
        user={author}
        avatarSize={40}
        titleLines={1}
        subtitle={formatAge(story.createdAt)}
        trailing={canFollow ? null : <GuideBadge badge={story.authorBadge} />}
        action={canFollow && <FollowButton user={author} isFollowed={false} isSmall />}
      />
      <PhotoPager urls={story.photoUrls} aspectRatio={PHOTO_ASPECT_RATIO} />
      <View style={styles.body}>
        {story.caption !== '' &&
          (isExpanded ? (
            <Text selectable style={styles.caption}>
              {story.caption}
            </Text>
          ) : (
            <Pressable role="link" onPress={openStory} style={styles.caption}>
              <Text numberOfLines={FEED_CAPTION_LINES}>{story.caption}</Text>
            </Pressable>
          ))}
        {trip && (
          <Touchable
            aria-label={t('stories.openTrip', { title: trip.title })}
            onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
            style={[styles.action, styles.trip]}
          >
            <Icon icon={Compass} color="accentText" size={18} />
            <Text variant="control" color="accentText" numberOfLines={1} style={styles.tripTitle}>
              {trip.title}
            </Text>
          </Touchable>
        )}
        <Row gap="md">
          <LikeButton story={story} />
          {!isExpanded && (
            <Touchable
              aria-label={t('stories.comments.count', { count: story.commentCount })}
              onPress={openStory}
              style={styles.action}
            >
              <Icon icon={MessageCircle} color="textSecondary" size={22} />
              <Text variant="metadata">{formatNumber(story.commentCount)}</Text>
            </Touchable>
          )}
          <View style={styles.menu}>
            <IconButton
              icon={Ellipsis}
              variant="plain"
              label={t('stories.menu')}
              onPress={() => onOpenMenu(story)}
            />
          </View>
        </Row>
      </View>
    </Card>
  );
});

function LikeButton({ story }: { story: StoryView }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const { id, isLiked, likeCount } = story;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isLiked}
      aria-label={t('stories.likes', { count: likeCount })}
      onPress={() => dispatch(setStoryLiked(id, !isLiked, showError))}
      style={styles.action}
    >
      <Icon
        icon={Heart}
        color={isLiked ? 'dangerText' : 'textSecondary'}
        isFilled={isLiked}
        size={22}
      />
      <Text variant="metadata">{formatNumber(likeCount)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  caption: { paddingTop: spacing.sm },
  action: {
    minWidth: sizes.hitArea,
    minHeight: sizes.hitArea,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  trip: { marginBottom: -spacing.xs },
  tripTitle: { flex: 1 },
  menu: { marginLeft: 'auto', marginRight: -spacing.md },
});

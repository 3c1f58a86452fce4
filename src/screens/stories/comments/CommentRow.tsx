import { useNavigation } from '@react-navigation/native';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoryComment } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { formatAge } from '../../../lib/dates';
import { sizes, spacing } from '../../../theme/tokens';

const AVATAR_SIZE = 32;
const INDENT_WIDTH = 20;
// Deeper replies would leave no room for text; the line above each names its parent.
const MAXIMUM_INDENT_DEPTH = 2;

interface CommentRowProps {
  comment: StoryComment;
  onReply: (comment: StoryComment) => void;
  onOpenMenu: (comment: StoryComment) => void;
}

export const CommentRow = memo(function CommentRow({
  comment,
  onReply,
  onOpenMenu,
}: CommentRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { author, depth, parentAuthorName } = comment;
  const marginLeft = Math.min(depth, MAXIMUM_INDENT_DEPTH) * INDENT_WIDTH;
  return (
    <View style={[styles.comment, { marginLeft }]}>
      <Row gap="xs">
        <Touchable
          onPress={() => navigation.navigate('Profile', { userId: author.id })}
          style={styles.author}
        >
          <Avatar user={author} size={AVATAR_SIZE} />
          <View style={styles.shrinking}>
            <Text variant="control" numberOfLines={1}>
              {author.name}
            </Text>
            {depth > 0 && (
              <Row gap="xs">
                <Icon icon={CornerDownRight} color="textMuted" size={13} />
                <Text
                  variant="caption"
                  color="textMuted"
                  numberOfLines={1}
                  style={styles.shrinking}
                >
                  {parentAuthorName ?? t('stories.comments.hiddenParent')}
                </Text>
              </Row>
            )}
          </View>
        </Touchable>
        <IconButton
          icon={Ellipsis}
          variant="plain"
          label={t('stories.comments.menu', { name: author.name })}
          onPress={() => onOpenMenu(comment)}
        />
      </Row>
      <View style={styles.content}>
        <Text selectable>{comment.text}</Text>
        <Row gap="md" style={styles.actions}>
          <Text variant="metadata" numberOfLines={1} style={styles.shrinking}>
            {formatAge(comment.createdAt)}
          </Text>
          <Button
            variant="text"
            isSmall
            label={t('stories.comments.reply')}
            accessibleLabel={t('stories.comments.replyTo', { name: author.name })}
            onPress={() => onReply(comment)}
          />
        </Row>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  comment: { paddingTop: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  author: {
    flex: 1,
    minHeight: sizes.hitArea,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  content: { paddingLeft: AVATAR_SIZE + spacing.sm, paddingRight: spacing.md },
  actions: { marginTop: -6 },
  shrinking: { flexShrink: 1 },
});

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { type StoryComment, useCreateCommentMutation } from '../../../api/generated';
import { BottomBar } from '../../../components/BottomBar';
import { ComposerInput } from '../../../components/forms/ComposerInput';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { useDiscardGuard } from '../../../components/useDiscardGuard';
import { textLimits } from '../../../lib/validation';
import { useColors } from '../../../theme/theme';
import { sizes } from '../../../theme/tokens';

interface CommentComposerProps {
  storyId: string;
  /** The comment that the draft answers. */
  parent: StoryComment | undefined;
  onClearParent: () => void;
}

// A retry of the same text sends the same id, so a lost response creates no second comment.
function createDraft(text: string): { id: string; text: string } {
  return { id: createUuid(), text };
}

export function CommentComposer({
  storyId,
  parent,
  onClearParent,
}: CommentComposerProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const toast = useToast();
  const [createComment, { isLoading }] = useCreateCommentMutation();
  const [draft, setDraft] = useState(() => createDraft(''));
  const hasText = draft.text.trim() !== '';
  const isTooLong = [...draft.text.trim()].length > textLimits.message;
  useDiscardGuard(hasText);

  async function sendComment(): Promise<void> {
    const commentCreate = { ...draft, parentId: parent?.id };
    const { error } = await createComment({ id: storyId, commentCreate });
    if (error) {
      toast.showError(error);
      return;
    }
    setDraft(createDraft(''));
    onClearParent();
    Keyboard.dismiss();
    toast.showMessage(t('stories.comments.sent'));
  }

  return (
    <BottomBar>
      {parent && (
        <Row>
          <Stack gap="xs" isFlexible>
            <Text variant="label" color="accentText" numberOfLines={1}>
              {t('stories.comments.replyingTo', { name: parent.author.name })}
            </Text>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {parent.text}
            </Text>
          </Stack>
          <IconButton
            icon={X}
            variant="plain"
            label={t('stories.comments.cancelReply')}
            onPress={onClearParent}
          />
        </Row>
      )}
      {isTooLong && (
        <Text role="alert" variant="caption" color="dangerText">
          {t('common.validation.tooLong.message')}
        </Text>
      )}
      <Row style={styles.row}>
        <ComposerInput
          // Remounting focuses the input when a reply starts.
          key={parent?.id}
          autoFocus={parent !== undefined}
          aria-label={t('stories.comments.comment')}
          placeholder={t('stories.comments.placeholder')}
          value={draft.text}
          readOnly={isLoading}
          onChangeText={text => setDraft(createDraft(text))}
        />
        {isLoading ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.accentText}
            style={styles.spinner}
          />
        ) : (
          <IconButton
            icon={ArrowUp}
            variant="primary"
            label={t('stories.comments.send')}
            isDisabled={!hasText || isTooLong}
            onPress={sendComment}
          />
        )}
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  spinner: { width: sizes.hitArea, height: sizes.hitArea },
});

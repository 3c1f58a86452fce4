import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { addRefetch } from '../../api/addRefetch';
import { type StoryComment, useGetStoryQuery } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { PagedList } from '../../components/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/states/EmptyState';
import { QueryScreen } from '../../components/states/QueryScreen';
import { useMenuTarget } from '../../components/useMenuTarget';
import { CommentComposer } from './comments/CommentComposer';
import { CommentMenu } from './comments/CommentMenu';
import { CommentRow } from './comments/CommentRow';
import { StoryCard } from './StoryCard';
import { StoryMenu } from './StoryMenu';

const COMMENT_PAGE_SIZE = 50;

export function StoryScreen({ route }: StaticScreenProps<{ storyId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const id = route.params.storyId;
  const query = useGetStoryQuery({ id });
  const comments = usePagedList('listComments', { id, limit: COMMENT_PAGE_SIZE });
  const commentMenu = useMenuTarget<StoryComment>();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [parent, setParent] = useState<StoryComment>();

  return (
    <QueryScreen query={query} title={t('stories.story')} onBack={navigation.goBack}>
      {story => (
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <AppBar title={t('stories.story')} onBack={navigation.goBack} />
          <PagedList
            list={addRefetch(comments, query.refetch)}
            layout="rows"
            header={
              <>
                <StoryCard story={story} isExpanded onOpenMenu={() => setIsMenuOpen(true)} />
                {story.commentCount > 0 && (
                  <SectionHeader
                    title={t('stories.comments.count', { count: story.commentCount })}
                  />
                )}
              </>
            }
            renderItem={comment => (
              <CommentRow comment={comment} onReply={setParent} onOpenMenu={commentMenu.openMenu} />
            )}
            emptyState={
              <EmptyState
                scene={null}
                title={t('stories.comments.emptyTitle')}
                message={t('stories.comments.emptyMessage')}
              />
            }
          />
          <CommentComposer
            storyId={id}
            parent={parent}
            onClearParent={() => setParent(undefined)}
          />
          <StoryMenu
            story={story}
            isOpen={isMenuOpen}
            onClose={() => setIsMenuOpen(false)}
            onHidden={navigation.goBack}
          />
          {commentMenu.item && (
            <CommentMenu
              comment={commentMenu.item}
              isOpen={commentMenu.isOpen}
              onClose={commentMenu.closeMenu}
            />
          )}
        </KeyboardAvoidingView>
      )}
    </QueryScreen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { StoryView } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { IconButton } from '../../components/IconButton';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { useMenuTarget } from '../../components/useMenuTarget';
import { StoryCard } from './StoryCard';
import { StoryMenu } from './StoryMenu';

export function StoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const feed = usePagedList('listStories', {});
  const menu = useMenuTarget<StoryView>();
  const openEditor = (): void => navigation.navigate('NewStory');

  return (
    <Screen>
      <AppBar title={t('common.tabs.Stories')} subtitle={t('stories.subtitle')}>
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('stories.editor.title')}
          onPress={openEditor}
        />
      </AppBar>
      <PagedList
        list={feed}
        layout="cards"
        renderItem={story => <StoryCard story={story} onOpenMenu={menu.openMenu} />}
        emptyState={
          <EmptyState
            scene="autumn"
            title={t('stories.empty.title')}
            message={t('stories.empty.message')}
            action={{ label: t('stories.empty.action'), onPress: openEditor }}
          />
        }
      />
      {menu.item && <StoryMenu story={menu.item} isOpen={menu.isOpen} onClose={menu.closeMenu} />}
    </Screen>
  );
}

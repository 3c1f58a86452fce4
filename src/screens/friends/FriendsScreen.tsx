import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createListState } from '../../api/createListState';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { EmptyState } from '../../components/states/EmptyState';
import { useCurrentUser } from '../../store/hooks';
import { useShareProfile } from '../profile/useShareProfile';
import { FoundFriendRow, FriendRow } from './FriendRow';
import { FriendSearchPanel } from './FriendSearchPanel';
import type { SearchResult } from './useFriendSearch';

const RELATION_TABS = ['following', 'followers'] as const;

type Tab = (typeof RELATION_TABS)[number] | 'found';

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const shareProfile = useShareProfile();
  const [tab, setTab] = useState<Tab>('following');
  const [result, setResult] = useState<SearchResult>();
  const relations = usePagedList(tab === 'followers' ? 'listFollowers' : 'listFollowedUsers', {});
  const tabs: readonly Tab[] = result ? ['found', ...RELATION_TABS] : RELATION_TABS;
  const emptyKind = tab === 'found' ? (result?.source ?? 'phone') : tab;

  function shareInvite(): void {
    void shareProfile(user.id, t('friends.invite.message', { name: user.name }));
  }

  function showResult(nextResult: SearchResult): void {
    setResult(nextResult);
    setTab('found');
  }

  return (
    <Screen>
      <AppBar title={t('friends.title')} onBack={navigation.goBack} />
      <PagedList
        list={tab === 'found' && result ? createListState(result.users) : relations}
        layout="rows"
        renderItem={friend =>
          tab === 'found' ? <FoundFriendRow user={friend} /> : <FriendRow user={friend} />
        }
        header={
          <>
            <FriendSearchPanel onInvite={shareInvite} onResult={showResult} />
            <SegmentedControl
              options={tabs.map(value => ({ value, label: t(`friends.tabs.${value}`) }))}
              value={tab}
              onChange={setTab}
            />
          </>
        }
        emptyState={
          <EmptyState
            scene={null}
            title={t(`friends.empty.${emptyKind}.title`)}
            message={t(`friends.empty.${emptyKind}.message`)}
            action={{ label: t('friends.invite.short'), onPress: shareInvite }}
          />
        }
      />
    </Screen>
  );
}

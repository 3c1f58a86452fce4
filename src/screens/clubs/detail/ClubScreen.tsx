import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ClubDetail, useGetClubQuery } from '../../../api/generated';
import { AppBar } from '../../../components/AppBar';
import { HeroBackButton } from '../../../components/DetailHero';
import { IconButton } from '../../../components/IconButton';
import { OfflineNotice } from '../../../components/Notice';
import { ScrollBody } from '../../../components/ScrollBody';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryScreen } from '../../../components/states/QueryScreen';
import { ChatThread } from '../../chats/ChatThread';
import { ClubActionBar } from './ClubActionBar';
import { ClubHeader } from './ClubHeader';
import { ClubMenu } from './ClubMenu';
import { MembersSection } from './MembersSection';
import { NewsSection } from './NewsSection';
import { type Section, SECTIONS } from './sections';
import { TripsSection } from './TripsSection';

export function ClubScreen({ route }: StaticScreenProps<{ clubId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetClubQuery({ id: route.params.clubId });
  return (
    <QueryScreen query={query} title={t('clubs.club')} onBack={navigation.goBack}>
      {club => <ClubContent club={club} refetchClub={query.refetch} />}
    </QueryScreen>
  );
}

interface ClubContentProps {
  club: ClubDetail;
  refetchClub: () => PromiseLike<unknown>;
}

function ClubContent({ club, refetchClub }: ClubContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [section, setSection] = useState<Section>('news');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const menuButton = (
    <IconButton icon={Ellipsis} label={t('common.menu')} onPress={() => setIsMenuOpen(true)} />
  );
  const sectionControl = club.canViewContent && (
    <SegmentedControl
      options={SECTIONS.map(value => ({ value, label: t(`clubs.sections.${value}`) }))}
      value={section}
      onChange={setSection}
    />
  );
  const header = (
    <>
      <ClubHeader club={club} actions={menuButton} />
      {sectionControl}
    </>
  );

  function renderSection(): ReactElement {
    const sectionProps = { club, header, refetchClub };
    if (club.canViewContent && section === 'news') {
      return <NewsSection {...sectionProps} />;
    }
    if (club.canViewContent && section === 'members') {
      return <MembersSection {...sectionProps} />;
    }
    if (!club.role) {
      return (
        <ScrollBody onRefresh={refetchClub}>
          {header}
          <OfflineNotice />
          <EmptyState
            scene={null}
            title={t('clubs.locked.title')}
            message={club.isClosed ? t('clubs.locked.closed') : t('clubs.locked.open')}
          />
        </ScrollBody>
      );
    }
    if (section === 'trips') {
      return <TripsSection {...sectionProps} />;
    }
    // The thread needs the height, so an app bar replaces the cover.
    return (
      <>
        <AppBar title={club.name} onBack={navigation.goBack}>
          {menuButton}
        </AppBar>
        <Stack gap="sm" isFlexible>
          <Stack hasGutter>{sectionControl}</Stack>
          <ChatThread chatId={club.id} />
        </Stack>
      </>
    );
  }

  return (
    <>
      {!(club.role && section === 'chat') && <HeroBackButton onPress={navigation.goBack} />}
      {renderSection()}
      <ClubActionBar club={club} section={section} />
      <ClubMenu club={club} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
    </>
  );
}

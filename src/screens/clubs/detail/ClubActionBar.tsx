import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Clock from 'lucide-react-native/icons/clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ClubDetail, useLeaveClubMutation } from '../../../api/generated';
import { BottomBar } from '../../../components/BottomBar';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { formatShortDate } from '../../../lib/dates';
import { JoinClubButton } from '../JoinClubButton';
import { useConfirmedRequest } from '../../../components/useConfirmedRequest';
import type { Section } from './sections';

interface ClubActionBarProps {
  club: ClubDetail;
  section: Section;
}

export function ClubActionBar({ club, section }: ClubActionBarProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!club.role) {
    return (
      <BottomBar>
        <ApplicantActions club={club} />
      </BottomBar>
    );
  }
  if (!club.canManage || section === 'chat' || section === 'members') {
    return null;
  }
  const isNews = section === 'news';
  return (
    <BottomBar>
      <Button
        icon={Plus}
        label={isNews ? t('clubs.news.post') : t('clubs.trips.create')}
        onPress={() => navigation.navigate(isNews ? 'NewClubNews' : 'NewTrip', { clubId: club.id })}
      />
    </BottomBar>
  );
}

function ApplicantActions({ club }: { club: ClubDetail }): ReactElement {
  const { t } = useTranslation();
  const sendConfirmedRequest = useConfirmedRequest();
  const [leaveClub, { isLoading }] = useLeaveClubMutation();

  function withdrawRequest(): void {
    const question = {
      title: t('clubs.withdraw.title'),
      message: t('clubs.withdraw.message'),
      confirmLabel: t('clubs.withdraw.confirm'),
    };
    void sendConfirmedRequest(question, () => leaveClub({ id: club.id }));
  }

  if (club.canJoin) {
    return <JoinClubButton club={club} />;
  }
  if (club.reapplyAt) {
    const date = formatShortDate(club.reapplyAt);
    return <Notice icon={Clock} text={t('clubs.request.rejected', { date })} />;
  }
  if (club.membershipStatus === 'banned') {
    return <Notice icon={Ban} tone="danger" text={t('clubs.errors.club_banned')} />;
  }
  return (
    <>
      <Notice icon={Clock} text={t('clubs.request.pending')} />
      <Button
        variant="secondary"
        label={t('clubs.withdraw.action')}
        isLoading={isLoading}
        onPress={withdrawRequest}
      />
    </>
  );
}

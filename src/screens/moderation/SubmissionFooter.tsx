import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type PendingPlace,
  type PendingTrack,
  useApprovePlaceMutation,
  useApproveTrackMutation,
  useRejectPlaceMutation,
  useRejectTrackMutation,
} from '../../api/generated';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Row } from '../../components/Stack';
import { useToast } from '../../components/Toast';
import { UserRow } from '../../components/UserRow';
import { formatAge } from '../../lib/dates';
import { cardStyles } from './cardStyles';
import { ReasonButton } from './ReasonButton';

/** The author of a pending track or place, with Reject and Approve. */
export function SubmissionFooter({
  submission,
}: {
  submission: PendingTrack | PendingPlace;
}): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const [approveTrack, trackApproval] = useApproveTrackMutation();
  const [approvePlace, placeApproval] = useApprovePlaceMutation();
  const [rejectTrack] = useRejectTrackMutation();
  const [rejectPlace] = useRejectPlaceMutation();
  const { id, author, submittedAt } = submission;
  const isTrack = 'title' in submission;
  const subject = isTrack ? submission.title : submission.name;

  async function approveSubmission(): Promise<void> {
    const { error } = await (isTrack ? approveTrack : approvePlace)({ id, body: { submittedAt } });
    if (error) {
      toast.showError(error);
    } else {
      toast.showMessage(t('moderation.approve.done'));
    }
  }

  return (
    <>
      <Divider />
      <UserRow user={author} avatarSize={36} subtitle={formatAge(submittedAt)} />
      <Row style={cardStyles.body}>
        <ReasonButton
          decision={isTrack ? 'rejectTrack' : 'rejectPlace'}
          subject={subject}
          sendDecision={decisionReason =>
            (isTrack ? rejectTrack : rejectPlace)({ id, decisionReason })
          }
          style={cardStyles.button}
        />
        <Button
          isSmall
          label={t('moderation.approve.action')}
          accessibleLabel={`${t('moderation.approve.action')}: ${subject}`}
          isLoading={trackApproval.isLoading || placeApproval.isLoading}
          onPress={approveSubmission}
          style={cardStyles.button}
        />
      </Row>
    </>
  );
}

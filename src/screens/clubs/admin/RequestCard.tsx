import Ban from 'lucide-react-native/icons/ban';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type ClubApplicant,
  useApproveClubRequestMutation,
  useBanClubUserMutation,
  useRejectClubRequestMutation,
} from '../../../api/generated';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { UserRow } from '../../../components/UserRow';
import { formatAge } from '../../../lib/dates';
import { spacing } from '../../../theme/tokens';
import { useConfirmedRequest } from '../../../components/useConfirmedRequest';

interface RequestCardProps {
  clubId: string;
  applicant: ClubApplicant;
}

export const RequestCard = memo(function RequestCard({
  clubId,
  applicant,
}: RequestCardProps): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const sendConfirmedRequest = useConfirmedRequest();
  const [approveRequest, approval] = useApproveClubRequestMutation();
  const [rejectRequest, rejection] = useRejectClubRequestMutation();
  const [banUser] = useBanClubUserMutation();
  const { name, note } = applicant;
  const target = { id: clubId, userId: applicant.id };

  function confirmRejection(): void {
    const question = {
      title: t('clubs.requests.rejectTitle'),
      message: t('clubs.requests.rejectMessage', { name }),
      confirmLabel: t('clubs.requests.reject'),
    };
    void sendConfirmedRequest(question, () => rejectRequest(target));
  }

  function confirmBan(): void {
    const question = {
      title: t('clubs.members.ban.title'),
      message: t('clubs.members.ban.message', { name }),
      confirmLabel: t('clubs.members.ban.confirm'),
    };
    void sendConfirmedRequest(question, () => banUser(target));
  }

  return (
    <Card>
      <UserRow
        user={applicant}
        subtitle={formatAge(applicant.statusChangedAt)}
        action={
          <IconButton
            icon={Ban}
            variant="plain"
            label={t('clubs.requests.banNamed', { name })}
            onPress={confirmBan}
          />
        }
      />
      <Stack style={styles.body}>
        <Text color={note ? 'textPrimary' : 'textMuted'}>{note || t('clubs.requests.noNote')}</Text>
        <Row>
          <Button
            isSmall
            variant="danger"
            label={t('clubs.requests.reject')}
            accessibleLabel={t('clubs.requests.rejectNamed', { name })}
            isLoading={rejection.isLoading}
            isDisabled={approval.isLoading}
            onPress={confirmRejection}
            style={styles.button}
          />
          <Button
            isSmall
            label={t('clubs.requests.approve')}
            accessibleLabel={t('clubs.requests.approveNamed', { name })}
            isLoading={approval.isLoading}
            isDisabled={rejection.isLoading}
            onPress={() => approveRequest(target).unwrap().catch(toast.showError)}
            style={styles.button}
          />
        </Row>
      </Stack>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  button: { flex: 1 },
});

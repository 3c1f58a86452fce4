import Flag from 'lucide-react-native/icons/flag';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type OpenReport,
  useDismissReportMutation,
  useRemoveReportedContentMutation,
  useSuspendUserMutation,
} from '../../api/generated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useConfirmedRequest } from '../../components/useConfirmedRequest';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { Row, Stack } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { UserRow } from '../../components/UserRow';
import { formatAge } from '../../lib/dates';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { cardStyles } from './cardStyles';
import { ReasonButton } from './ReasonButton';

interface ReportProps {
  report: OpenReport;
}

export const ReportCard = memo(function ReportCard({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { reporter, reportCount, comment } = report;
  return (
    <Card>
      <Stack gap="sm" style={styles.complaint}>
        <Row isWrapping>
          <Tag tone="danger" icon={Flag} label={t(`profile.report.reasons.${report.reason}`)} />
          {reportCount > 1 && (
            <Tag tone="warning" label={t('moderation.report.count', { count: reportCount })} />
          )}
        </Row>
        {comment !== '' && <Text selectable>{comment}</Text>}
        <Text variant="metadata">
          {reporter?.name ?? t('common.deletedUser')} · {formatAge(report.createdAt)}
        </Text>
        <ContentSnapshot report={report} />
      </Stack>
      <ContentAuthor report={report} />
      <ReportActions report={report} />
    </Card>
  );
});

function ContentSnapshot({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { contentTitle, contentText, contentPhotoUrls } = report;
  return (
    <View style={styles.snapshot}>
      {contentPhotoUrls.length > 0 && <PhotoPager urls={contentPhotoUrls} aspectRatio={2} />}
      <Stack gap="xs" style={styles.snapshotText}>
        <Text variant="overline">
          {t(`moderation.targets.${report.targetType}`)} · {t('moderation.report.snapshot')}
        </Text>
        {contentTitle !== '' && <Text variant="row">{contentTitle}</Text>}
        {contentText !== '' && (
          <Text color="textSecondary" selectable>
            {contentText}
          </Text>
        )}
      </Stack>
    </View>
  );
}

function ContentAuthor({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const [suspendUser] = useSuspendUserMutation();
  const { author, isAuthorSuspended, canSuspendAuthor } = report;
  return (
    <UserRow
      user={author}
      avatarSize={36}
      subtitle={t('moderation.report.author')}
      trailing={
        isAuthorSuspended ? <Tag tone="danger" label={t('moderation.actions.suspend')} /> : null
      }
      action={
        author &&
        canSuspendAuthor && (
          <ReasonButton
            decision="suspend"
            variant="text"
            subject={author.name}
            sendDecision={decisionReason => suspendUser({ id: author.id, decisionReason })}
          />
        )
      }
    />
  );
}

function ReportActions({ report }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const sendConfirmedRequest = useConfirmedRequest();
  const [dismissReport, { isLoading }] = useDismissReportMutation();
  const [removeContent] = useRemoveReportedContentMutation();
  const { id, targetType } = report;
  const subject = report.contentTitle || t(`moderation.targets.${targetType}`);
  const isProfile = targetType === 'user';

  function confirmDismissal(): void {
    const question = {
      title: t('moderation.dismiss.title'),
      message: t('moderation.dismiss.message'),
      confirmLabel: t('moderation.dismiss.action'),
      isDestructive: false,
    };
    void sendConfirmedRequest(question, () => dismissReport({ id }));
  }

  return (
    <Row style={cardStyles.body}>
      <Button
        isSmall
        variant="secondary"
        label={t('moderation.dismiss.action')}
        accessibleLabel={`${t('moderation.dismiss.action')}: ${subject}`}
        isLoading={isLoading}
        onPress={confirmDismissal}
        style={cardStyles.button}
      />
      {(!isProfile || report.contentPhotoUrls.length > 0) && (
        <ReasonButton
          decision={isProfile ? 'removePhoto' : 'remove'}
          subject={subject}
          sendDecision={decisionReason => removeContent({ id, decisionReason })}
          style={cardStyles.button}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(colors => ({
  complaint: { padding: spacing.lg, paddingBottom: 0 },
  snapshot: { borderRadius: radius.input, overflow: 'hidden', backgroundColor: colors.background },
  snapshotText: { padding: spacing.md },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ApprovalStatus } from '../api/generated';
import { Notice } from './Notice';
import { Row } from './Stack';
import { Tag } from './Tag';
import { Text } from './Text';

const TONES = { pending: 'warning', approved: 'accent', rejected: 'danger' } as const;

interface ApprovalProps {
  /** A track or a place. */
  record: { status: ApprovalStatus; rejectionReason: string };
}

/** The moderation state in a list row, with the reason for a rejection. */
export function ApprovalTag({ record }: ApprovalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Row>
        <Tag label={t(`common.approval.${record.status}`)} tone={TONES[record.status]} />
      </Row>
      {record.status === 'rejected' && (
        <Text variant="caption" color="dangerText" numberOfLines={2}>
          {record.rejectionReason}
        </Text>
      )}
    </>
  );
}

/** The moderation state on a detail screen. Renders nothing for an approved record. */
export function ApprovalNotice({ record }: ApprovalProps): ReactElement | null {
  const { t } = useTranslation();
  if (record.status === 'approved') {
    return null;
  }
  return record.status === 'pending' ? (
    <Notice icon={Clock} text={t('common.approval.pendingNotice')} />
  ) : (
    <Notice
      icon={CircleAlert}
      tone="danger"
      text={t('common.approval.rejectedNotice', { reason: record.rejectionReason })}
    />
  );
}

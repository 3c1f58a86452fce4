import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { DecisionAction, DecisionRecord } from '../../api/generated';
import { usePagedList } from '../../api/usePagedList';
import { AppBar } from '../../components/AppBar';
import { Card } from '../../components/Card';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { EmptyState } from '../../components/states/EmptyState';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatAge } from '../../lib/dates';
import type { Tone } from '../../theme/tokens';

const ACTION_TONES: Record<DecisionAction, Tone> = {
  approve: 'accent',
  reject: 'warning',
  remove: 'danger',
  dismiss: 'neutral',
  suspend: 'danger',
  restore: 'accent',
};

export function DecisionsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const decisions = usePagedList('listDecisions', {});
  return (
    <Screen>
      <AppBar title={t('moderation.decisions.title')} onBack={navigation.goBack} />
      <PagedList
        list={decisions}
        layout="cards"
        renderItem={decision => <DecisionCard decision={decision} />}
        emptyState={
          <EmptyState
            title={t('moderation.decisions.emptyTitle')}
            message={t('moderation.decisions.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

const DecisionCard = memo(function DecisionCard({
  decision,
}: {
  decision: DecisionRecord;
}): ReactElement {
  const { t } = useTranslation();
  const { action, targetType, targetTitle, reason, author, moderator } = decision;
  const subject = [t(`moderation.targets.${targetType}`), targetType !== 'user' && author?.name];
  return (
    <Card isPadded>
      <Row isSpread isWrapping>
        <Tag tone={ACTION_TONES[action]} label={t(`moderation.actions.${action}`)} />
        <Text variant="metadata">{subject.filter(Boolean).join(' · ')}</Text>
      </Row>
      {targetTitle !== '' && <Text variant="row">{targetTitle}</Text>}
      {reason !== '' && <Text color="textSecondary">{reason}</Text>}
      <Text variant="metadata">
        {moderator?.name ?? t('common.deletedUser')} · {formatAge(decision.createdAt)}
      </Text>
    </Card>
  );
});

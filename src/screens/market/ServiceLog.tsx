import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingServiceLog } from '../../api/generated';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Row } from '../../components/Stack';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { formatDate } from '../../lib/dates';
import { formatJobs, formatReading } from '../garage/garageText';
import { JobTile } from '../garage/JobTile';
import Gauge from 'lucide-react-native/icons/gauge';

const PREVIEW_ENTRY_COUNT = 3;

export function ServiceLog({ log }: { log: ListingServiceLog }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const entries = isExpanded ? log.entries : log.entries.slice(0, PREVIEW_ENTRY_COUNT);
  const expandAction = {
    label: t('market.serviceLog.showAll'),
    onPress: () => setIsExpanded(true),
  };
  return (
    <>
      <SectionHeader
        title={t('market.serviceLog.title')}
        action={entries.length < log.entries.length ? expandAction : undefined}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon={Gauge} tone="neutral" />}
          title={[log.modelName, log.year].filter(Boolean).join(', ')}
          subtitle={`${formatReading(log.reading, log.meter)} · ${t('market.serviceLog.entries', { count: log.entryCount })}`}
        >
          <Row>
            <Tag tone="accent" label={t('market.serviceLog.keptByOwner')} />
          </Row>
        </ListRow>
        {entries.map((entry, index) => (
          <ListRow
            key={index}
            leading={<JobTile jobCodes={entry.jobCodes} />}
            title={formatJobs(entry.jobCodes)}
            titleLines={0}
            subtitle={`${formatDate(entry.date)} · ${formatReading(entry.reading, log.meter)}`}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="textMuted">
        {t('market.serviceLog.disclaimer')}
      </Text>
    </>
  );
}

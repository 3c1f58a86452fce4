import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import UserPen from 'lucide-react-native/icons/user-pen';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ListingServiceLog } from '../../api/generated';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ModalScreen } from '../../components/ModalScreen';
import { Notice } from '../../components/Notice';
import { ScrollBody } from '../../components/ScrollBody';
import { Row } from '../../components/Stack';
import { StatCard } from '../../components/StatCard';
import { Tag } from '../../components/Tag';
import { formatDate } from '../../lib/dates';
import { formatNumber } from '../../lib/numbers';
import { formatJobs, formatReading } from '../garage/garageText';
import { JobTile } from '../garage/JobTile';

interface ServiceLogProps {
  log: ListingServiceLog;
}

/** The row that opens a listing's log. Renders nothing for a log without entries. */
export function ServiceLog({ log }: ServiceLogProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [lastEntry] = log.entries;
  if (!lastEntry) {
    return null;
  }
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon={ClipboardList} />}
          title={t('market.serviceLog.attached')}
          subtitle={t('market.serviceLog.summary', {
            count: log.entryCount,
            reading: formatReading(lastEntry.reading, log.meter),
          })}
          onPress={() => setIsOpen(true)}
        >
          <Row>
            <Tag label={t('market.serviceLog.keptByOwner')} />
          </Row>
        </ListRow>
      </RowGroup>
      {isOpen && (
        <ModalScreen
          title={t('market.serviceLog.title')}
          subtitle={[log.modelName, log.year].filter(Boolean).join(' · ')}
          onClose={() => setIsOpen(false)}
        >
          <ServiceLogEntries log={log} />
        </ModalScreen>
      )}
    </>
  );
}

function ServiceLogEntries({ log }: ServiceLogProps): ReactElement {
  const { t } = useTranslation();
  const { meter, reading, entries, entryCount } = log;
  return (
    <ScrollBody>
      <Notice icon={UserPen} tone="neutral" text={t('market.serviceLog.disclaimer')} />
      <StatCard
        stats={[
          { label: t(`garage.meters.${meter}`), value: formatReading(reading, meter) },
          { label: t('market.serviceLog.entries'), value: formatNumber(entryCount) },
        ]}
      />
      <RowGroup>
        {entries.map((entry, index) => (
          <ListRow
            key={index}
            leading={<JobTile jobCodes={entry.jobCodes} />}
            title={formatJobs(entry.jobCodes)}
            titleLines={0}
            subtitle={`${formatDate(entry.date)} · ${formatReading(entry.reading, meter)}`}
          />
        ))}
      </RowGroup>
    </ScrollBody>
  );
}

import { useNavigation } from '@react-navigation/native';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Meter, ServiceEntryDetail } from '../../../api/generated';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatShortDate } from '../../../lib/dates';
import { formatMoney } from '../../../lib/numbers';
import { selectIsEntryPending } from '../../../store/garage/selectors';
import { useAppSelector } from '../../../store/hooks';
import { formatJobs, formatReading } from '../garageText';
import { JobTile } from '../JobTile';

// A million roubles. From here on, a cost beside the jobs would leave them no width.
const WIDE_COST_MINOR_UNITS = 100_000_000;

interface EntryRowProps {
  entry: ServiceEntryDetail;
  meter: Meter;
}

export function EntryRow({ entry, meter }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPending = useAppSelector(state => selectIsEntryPending(state, entry.id));
  const cost = entry.cost > 0 ? <Text variant="row">{formatMoney(entry.cost)}</Text> : null;
  const isCostWide = entry.cost >= WIDE_COST_MINOR_UNITS;
  return (
    <ListRow
      title={formatJobs(entry.jobCodes)}
      titleLines={4}
      subtitle={`${formatShortDate(entry.date)} · ${formatReading(entry.reading, meter)}`}
      leading={<JobTile jobCodes={entry.jobCodes} />}
      trailing={isCostWide ? null : cost}
      onPress={() =>
        navigation.navigate('EditServiceEntry', { vehicleId: entry.vehicleId, entryId: entry.id })
      }
    >
      {isCostWide && cost}
      {entry.note !== '' && (
        <Text variant="caption" color="textSecondary">
          {entry.note}
        </Text>
      )}
      {isPending && (
        <Row>
          <Tag icon={CloudUpload} tone="warning" label={t('garage.sync.waiting')} />
        </Row>
      )}
    </ListRow>
  );
}

import { useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Cog from 'lucide-react-native/icons/cog';
import Disc from 'lucide-react-native/icons/disc-3';
import Droplet from 'lucide-react-native/icons/droplet';
import Funnel from 'lucide-react-native/icons/funnel';
import Link from 'lucide-react-native/icons/link';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Wind from 'lucide-react-native/icons/wind';
import Wrench from 'lucide-react-native/icons/wrench';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { JobCode, Meter, ServiceEntryDetail } from '../../../api/generated';
import type { IconComponent } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Row } from '../../../components/Stack';
import { Tag } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { formatShortDate } from '../../../lib/dates';
import { formatMoney } from '../../../lib/numbers';
import { selectIsEntryPending } from '../../../store/garage/selectors';
import { useAppSelector } from '../../../store/hooks';
import { formatJobs, formatReading } from '../garageText';

const JOB_ICONS: Record<JobCode, IconComponent> = {
  oil: Droplet,
  oil_filter: Funnel,
  air_filter: Wind,
  gearbox: Cog,
  cvt_belt: RefreshCw,
  chain: Link,
  spark_plugs: Zap,
  brakes: Disc,
  coolant: Thermometer,
  tyres: CircleDot,
  repair: Wrench,
  other: ClipboardList,
};

interface EntryRowProps {
  entry: ServiceEntryDetail;
  meter: Meter;
}

export function EntryRow({ entry, meter }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isPending = useAppSelector(state => selectIsEntryPending(state, entry.id));
  return (
    <ListRow
      title={formatJobs(entry.jobCodes)}
      titleLines={4}
      subtitle={`${formatShortDate(entry.date)} · ${formatReading(entry.reading, meter)}`}
      leading={<IconTile icon={JOB_ICONS[entry.jobCodes[0] ?? 'other']} />}
      trailing={entry.cost > 0 ? <Text variant="row">{formatMoney(entry.cost)}</Text> : null}
      onPress={() =>
        navigation.navigate('EditServiceEntry', { vehicleId: entry.vehicleId, entryId: entry.id })
      }
    >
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

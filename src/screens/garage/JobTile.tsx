import CircleDot from 'lucide-react-native/icons/circle-dot';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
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

import type { JobCode } from '../../api/generated';
import type { IconComponent } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';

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

/** The icon of a service entry's first job. */
export function JobTile({ jobCodes }: { jobCodes: JobCode[] }): ReactElement {
  return <IconTile icon={JOB_ICONS[jobCodes[0] ?? 'other']} />;
}

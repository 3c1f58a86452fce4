import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '../../components/Tag';
import type { ServiceSchedule } from './serviceSchedule';

const TAG_STYLES = {
  due: { tone: 'danger', icon: Wrench },
  dueSoon: { tone: 'warning', icon: Clock },
  ok: { tone: 'accent', icon: Check },
  noHistory: { tone: 'neutral' },
} as const;

export function ServiceStatusTag({ status }: Pick<ServiceSchedule, 'status'>): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`garage.status.${status}`)} {...TAG_STYLES[status]} />;
}

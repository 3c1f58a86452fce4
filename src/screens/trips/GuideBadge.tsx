import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { GuideBadge as Badge } from '../../api/generated';
import { Tag } from '../../components/Tag';

/** Renders nothing for null, which is a rider who is not a guide. */
export function GuideBadge({ badge }: { badge: Badge | null }): ReactElement | null {
  const { t } = useTranslation();
  if (badge === 'top_guide') {
    return <Tag label={t('trips.badges.topGuide')} icon={Award} tone="warning" />;
  }
  return badge && <Tag label={t('trips.badges.guide')} />;
}

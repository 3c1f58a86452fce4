import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TripVisibility } from '../../api/generated';
import { Tag } from '../../components/Tag';

const BADGES = {
  open: { icon: undefined, tone: 'accent', coverTone: 'overlayLight' },
  club: { icon: Lock, tone: 'neutral', coverTone: 'overlayDark' },
  link: { icon: Link, tone: 'neutral', coverTone: 'overlayDark' },
} as const;

interface VisibilityBadgeProps {
  visibility: TripVisibility;
  isOnCover?: boolean;
}

/** The only component that labels a trip's visibility. */
export function VisibilityBadge({ visibility, isOnCover }: VisibilityBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone, coverTone } = BADGES[visibility];
  return (
    <Tag
      label={t(`trips.visibility.${visibility}`)}
      icon={icon}
      tone={isOnCover ? coverTone : tone}
    />
  );
}

import Flag from 'lucide-react-native/icons/flag';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TrackDetail, TrackWaypoint } from '../../api/generated';
import { RowGroup } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatCoordinates } from '../../lib/coordinates';

const COLLAPSED_ROW_COUNT = 6;

interface WaypointListProps {
  track: TrackDetail;
  onPress: (waypoint: TrackWaypoint) => void;
}

export function WaypointList({ track, onPress }: WaypointListProps): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { waypoints, waypointCount } = track;
  if (waypoints.length === 0) {
    return null;
  }
  const canExpand = !isExpanded && waypoints.length > COLLAPSED_ROW_COUNT;
  const expandAction = { label: t('tracks.showAll'), onPress: () => setIsExpanded(true) };
  return (
    <>
      <SectionHeader title={t('tracks.waypoints')} action={canExpand ? expandAction : undefined} />
      <RowGroup>
        {waypoints.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map((waypoint, index) => (
          <ListRow
            key={index}
            title={waypoint.name || t('tracks.unnamedWaypoint')}
            subtitle={formatCoordinates(waypoint)}
            leading={<IconTile icon={Flag} size={36} />}
            onPress={() => onPress(waypoint)}
          />
        ))}
      </RowGroup>
      {isExpanded && waypointCount > waypoints.length && (
        <Text variant="caption" color="textMuted" isCentered>
          {t('tracks.moreWaypoints', { count: waypointCount - waypoints.length })}
        </Text>
      )}
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import type { TrackDetail } from '../../api/generated';
import { Row, Stack } from '../../components/Stack';
import { StatCard } from '../../components/StatCard';
import { Text } from '../../components/Text';
import { formatNumber } from '../../lib/numbers';
import { useColors } from '../../theme/theme';
import { formatLength, formatMeters } from './trackText';

const PROFILE_WIDTH = 320;
const PROFILE_HEIGHT = 64;
const PROFILE_MARGIN = 6;
// Keeps a few metres of relief from looking like a mountain.
const MINIMUM_RANGE_METERS = 50;

function ElevationProfile({ elevations }: { elevations: number[] }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const minimum = Math.min(...elevations);
  const maximum = Math.max(...elevations);
  const scale =
    (PROFILE_HEIGHT - 2 * PROFILE_MARGIN) / Math.max(maximum - minimum, MINIMUM_RANGE_METERS);
  const line = elevations
    .map((elevation, index) => {
      const x = (index / (elevations.length - 1)) * PROFILE_WIDTH;
      const y = PROFILE_HEIGHT - PROFILE_MARGIN - (elevation - minimum) * scale;
      return `${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('L');
  const range = { minimum: formatMeters(t, minimum), maximum: formatMeters(t, maximum) };
  return (
    <Stack gap="xs" accessible role="img" aria-label={t('tracks.profile.label', range)}>
      <Svg
        width="100%"
        height={PROFILE_HEIGHT}
        viewBox={`0 0 ${PROFILE_WIDTH} ${PROFILE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Path d={`M${line}V${PROFILE_HEIGHT}H0Z`} fill={colors.accentTint} />
        <Path
          d={`M${line}`}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={2}
          strokeLinejoin="round"
        />
      </Svg>
      <Row isSpread>
        <Text variant="metadata">{t('tracks.profile.minimum', range)}</Text>
        <Text variant="metadata">{t('tracks.profile.maximum', range)}</Text>
      </Row>
    </Stack>
  );
}

export function TrackStats({ track }: { track: TrackDetail }): ReactElement {
  const { t } = useTranslation();
  const climb = track.climbMeters === null ? '—' : formatMeters(t, track.climbMeters);
  return (
    <StatCard
      stats={[
        { label: t('tracks.length'), value: formatLength(t, track.lengthKm) },
        { label: t('tracks.climb'), value: climb },
        { label: t('tracks.waypoints'), value: formatNumber(track.waypointCount) },
      ]}
    >
      {track.elevationProfile.length > 0 ? (
        <ElevationProfile elevations={track.elevationProfile} />
      ) : (
        <Text variant="caption" color="textMuted">
          {t('tracks.profile.missing')}
        </Text>
      )}
    </StatCard>
  );
}

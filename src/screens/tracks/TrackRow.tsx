import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { TrackSummary } from '../../api/generated';
import { useRegions } from '../../api/useRegions';
import { ApprovalTag } from '../../components/Approval';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VehicleTypeIcons } from '../../components/VehicleTypeIcons';
import { createStyles, useColors } from '../../theme/theme';
import { radius } from '../../theme/tokens';
import { formatMeasurements } from './trackText';

const OUTLINE_SIZE = 72;
// The server's square of 100 units, with a margin.
const OUTLINE_VIEW_BOX = '-20 -20 140 140';

function TrackOutline({ path }: { path: string }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={useStyles().outline}>
      <Svg width={OUTLINE_SIZE} height={OUTLINE_SIZE} viewBox={OUTLINE_VIEW_BOX}>
        <Path
          d={path}
          fill="none"
          stroke={colors.accentText}
          strokeWidth={4.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

interface TrackRowProps {
  track: TrackSummary;
  hasStatus?: boolean;
  onPress: (track: TrackSummary) => void;
}

export const TrackRow = memo(function TrackRow({
  track,
  hasStatus,
  onPress,
}: TrackRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getRegionName } = useRegions();
  return (
    <ListRow
      title={track.title}
      subtitle={formatMeasurements(t, track)}
      leading={<TrackOutline path={track.outline} />}
      trailing={null}
      onPress={() => onPress(track)}
    >
      {hasStatus ? (
        <ApprovalTag record={track} />
      ) : (
        <Row isSpread>
          <Text variant="caption" color="textSecondary" numberOfLines={1} style={styles.region}>
            {getRegionName(track.regionId)}
          </Text>
          <VehicleTypeIcons types={track.vehicleTypes} />
        </Row>
      )}
    </ListRow>
  );
});

const useStyles = createStyles(colors => ({
  outline: { borderRadius: radius.input, backgroundColor: colors.mapLand },
  region: { flex: 1 },
}));

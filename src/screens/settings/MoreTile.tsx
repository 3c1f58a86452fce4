import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import { CountBadge } from '../../components/CountBadge';
import type { IconComponent } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

interface MoreTileProps {
  icon: IconComponent;
  title: string;
  subtitle: string;
  badgeCount?: number;
  onPress: () => void;
}

/** One cell of a two-column grid. Its parent is a wrapping row. */
export function MoreTile({
  icon,
  title,
  subtitle,
  badgeCount = 0,
  onPress,
}: MoreTileProps): ReactElement {
  return (
    <Card isPadded onPress={onPress} style={styles.tile}>
      <Row aria-hidden isSpread isTopAligned>
        <IconTile icon={icon} />
        <CountBadge count={badgeCount} />
      </Row>
      <Stack gap="xs">
        <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </Text>
        <Text variant="metadata">{subtitle}</Text>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, flexBasis: '40%', alignSelf: 'stretch' } });

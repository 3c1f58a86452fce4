import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { GuideBadge as Badge } from '../../../api/generated';
import { Row } from '../../../components/Stack';
import { Rating } from '../../../components/Stars';
import { spacing } from '../../../theme/tokens';
import { GuideBadge } from '../GuideBadge';

interface GuideStandingProps {
  badge: Badge;
  rating: number | null;
}

/** The badge and rating below a guide's name. */
export function GuideStanding({ badge, rating }: GuideStandingProps): ReactElement {
  return (
    <Row style={styles.row}>
      <GuideBadge badge={badge} />
      {rating !== null && <Rating value={rating} />}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: spacing.xs } });

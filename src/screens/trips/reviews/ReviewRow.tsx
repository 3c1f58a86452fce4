import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TripReviewItem } from '../../../api/generated';
import { ContentMenu } from '../../../components/ContentMenu';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { UserRow } from '../../../components/UserRow';
import { formatShortDate } from '../../../lib/dates';
import { useCurrentUser } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';

/** Whose list the review is in. A guide's names the trip, and a trip's names the target. */
export type ReviewSubject = 'guide' | 'trip';

interface ReviewRowProps {
  review: TripReviewItem;
  subject: ReviewSubject;
}

export const ReviewRow = memo(function ReviewRow({
  review,
  subject,
}: ReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOwn = review.author?.id === useCurrentUser().id;
  const context =
    subject === 'guide' ? review.trip?.title : t(`trips.reviews.${review.targetType}.label`);
  return (
    <View>
      <UserRow
        user={review.author}
        avatarSize={36}
        subtitle={[formatShortDate(review.createdAt), context].filter(Boolean).join(' · ')}
        trailing={null}
        action={
          !isOwn && (
            <IconButton
              icon={Ellipsis}
              variant="plain"
              label={t('common.menu')}
              onPress={() => setIsMenuOpen(true)}
            />
          )
        }
      />
      <Stack gap="xs" style={styles.body}>
        <Row>
          <Stars value={review.stars} />
        </Row>
        {review.text !== '' && <Text color="textSecondary">{review.text}</Text>}
      </Stack>
      <ContentMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        targetType="trip_review"
        targetId={review.id}
        author={review.author}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { type PlaceReviewDetail, useDeletePlaceReviewMutation } from '../../../api/generated';
import { useConfirm } from '../../../components/ConfirmDialog';
import { ContentMenu } from '../../../components/ContentMenu';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Stack';
import { Stars } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { UserRow } from '../../../components/UserRow';
import { formatShortDate } from '../../../lib/dates';
import { useCurrentUser } from '../../../store/hooks';
import { spacing } from '../../../theme/tokens';

interface PlaceReviewRowProps {
  placeId: string;
  review: PlaceReviewDetail;
}

export const PlaceReviewRow = memo(function PlaceReviewRow({
  placeId,
  review,
}: PlaceReviewRowProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const isOwn = useCurrentUser().id === review.author?.id;
  const [deleteReview] = useDeletePlaceReviewMutation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const title = t('places.review.deleteTitle');
    if (await confirm({ title, confirmLabel: t('common.delete'), isDestructive: true })) {
      await deleteReview({ id: placeId }).unwrap().catch(toast.showError);
    }
  }

  return (
    <>
      <UserRow
        user={review.author}
        avatarSize={40}
        trailing={null}
        action={
          <IconButton
            icon={Ellipsis}
            variant="plain"
            label={t('places.review.menu')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <Row isWrapping>
          <Stars value={review.stars} />
          <Text variant="metadata">{formatShortDate(review.createdAt)}</Text>
        </Row>
      </UserRow>
      {review.text !== '' && <Text style={styles.text}>{review.text}</Text>}
      <ContentMenu
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        targetType="place_review"
        targetId={review.id}
        author={review.author}
        actions={[
          isOwn && {
            label: t('common.delete'),
            icon: Trash,
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
    </>
  );
});

const styles = StyleSheet.create({
  text: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type ListingDetail,
  useDeleteListingMutation,
  useUpdateListingMutation,
} from '../../api/generated';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { useConfirm } from '../../components/ConfirmDialog';
import { Row } from '../../components/Stack';
import { useToast } from '../../components/Toast';
import { spacing } from '../../theme/tokens';

export function SellerActions({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const toast = useToast();
  const [updateListing, update] = useUpdateListingMutation();
  const [deleteListing, deletion] = useDeleteListingMutation();
  const { id } = listing;
  const isSold = listing.status === 'sold';

  async function toggleSold(): Promise<void> {
    const { error } = await updateListing({
      id,
      listingUpdate: { status: isSold ? 'active' : 'sold' },
    });
    if (error) {
      toast.showError(error);
    } else {
      toast.showMessage(t(isSold ? 'market.relisted' : 'market.markedSold'));
    }
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('market.delete.title'),
      message: t('market.delete.message'),
      confirmLabel: t('market.delete.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteListing({ id }).unwrap().then(navigation.goBack, toast.showError);
    }
  }

  return (
    <BottomBar>
      <Row>
        <Button
          variant="secondary"
          label={t('market.edit')}
          onPress={() => navigation.navigate('EditListing', { listingId: id })}
          style={styles.button}
        />
        <Button
          label={t(isSold ? 'market.relist' : 'market.markSold')}
          isLoading={update.isLoading}
          onPress={toggleSold}
          style={styles.button}
        />
        <Button
          variant="danger"
          label={t('common.delete')}
          isLoading={deletion.isLoading}
          onPress={confirmDeletion}
          style={styles.button}
        />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  // Each takes the width of its label first, so that none wraps on a narrow phone.
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.xs },
});

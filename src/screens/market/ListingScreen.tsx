import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type ListingDetail, useGetListingQuery } from '../../api/generated';
import { RowGroup } from '../../components/Card';
import { ContentMenu } from '../../components/ContentMenu';
import { DetailHero, HeroBackButton } from '../../components/DetailHero';
import { IconButton } from '../../components/IconButton';
import { OfflineNotice } from '../../components/Notice';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { ScrollBody } from '../../components/ScrollBody';
import { Stack } from '../../components/Stack';
import { QueryScreen } from '../../components/states/QueryScreen';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { UserRow } from '../../components/UserRow';
import { useShareLink } from '../../components/useShareLink';
import { formatShortDate } from '../../lib/dates';
import { BuyerActions } from './BuyerActions';
import { CategoryPicture } from './categories';
import { formatListingPrice } from './listingText';
import { SellerActions } from './SellerActions';
import { ServiceLog } from './ServiceLog';

const PHOTO_HEIGHT = 290;

export function ListingScreen({ route }: StaticScreenProps<{ listingId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGetListingQuery({ id: route.params.listingId });
  return (
    <QueryScreen query={query} title={t('market.listing')} onBack={navigation.goBack}>
      {listing => (
        <>
          <HeroBackButton onPress={navigation.goBack} />
          <ScrollBody onRefresh={query.refetch}>
            <ListingHero listing={listing} />
            <OfflineNotice />
            <Stack gap="xs">
              <Text variant="overline">
                {t(`market.categories.${listing.category}`)} · {listing.city}
              </Text>
              <Text variant="title">{formatListingPrice(t, listing.price)}</Text>
              <Text role="heading" variant="cardTitle">
                {listing.title}
              </Text>
            </Stack>
            {listing.description !== '' && (
              <Text selectable color="textSecondary">
                {listing.description}
              </Text>
            )}
            {listing.serviceLog && <ServiceLog log={listing.serviceLog} />}
            <RowGroup>
              <UserRow
                user={listing.seller}
                subtitle={t('market.listedOn', { date: formatShortDate(listing.createdAt) })}
              />
            </RowGroup>
          </ScrollBody>
          {listing.canEdit ? (
            <SellerActions listing={listing} />
          ) : (
            <BuyerActions listing={listing} />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function ListingHero({ listing }: { listing: ListingDetail }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const hasPhotos = listing.photoUrls.length > 0;
  return (
    <DetailHero
      height={hasPhotos ? PHOTO_HEIGHT : undefined}
      tags={listing.status === 'sold' && <Tag tone="overlayDark" label={t('market.sold')} />}
      actions={
        <>
          <IconButton
            icon={Share2}
            label={t('common.share')}
            onPress={() => shareLink(`/market/${listing.id}`, listing.title)}
          />
          {!listing.canEdit && (
            <IconButton
              icon={Ellipsis}
              label={t('common.menu')}
              onPress={() => setIsMenuOpen(true)}
            />
          )}
        </>
      }
    >
      {hasPhotos ? (
        <PhotoPager urls={listing.photoUrls} variant="full" />
      ) : (
        <CategoryPicture category={listing.category} />
      )}
      <ContentMenu
        title={listing.title}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        targetType="listing"
        targetId={listing.id}
        author={listing.seller}
        onBlocked={navigation.goBack}
      />
    </DetailHero>
  );
}

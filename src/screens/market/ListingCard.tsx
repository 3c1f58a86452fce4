import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ListingSummary } from '../../api/generated';
import { Card } from '../../components/Card';
import { Photo } from '../../components/photos/Photo';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { CategoryPicture } from './categories';
import { formatListingPrice } from './listingText';

export const ListingCard = memo(function ListingCard({
  listing,
}: {
  listing: ListingSummary;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [url] = listing.photoUrls;
  const picture = <CategoryPicture category={listing.category} />;
  return (
    <Card
      onPress={() => navigation.navigate('Listing', { listingId: listing.id })}
      style={styles.card}
    >
      <View style={styles.photo}>
        {url ? <Photo url={url} fallback={picture} /> : picture}
        {listing.status === 'sold' && <Tag tone="overlayDark" label={t('market.sold')} />}
      </View>
      <View style={styles.body}>
        <Text variant="section" numberOfLines={1} adjustsFontSizeToFit>
          {formatListingPrice(t, listing.price)}
        </Text>
        <Text numberOfLines={2} style={styles.title}>
          {listing.title}
        </Text>
        <Text variant="metadata" numberOfLines={1} style={styles.city}>
          {listing.city}
        </Text>
      </View>
    </Card>
  );
});

const useStyles = createStyles(colors => ({
  card: { flexGrow: 1 },
  photo: {
    aspectRatio: 4 / 3,
    alignItems: 'flex-start',
    padding: spacing.md,
    backgroundColor: colors.surfaceInset,
  },
  body: { flexGrow: 1, gap: 2, padding: spacing.md },
  title: { fontSize: 14, lineHeight: 19 },
  city: { marginTop: 'auto', paddingTop: 2 },
}));

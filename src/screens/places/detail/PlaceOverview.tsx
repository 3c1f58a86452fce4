import Clock from 'lucide-react-native/icons/clock';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAdapters } from '../../../adapters/adapters';
import type { PlaceDetail } from '../../../api/generated';
import { ApprovalNotice } from '../../../components/Approval';
import { Card, RowGroup } from '../../../components/Card';
import { DetailHero } from '../../../components/DetailHero';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { createFlagMarker } from '../../../components/map/LocationField';
import { PhotoPager } from '../../../components/photos/PhotoPager';
import { Row, Stack } from '../../../components/Stack';
import { Rating } from '../../../components/Stars';
import { Text } from '../../../components/Text';
import { Title } from '../../../components/Title';
import { useToast } from '../../../components/Toast';
import { formatCoordinates } from '../../../lib/coordinates';
import { getBounds } from '../../../lib/geo';
import { formatPhone } from '../../../lib/phones';
import { PlaceMenu } from './PlaceMenu';

/** Everything above the reviews. A place with no photo shows its map instead. */
export function PlaceOverview({ place }: { place: PlaceDetail }): ReactElement {
  const { t } = useTranslation();
  const toast = useToast();
  const { externalLinks, MapView } = useAdapters();
  return (
    <>
      <DetailHero height={220} actions={<PlaceMenu place={place} />}>
        {place.photoUrls.length > 0 ? (
          <PhotoPager urls={place.photoUrls} />
        ) : (
          <View style={styles.map}>
            <MapView
              label={t('common.map.label')}
              bounds={getBounds([place])}
              markers={[createFlagMarker(place, place.name)]}
            />
          </View>
        )}
      </DetailHero>
      <ApprovalNotice record={place} />
      <Stack gap="xs">
        <Text variant="overline">{t(`places.category.${place.category}`)}</Text>
        <Title>{place.name}</Title>
        {place.reviewCount > 0 && (
          <Row>
            <Rating value={place.rating} />
            <Text variant="metadata">
              · {t('places.review.count', { count: place.reviewCount })}
            </Text>
          </Row>
        )}
      </Stack>
      <RowGroup>
        <ListRow
          title={place.address}
          titleLines={6}
          subtitle={formatCoordinates(place)}
          leading={<IconTile icon={MapPinIcon} />}
        />
        <ListRow
          title={formatPhone(place.phone)}
          subtitle={t('places.call')}
          leading={<IconTile icon={Phone} />}
          onPress={() => externalLinks.callPhone(place.phone).catch(toast.showError)}
        />
        {place.hours !== '' && (
          <ListRow
            title={place.hours}
            titleLines={6}
            subtitle={t('places.form.hours')}
            leading={<IconTile icon={Clock} />}
          />
        )}
      </RowGroup>
      {place.description !== '' && (
        <Card isPadded>
          <Text selectable>{place.description}</Text>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, pointerEvents: 'none' } });

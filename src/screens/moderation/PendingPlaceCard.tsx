import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PendingPlace } from '../../api/generated';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PhotoPager } from '../../components/photos/PhotoPager';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatPhone } from '../../lib/phones';
import { categoryIcons } from '../places/categories';
import { cardStyles } from './cardStyles';
import { SubmissionFooter } from './SubmissionFooter';

export const PendingPlaceCard = memo(function PendingPlaceCard({
  place,
}: {
  place: PendingPlace;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const facts = [place.address, place.phone && formatPhone(place.phone), place.hours];
  return (
    <Card>
      {place.photoUrls.length > 0 && <PhotoPager urls={place.photoUrls} aspectRatio={2} />}
      <ListRow
        title={place.name}
        titleLines={3}
        subtitle={t(`places.category.${place.category}`)}
        leading={<IconTile icon={categoryIcons[place.category]} />}
        onPress={() => navigation.navigate('Place', { placeId: place.id })}
      />
      <Stack gap="sm" style={cardStyles.body}>
        {place.description !== '' && <Text>{place.description}</Text>}
        <Text variant="metadata" selectable>
          {facts.filter(Boolean).join('\n')}
        </Text>
      </Stack>
      <SubmissionFooter submission={place} />
    </Card>
  );
});

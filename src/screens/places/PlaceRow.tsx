import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceMarker } from '../../api/generated';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Rating } from '../../components/Stars';
import { categoryIcons } from './categories';

interface PlaceRowProps {
  place: PlaceMarker;
  children?: ReactNode;
}

export const PlaceRow = memo(function PlaceRow({ place, children }: PlaceRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={place.name}
      subtitle={[t(`places.category.${place.category}`), place.hours].filter(Boolean).join(' · ')}
      leading={<IconTile icon={categoryIcons[place.category]} />}
      trailing={place.rating > 0 ? <Rating value={place.rating} /> : null}
      onPress={() => navigation.navigate('Place', { placeId: place.id })}
    >
      {children}
    </ListRow>
  );
});

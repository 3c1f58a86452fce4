import { IsDefined } from 'class-validator';

import type { PlaceCategory, PlaceCreate, PlaceDetail } from '../../../api/generated';
import type { GeoPoint } from '../../../lib/geo';
import { formatPhone, parsePhone } from '../../../lib/phones';
import { HasLength, IsWithinLimit, Satisfies, withMessage } from '../../../lib/validation';

export class PlaceForm {
  @HasLength(2, 80, 'places.validation.name')
  name = '';

  @IsDefined(withMessage('places.validation.category'))
  category: PlaceCategory | null = null;

  @HasLength(1, 200, 'places.validation.address')
  address = '';

  @IsDefined(withMessage('places.validation.point'))
  point: GeoPoint | null = null;

  @Satisfies<string>(text => parsePhone(text) !== null, 'common.validation.phone')
  phone = '';

  @IsWithinLimit('short')
  hours = '';

  @IsWithinLimit('description')
  description = '';

  photoUrls: string[] = [];
}

export function toPlaceForm(place: PlaceDetail): PlaceForm {
  const { name, category, address, lat, lng, phone, hours, description, photoUrls } = place;
  const point = { lat, lng };
  return {
    name,
    category,
    address,
    point,
    phone: formatPhone(phone),
    hours,
    description,
    photoUrls,
  };
}

export type PlaceFields = Omit<PlaceCreate, 'id'>;

/** Converts a form that has passed validation. */
export function toPlaceFields({ category, point, phone, ...fields }: PlaceForm): PlaceFields {
  return { ...fields, ...point!, category: category!, phone: parsePhone(phone)! };
}

import { IsDefined } from 'class-validator';

import type { ListingCategory, ListingCreate, ListingDetail } from '../../../api/generated';
import { formatAmount, parseMoney } from '../../../lib/numbers';
import { HasLength, IsMoney, IsWithinLimit, Satisfies, withMessage } from '../../../lib/validation';
import type { GarageVehicle } from '../../../store/garage/selectors';

/** The editor's values, as typed. */
export class ListingForm {
  photoUrls: string[] = [];

  @IsDefined(withMessage('market.validation.category'))
  category: ListingCategory | undefined = undefined;

  @HasLength(3, 80, 'market.validation.title')
  title = '';

  @IsMoney()
  @Satisfies<string>(price => price.trim() !== '', 'market.validation.price')
  price = '';

  @HasLength(1, 80, 'market.validation.city')
  city = '';

  @IsWithinLimit('description')
  description = '';

  vehicleId: string | null = null;
}

export type ListingFields = Omit<ListingCreate, 'id'>;

/** `form` must have passed validation. */
export function toListingFields(form: ListingForm): ListingFields {
  return { ...form, category: form.category!, price: parseMoney(form.price)! };
}

export function toListingForm(listing: ListingDetail): ListingForm {
  const { photoUrls, category, title, price, city, description, vehicleId } = listing;
  return { photoUrls, category, title, price: formatAmount(price), city, description, vehicleId };
}

/** The values of a new listing that sells `vehicle`, with its service log if it has one. */
export function toVehicleListingForm({ id, modelName, year, entries }: GarageVehicle): ListingForm {
  return {
    ...new ListingForm(),
    category: 'vehicle',
    title: year ? `${modelName}, ${year}` : modelName,
    vehicleId: entries.length > 0 ? id : null,
  };
}

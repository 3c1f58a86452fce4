import { IsDefined } from 'class-validator';

import type { ListingCategory, ListingCreate, ListingDetail } from '../../../api/generated';
import { formatAmount, parseMoney } from '../../../lib/numbers';
import { HasLength, IsMoney, IsWithinLimit, Satisfies, withMessage } from '../../../lib/validation';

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
}

export type ListingFields = Omit<ListingCreate, 'id'>;

/** `form` must have passed validation. */
export function toListingFields(form: ListingForm): ListingFields {
  return { ...form, category: form.category!, price: parseMoney(form.price)! };
}

export function toListingForm(listing: ListingDetail): ListingForm {
  const { photoUrls, category, title, price, city, description } = listing;
  return { photoUrls, category, title, price: formatAmount(price), city, description };
}

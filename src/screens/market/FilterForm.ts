import type { ListListingsApiArg } from '../../api/generated';
import { parseMoney } from '../../lib/numbers';
import { IsMoney, IsWithinLimit, Satisfies } from '../../lib/validation';

/** The price and city filters, as typed. */
export class FilterForm {
  @IsMoney()
  minPrice = '';

  @Satisfies<string, FilterForm>(
    (maxPrice, { minPrice }) => (parseMoney(maxPrice) ?? Infinity) >= (parseMoney(minPrice) ?? 0),
    'market.filters.reversedRange',
  )
  @IsMoney()
  maxPrice = '';

  @IsWithinLimit('short')
  city = '';
}

export type ListingFilters = Pick<ListListingsApiArg, 'minPrice' | 'maxPrice' | 'city'>;

export function toListingFilters({ minPrice, maxPrice, city }: FilterForm): ListingFilters {
  return {
    minPrice: parseMoney(minPrice) ?? undefined,
    maxPrice: parseMoney(maxPrice) ?? undefined,
    city: city.trim() || undefined,
  };
}

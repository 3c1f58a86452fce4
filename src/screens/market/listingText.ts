import type { TFunction } from 'i18next';

import { formatMoney } from '../../lib/numbers';

export function formatListingPrice(t: TFunction, price: number): string {
  return price === 0 ? t('market.free') : formatMoney(price);
}

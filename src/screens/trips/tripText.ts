import type { TFunction } from 'i18next';

import { formatMoney } from '../../lib/numbers';

export const DIFFICULTIES = [1, 2, 3, 4, 5] as const;

type Difficulty = (typeof DIFFICULTIES)[number];

export function getDifficultyName(t: TFunction, difficulty: number): string {
  return t(`trips.difficulty.names.level${difficulty as Difficulty}`);
}

export function getDifficultyDescription(t: TFunction, difficulty: number): string {
  return `${getDifficultyName(t, difficulty)}: ${t(`trips.difficulty.descriptions.level${difficulty as Difficulty}`)}`;
}

export function getPriceText(t: TFunction, price: number): string {
  return price === 0 ? t('trips.free') : formatMoney(price);
}

export function getSeatsText(t: TFunction, seatsLeft: number): string {
  return seatsLeft === 0 ? t('trips.full') : t('trips.seatsLeft', { count: seatsLeft });
}

export function formatTemperature(degrees: number): string {
  return `${degrees > 0 ? '+' : ''}${degrees}°`.replace('-', '−');
}

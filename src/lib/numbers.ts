import i18next from 'i18next';

const NO_BREAK_SPACE = '\u00a0';
export const MAXIMUM_MONEY_MINOR_UNITS = 100_000_000_000;

/** Accepts a decimal comma or point, and spaces between thousands. Returns null otherwise. */
export function parseDecimal(text: string): number | null {
  const normalizedText = text.replace(/\s/g, '').replace(',', '.');
  // Three decimals are refused: "1,500" could be one and a half or fifteen hundred.
  return /^(\d+\.?\d{0,2}|\.\d{1,2})$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Converts roubles as typed to minor units. */
export function parseMoney(text: string): number | null {
  const roubles = parseDecimal(text.replace('₽', ''));
  return roubles === null ? null : Math.round(roubles * 100);
}

function formatDigits(digits: string): string {
  const separator = i18next.language === 'ru' ? ',' : '.';
  return digits.replace(/\B(?=(\d{3})+(?!\d))/g, NO_BREAK_SPACE).replace('.', separator);
}

export function formatNumber(value: number, maximumFractionDigits: 0 | 1 | 2 = 1): string {
  return formatDigits(String(Number(value.toFixed(maximumFractionDigits))));
}

export function formatRating(value: number): string {
  return formatDigits(value.toFixed(1));
}

/** Formats minor units as roubles without the sign, as a form field shows them. */
export function formatAmount(minorUnits: number): string {
  return formatDigits((minorUnits / 100).toFixed(minorUnits % 100 === 0 ? 0 : 2));
}

export function formatMoney(minorUnits: number): string {
  return `${formatAmount(minorUnits)}${NO_BREAK_SPACE}₽`;
}

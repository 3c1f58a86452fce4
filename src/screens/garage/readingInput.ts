import { parseDecimal } from '../../lib/numbers';
import { Satisfies } from '../../lib/validation';
import { roundReading } from './serviceSchedule';

const MAXIMUM_READING = 10_000_000;

/** Reads a distance or hours as typed, with or without its unit. Returns null when invalid. */
export function parseReading(text: string): number | null {
  const reading = parseDecimal(text.replace(/(km|h|км|м?ч)\.?\s*$/i, ''));
  return reading === null || reading > MAXIMUM_READING ? null : roundReading(reading);
}

export function IsReading({ isOptional = false } = {}): PropertyDecorator {
  return Satisfies<string>(
    text => (isOptional && text.trim() === '') || parseReading(text) !== null,
    'garage.validation.reading',
  );
}

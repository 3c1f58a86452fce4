import { parsePhone } from '../../lib/phones';

// The server's limit for one request.
const MAXIMUM_BATCH_SIZE = 5_000;

/** Splits the valid, distinct numbers of `texts` into requests. Nothing else leaves the device. */
export function createPhoneBatches(texts: string[]): string[][] {
  const phones = [...new Set(texts.map(parsePhone))].filter(phone => phone !== null);
  return Array.from({ length: Math.ceil(phones.length / MAXIMUM_BATCH_SIZE) }, (_, index) =>
    phones.slice(index * MAXIMUM_BATCH_SIZE, (index + 1) * MAXIMUM_BATCH_SIZE),
  );
}

import { createPhoneBatches } from './phoneBatches';

test('createPhoneBatches merges the forms of one number', () => {
  expect(createPhoneBatches(['8 (900) 000-00-01', '+7 900 000-00-01'])).toEqual([['+79000000001']]);
});

test('createPhoneBatches drops what is not a phone number', () => {
  expect(createPhoneBatches(['*100#', '112', 'door code 4512', ''])).toEqual([]);
});

test('createPhoneBatches splits at 5,000 numbers', () => {
  const texts = Array.from({ length: 5_001 }, (_, index) => `+${79_110_000_000 + index}`);
  expect(createPhoneBatches(texts).map(batch => batch.length)).toEqual([5_000, 1]);
});

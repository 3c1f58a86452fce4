import { formatMoney, formatRating, parseDecimal, parseMoney } from './numbers';

test.each(['4 350,50', '4\u00a0350,50', '4350.5', '4 350,50 ₽'])('parseMoney reads %s', text => {
  expect(parseMoney(text)).toBe(435050);
});

test.each(['41,7', '41.7'])('parseDecimal reads %s', text => {
  expect(parseDecimal(text)).toBe(41.7);
});

test.each(['', '-1', '1e3', '1,500', '1.2.3'])('parseDecimal returns null for "%s"', text => {
  expect(parseDecimal(text)).toBeNull();
});

test('formatMoney groups thousands and omits zero kopecks', () => {
  expect(formatMoney(1_800_000)).toBe('18\u00a0000\u00a0₽');
});

test('formatRating keeps the decimal of a whole number', () => {
  expect(formatRating(5)).toBe('5.0');
});

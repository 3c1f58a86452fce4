import { splitLinks } from './links';

test.each([
  ['See https://koleya.app/trips/1?a=b.', ['https://koleya.app/trips/1?a=b']],
  ['(www.example.org), then HTTP://a.ru!', ['https://www.example.org', 'HTTP://a.ru']],
  ['Тут: «https://карта.рф/путь»', ['https://карта.рф/путь']],
  ['https://ru.wikipedia.org/wiki/Свирь_(река)', ['https://ru.wikipedia.org/wiki/Свирь_(река)']],
  ['javascript:alert(1) tel:112 https://', []],
])('%s has the links %j', (text, expectedUrls) => {
  expect(splitLinks(text).flatMap(segment => segment.url ?? [])).toEqual(expectedUrls);
});

test('the segments add up to the text', () => {
  const text = 'Meet at www.example.org,\nnot at https://example.com.';
  expect(
    splitLinks(text)
      .map(segment => segment.text)
      .join(''),
  ).toBe(text);
});

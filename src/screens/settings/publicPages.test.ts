import { findPublicPage } from './publicPages';

test.each([
  ['https://koleya.test/terms', 'terms'],
  ['https://koleya.test/privacy/?hl=ru#top', 'privacy'],
  ['koleya://delete-account', 'accountDeletion'],
  ['https://koleya.test/', undefined],
  ['https://koleya.test/riders/terms', undefined],
])('findPublicPage reads %s as %s', (url, expectedPage) => {
  expect(findPublicPage(url)).toBe(expectedPage);
});

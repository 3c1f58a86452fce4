import { validateSync } from 'class-validator';

import { ListingForm, toListingFields, toListingForm } from './editor/ListingForm';
import { FilterForm, toListingFilters } from './FilterForm';

function listInvalidFields(form) {
  return validateSync(form).map(error => error.property);
}

const buildFilters = values => Object.assign(new FilterForm(), values);

test('filters convert roubles as typed to minor units', () => {
  const form = buildFilters({ minPrice: '0', maxPrice: '14 500,50', city: ' Vyborg ' });
  expect(toListingFilters(form)).toEqual({ minPrice: 0, maxPrice: 1_450_050, city: 'Vyborg' });
});

test('empty filters restrict nothing', () => {
  expect(toListingFilters(buildFilters({ city: ' ' }))).toEqual({});
});

test.each([
  [{ minPrice: '500' }, []],
  [{ minPrice: '500', maxPrice: '500' }, []],
  [{ minPrice: '500', maxPrice: '100' }, ['maxPrice']],
  [{ minPrice: 'cheap' }, ['minPrice']],
])('filters %j have the invalid fields %j', (values, expected) => {
  expect(listInvalidFields(buildFilters(values))).toEqual(expected);
});

test('a new listing requires a category, title, price and city', () => {
  expect(listInvalidFields(new ListingForm())).toEqual(['category', 'title', 'price', 'city']);
});

test('an unchanged editor saves the same listing', () => {
  const listing = {
    photoUrls: ['/media/a.jpg'],
    category: 'parts',
    title: 'Winch',
    price: 1_450_050,
    city: 'Vyborg',
    description: '',
  };
  expect(toListingFields(toListingForm(listing))).toEqual(listing);
});

import { en } from './en';
import { ru } from './ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function listKeys(translations, prefix = '') {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

function expandPlurals(keys, suffixes) {
  const expandedKeys = keys.flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? suffixes.map(suffix => key.replace(PLURAL_SUFFIX, `_${suffix}`))
      : key,
  );
  return [...new Set(expandedKeys)].sort();
}

test('Russian has every English key, with all four plural forms', () => {
  expect(listKeys(ru).sort()).toEqual(expandPlurals(listKeys(en), ['one', 'few', 'many', 'other']));
});

test('English has both forms of every plural', () => {
  expect(listKeys(en).sort()).toEqual(expandPlurals(listKeys(en), ['one', 'other']));
});

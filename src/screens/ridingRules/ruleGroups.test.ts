import { setLanguage } from '../../i18n/i18n';
import { listRuleGroups } from './ruleGroups';

function listRules() {
  return listRuleGroups().flatMap(group => group.rules);
}

afterEach(() => setLanguage('en'));

test('the rules are numbered from 1 to 30 across their groups', () => {
  const expected = Array.from({ length: 30 }, (_, index) => index + 1);
  expect(listRules().map(rule => rule.number)).toEqual(expected);
});

test('every rule has a Russian title and reason', () => {
  setLanguage('ru');
  const texts = listRules().flatMap(rule => [rule.title, rule.reason]);
  expect(texts.filter(text => !/[а-я]/.test(text))).toEqual([]);
});

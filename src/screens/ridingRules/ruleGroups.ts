import i18next, { type ParseKeys } from 'i18next';

import { ridingRules } from '../../i18n/en/ridingRules';

export type RuleGroupKey = keyof typeof ridingRules.groups;

export interface Rule {
  number: number;
  title: string;
  reason: string;
}

export interface RuleGroup {
  key: RuleGroupKey;
  title: string;
  rules: Rule[];
}

/** The rules in the app's language. The English translations give their order and numbers. */
export function listRuleGroups(): RuleGroup[] {
  let ruleCount = 0;
  return (Object.keys(ridingRules.groups) as RuleGroupKey[]).map(key => ({
    key,
    title: i18next.t(`ridingRules.groups.${key}.title`),
    rules: Object.keys(ridingRules.groups[key].rules).map(ruleKey => {
      const keyPrefix = `ridingRules.groups.${key}.rules.${ruleKey}`;
      ruleCount += 1;
      return {
        number: ruleCount,
        title: i18next.t(`${keyPrefix}.title` as ParseKeys),
        reason: i18next.t(`${keyPrefix}.reason` as ParseKeys),
      };
    }),
  }));
}
